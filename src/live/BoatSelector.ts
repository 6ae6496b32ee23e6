import { SILENT_AFTER_MS, STALE_AFTER_MS } from './freshness';

interface OtherSender {
    lastReceivedAt: number;
    /** Whether its packets have alternated with the selected sender's. */
    isOtherBoat: boolean;
}

/**
 * Selects one Expedition sender. Two that send at the same time are two boats. An address that
 * appears only after the selected one went silent is the same computer, and replaces it.
 */
export default class BoatSelector {
    selectedAddress: string | null = null;
    /** The sender that the user chose, which is selected as soon as it sends. */
    preferredAddress = '';

    private readonly otherSenders = new Map<string, OtherSender>();
    private readonly onChange: (isOtherBoat: boolean) => void;
    private lastReceivedAt = -Infinity;

    constructor(onChange: (isOtherBoat: boolean) => void) {
        this.onChange = onChange;
    }

    /** Records data from `address`, and returns whether it is from the selected sender. */
    acceptData(address: string, at: number): boolean {
        if (address !== this.selectedAddress && this.shouldSelect(address, at)) this.select(address);

        if (address !== this.selectedAddress) {
            const isOtherBoat = this.isOtherBoat(address);
            this.otherSenders.set(address, { lastReceivedAt: at, isOtherBoat });
            return false;
        }
        this.lastReceivedAt = at;
        for (const sender of this.otherSenders.values()) sender.isOtherBoat = true;
        return true;
    }

    isOtherBoat(address: string): boolean {
        return this.otherSenders.get(address)?.isOtherBoat ?? false;
    }

    /** The addresses of the other boats that are sending now. */
    getOtherBoats(now: number): string[] {
        return [...this.otherSenders]
            .filter(([, sender]) => sender.isOtherBoat)
            .filter(([, sender]) => now - sender.lastReceivedAt <= STALE_AFTER_MS)
            .map(([address]) => address);
    }

    private shouldSelect(address: string, at: number): boolean {
        if (address === this.preferredAddress) return true;
        return !this.isOtherBoat(address) && at - this.lastReceivedAt > SILENT_AFTER_MS;
    }

    private select(address: string): void {
        const previousAddress = this.selectedAddress;
        const isOtherBoat = address === this.preferredAddress;
        this.selectedAddress = address;
        this.otherSenders.delete(address);
        if (previousAddress === null) return;

        if (isOtherBoat) {
            const { lastReceivedAt } = this;
            this.otherSenders.set(previousAddress, { lastReceivedAt, isOtherBoat });
        }
        this.onChange(isOtherBoat);
    }
}
