import { changeNorth, wrap180, wrap360 } from '@/channels/angles';
import { getChannel, MAX_CHANNELS } from '@/channels/catalogue';
import { MAG_VAR } from '@/channels/ids';
import type { ChannelKind, North, Reading } from '@/channels/types';
import Emitter, { type Unsubscribe } from '@/utility/Emitter';

/** `north`: the same value, measured from another north. */
export type Change = 'value' | 'north' | 'cleared';

interface Slot extends Reading {
    value: number;
    at: number;
    arrivedAt: number;
    north: North | null;
    text: string | null;
    kind: ChannelKind;
    /** A bearing as it was sent, NaN where it was not. */
    true: number;
    magnetic: number;
}

/** The latest value of every channel. Bearings are given in the chosen north wherever that is possible. */
export default class Readings {
    /** Channels that get their first value. */
    readonly sightings = new Emitter<number>();
    /** Degrees east, or null while unknown. It changes too slowly to go stale. */
    variation: number | null = null;

    private readonly slots = new Map<number, Slot>();
    private readonly watchers = new Map<number, Emitter<Change>>();
    private north: North = 'magnetic';

    /** Read the result at once: the next value reuses it. */
    get(id: number): Reading | undefined {
        return this.slots.get(id);
    }

    /** The reading, unless it dates from before `since`. */
    getSince(id: number, since: number): Reading | undefined {
        const slot = this.slots.get(id);
        return slot && slot.at >= since ? slot : undefined;
    }

    channelIds(): number[] {
        return [...this.slots.keys()];
    }

    subscribe(id: number, listener: (change: Change) => void): Unsubscribe {
        const watchers = this.watchers.get(id) ?? new Emitter<Change>();
        this.watchers.set(id, watchers);
        return watchers.subscribe(listener);
    }

    /** Takes a value as a batch holds it. False if there is no room for another channel. */
    set(id: number, value: number, magnetic: number, at: number, arrivedAt: number, text: string | null = null): boolean {
        const known = this.slots.get(id);
        const slot = known ?? this.open(id);
        if (!slot) return false;

        slot.at = at;
        slot.arrivedAt = arrivedAt;
        slot.text = text;
        if (slot.kind === 'bearing') {
            slot.true = value;
            slot.magnetic = magnetic;
            this.orient(slot);
        } else {
            slot.value = slot.kind === 'windAngle' ? wrap180(value) : value;
        }
        if (id === MAG_VAR && value !== this.variation) {
            this.variation = value;
            this.setNorth(this.north);
        }
        this.watchers.get(id)?.emit('value');
        if (!known) this.sightings.emit(id);
        return true;
    }

    setNorth(north: North): void {
        this.north = north;
        this.slots.forEach((slot, id) => {
            if (slot.kind !== 'bearing') return;
            this.orient(slot);
            this.watchers.get(id)?.emit('north');
        });
    }

    forget(id: number): void {
        if (this.slots.delete(id)) this.watchers.get(id)?.emit('cleared');
    }

    clear(): void {
        this.variation = null;
        this.channelIds().forEach((id) => this.forget(id));
    }

    private open(id: number): Slot | null {
        if (this.slots.size >= MAX_CHANNELS) return null;
        const { kind } = getChannel(id);
        const slot: Slot = { value: NaN, at: NaN, arrivedAt: NaN, north: null, text: null, kind, true: NaN, magnetic: NaN };
        this.slots.set(id, slot);
        return slot;
    }

    private orient(slot: Slot): void {
        const { north, variation } = this;
        const other = north === 'true' ? 'magnetic' : 'true';
        const sentIn = Number.isNaN(slot[north]) ? other : north;
        slot.north = variation === null ? sentIn : north;
        slot.value = wrap360(changeNorth(slot[sentIn], sentIn, slot.north, variation ?? 0));
    }
}
