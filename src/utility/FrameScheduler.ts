import { containErrors } from './errors';

const FRAME_MS = 16;

/** Runs tasks right after the current event, but at most once a frame however many events come. */
export default class FrameScheduler {
    private readonly pendingTasks = new Set<() => void>();
    private readonly getTime: () => number;
    private lastRunAt = -Infinity;

    constructor(getTime: () => number) {
        this.getTime = getTime;
    }

    schedule(task: () => void): void {
        const isScheduled = this.pendingTasks.size > 0;
        this.pendingTasks.add(task);
        if (isScheduled) return;

        const delayMs = this.lastRunAt + FRAME_MS - this.getTime();
        if (delayMs > 0) setTimeout(this.runPendingTasks, delayMs);
        else Promise.resolve().then(this.runPendingTasks);
    }

    private runPendingTasks = (): void => {
        const tasks = [...this.pendingTasks];
        this.pendingTasks.clear();
        this.lastRunAt = this.getTime();
        tasks.forEach(containErrors);
    };
}
