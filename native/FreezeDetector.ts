import clock from './clock';

/** A longer gap between packets in the background may mean that Android froze the process. */
const FREEZE_MS = 2000;

/** A frozen process's packets wait in the kernel without a timestamp, so their age is unknown. */
export default class FreezeDetector {
    private lastPacketAt = clock.now();
    private canFreeze = false;

    /** Call it when Android may freeze the process. */
    start(): void {
        this.canFreeze = true;
    }

    stop(): void {
        this.canFreeze = false;
    }

    /** Records a packet, and returns whether a freeze may have delayed it or an earlier one. */
    detectFreeze(at: number): boolean {
        if (this.canFreeze && at - this.lastPacketAt > FREEZE_MS) return true;
        this.lastPacketAt = at;
        return false;
    }
}
