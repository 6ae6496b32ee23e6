import { MAX_CHANNELS } from '@/channels/catalogue';
import { MAG_VAR } from '@/channels/ids';
import type { North } from '@/channels/types';
import Emitter, { type Unsubscribe } from '@/utility/Emitter';
import convertNorth from './convertNorth';
import { isFresh } from './freshness';
import type { Reading } from './types';

interface PendingChanges {
    samples: Reading[];
    changedIds: Set<number>;
    addedIds: number[];
}

function createPendingChanges(): PendingChanges {
    return { samples: [], changedIds: new Set(), addedIds: [] };
}

/**
 * The latest reading of every channel, with bearings in the display north where the variation is
 * known. Changes are published together by `commit`, so no subscriber sees half a packet.
 */
export default class Readings {
    /** Every reading that was set since the previous commit, in order. */
    readonly samples = new Emitter<readonly Reading[]>();
    readonly channelAdded = new Emitter<number>();

    private readonly latest = new Map<number, Reading>();
    /** Each bearing before conversion, for when the north or the variation changes. */
    private readonly originalBearings = new Map<number, Reading>();
    private readonly subscribers = new Map<number, Emitter>();
    private north: North = 'magnetic';
    private pending = createPendingChanges();

    get(channelId: number): Reading | undefined {
        return this.latest.get(channelId);
    }

    /** The reading, unless it is invalidated or older than `maxAgeMs`. */
    getFresh(channelId: number, now: number, maxAgeMs?: number): Reading | undefined {
        const reading = this.latest.get(channelId);
        return reading && isFresh(reading, now, maxAgeMs) ? reading : undefined;
    }

    getChannelIds(): number[] {
        return [...this.latest.keys()];
    }

    getNorth(): North {
        return this.north;
    }

    /** Degrees east, or null if unknown. It changes too slowly to become stale. */
    getVariation(): number | null {
        return this.latest.get(MAG_VAR)?.value ?? null;
    }

    hasCapacityFor(channelId: number): boolean {
        return this.latest.size < MAX_CHANNELS || this.latest.has(channelId);
    }

    /** The channels that have changed since the previous commit. */
    getChangedIds(): ReadonlySet<number> {
        return this.pending.changedIds;
    }

    subscribe(channelId: number, listener: () => void): Unsubscribe {
        const emitter = this.subscribers.get(channelId) ?? new Emitter();
        this.subscribers.set(channelId, emitter);
        return emitter.subscribe(listener);
    }

    /** A provisional reading is shown, but is not published as a sample. */
    set(original: Reading, isProvisional: boolean = false): void {
        const { channelId } = original;
        const previous = this.latest.get(channelId);
        const reading = this.store(original);

        if (!isProvisional) this.pending.samples.push(reading);
        if (!previous) this.pending.addedIds.push(channelId);
        if (channelId === MAG_VAR && reading.value !== previous?.value) this.convertBearings();
    }

    invalidate(channelId: number): void {
        const original = this.originalBearings.get(channelId) ?? this.latest.get(channelId);
        if (original && !original.isInvalidated) this.store({ ...original, isInvalidated: true });
    }

    remove(channelId: number): void {
        this.originalBearings.delete(channelId);
        if (this.latest.delete(channelId)) this.pending.changedIds.add(channelId);
    }

    commit(): void {
        const { samples, changedIds, addedIds } = this.pending;
        if (changedIds.size === 0) return;
        this.pending = createPendingChanges();

        this.samples.emit(samples);
        for (const channelId of changedIds) this.subscribers.get(channelId)?.emit();
        for (const channelId of addedIds) this.channelAdded.emit(channelId);
    }

    /** Removes the readings of `channelIds`, and commits. */
    clear(channelIds: readonly number[] = this.getChannelIds()): void {
        channelIds.forEach((channelId) => this.remove(channelId));
        this.commit();
    }

    /** Sets the display north, and commits. */
    setNorth(north: North): void {
        if (north === this.north) return;
        this.north = north;
        this.convertBearings();
        this.commit();
    }

    private convertBearings(): void {
        this.originalBearings.forEach((original) => this.store(original));
    }

    private store(original: Reading): Reading {
        const { channelId } = original;
        let reading = original;
        if (original.north !== null) {
            this.originalBearings.set(channelId, original);
            reading = convertNorth(original, this.north, this.getVariation());
        }
        this.latest.set(channelId, reading);
        this.pending.changedIds.add(channelId);
        return reading;
    }
}
