import { MAX_CHANNELS } from '@/channels/catalogue';
import { MAG_VAR } from '@/channels/ids';
import type { North } from '@/channels/types';
import Emitter, { type Unsubscribe } from '@/utility/Emitter';
import ChannelState from './ChannelState';
import convertNorth from './convertNorth';
import { isFresh } from './freshness';
import type { Reading } from './types';

interface PendingChanges {
    samples: Reading[];
    changedStates: ChannelState[];
    addedIds: number[];
}

function createPendingChanges(): PendingChanges {
    return { samples: [], changedStates: [], addedIds: [] };
}

/**
 * The latest reading of every channel, with bearings in the display north where the variation is
 * known. Changes are published together by `commit`, so no subscriber sees half a packet.
 */
export default class Readings {
    /** Every reading that was set since the previous commit, in order. */
    readonly samples = new Emitter<readonly Reading[]>();
    readonly channelAdded = new Emitter<number>();

    private readonly states = new Map<number, ChannelState>();
    private readonly variationState = this.getState(MAG_VAR);
    /** The channels that have a reading. */
    private readonly presentIds = new Set<number>();
    private north: North = 'magnetic';
    private pending = createPendingChanges();

    get(channelId: number): Reading | undefined {
        return this.states.get(channelId)?.reading;
    }

    /** The reading, unless it is invalidated or older than `maxAgeMs`. */
    getFresh(channelId: number, now: number, maxAgeMs?: number): Reading | undefined {
        const reading = this.get(channelId);
        return reading && isFresh(reading, now, maxAgeMs) ? reading : undefined;
    }

    getState(channelId: number): ChannelState {
        return this.states.get(channelId) ?? this.addState(channelId);
    }

    getChannelIds(): number[] {
        return [...this.presentIds];
    }

    getNorth(): North {
        return this.north;
    }

    /** Degrees east, or null if unknown. It changes too slowly to become stale. */
    getVariation(): number | null {
        return this.variationState.reading?.value ?? null;
    }

    hasCapacityFor(channelId: number): boolean {
        return this.presentIds.size < MAX_CHANNELS || this.presentIds.has(channelId);
    }

    /** Whether any channel has changed since the previous commit. */
    hasChanges(): boolean {
        return this.pending.changedStates.length > 0;
    }

    subscribe(channelId: number, listener: () => void): Unsubscribe {
        const state = this.getState(channelId);
        state.changes ??= new Emitter();
        return state.changes.subscribe(listener);
    }

    /** A provisional reading is shown, but is not published as a sample. */
    set(original: Reading, isProvisional: boolean = false): void {
        const state = this.getState(original.channelId);
        const previous = state.reading;
        const reading = this.store(state, original);

        if (!isProvisional) this.pending.samples.push(reading);
        if (!previous) {
            this.presentIds.add(state.channelId);
            this.pending.addedIds.push(state.channelId);
        }
        if (state === this.variationState && reading.value !== previous?.value) this.convertBearings();
    }

    invalidate(channelId: number): void {
        const state = this.getState(channelId);
        const { original } = state;
        if (original && !original.isInvalidated) this.store(state, { ...original, isInvalidated: true });
    }

    remove(channelId: number): void {
        if (!this.presentIds.delete(channelId)) return;
        const state = this.getState(channelId);
        state.reading = undefined;
        state.original = undefined;
        this.markChanged(state);
    }

    commit(): void {
        const { samples, changedStates, addedIds } = this.pending;
        if (changedStates.length === 0) return;
        this.pending = createPendingChanges();
        for (const state of changedStates) state.isChanged = false;

        this.samples.emit(samples);
        for (const state of changedStates) state.changes?.emit();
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

    private addState(channelId: number): ChannelState {
        const state = new ChannelState(channelId);
        this.states.set(channelId, state);
        return state;
    }

    private convertBearings(): void {
        this.states.forEach((state) => {
            if (state.original?.north) this.store(state, state.original);
        });
    }

    private store(state: ChannelState, original: Reading): Reading {
        state.original = original;
        state.reading = original.north === null ? original : convertNorth(original, this.north, this.getVariation());
        this.markChanged(state);
        return state.reading;
    }

    private markChanged(state: ChannelState): void {
        if (!state.isChanged) this.pending.changedStates.push(state);
        state.isChanged = true;
        for (const dependent of state.dependents) dependent.isOutdated = true;
    }
}
