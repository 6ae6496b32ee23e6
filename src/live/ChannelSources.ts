import ChannelSource from './ChannelSource';
import type LinkClock from './LinkClock';
import type { Reading } from './types';

export interface SelectionContext {
    readonly clock: LinkClock;
    /** The origin id of the sensor that the user prefers, by channel id. */
    readonly preferredIds: Partial<Record<number, string>>;
}

/** Noise can invent talkers, so beyond this count a new source needs an inactive one to replace. */
const MAX_SOURCE_COUNT = 16;

function isBetter(candidate: ChannelSource, selected: ChannelSource, preferredId?: string): boolean {
    if (!selected.isActive() || candidate.originId === preferredId) return true;
    if (selected.originId === preferredId || candidate.yieldsTo(selected)) return false;
    return selected.yieldsTo(candidate) || candidate.priority < selected.priority;
}

/** Keeps one channel on one source, so that two compasses do not make a figure flicker. */
export default class ChannelSources {
    all: readonly ChannelSource[] = [];
    selected: ChannelSource | undefined = undefined;

    private readonly context: SelectionContext;

    constructor(context: SelectionContext) {
        this.context = context;
    }

    /**
     * Records `reading`, and returns whether its source is the selected one.
     * `intervalMs` overrides the source's measured interval.
     */
    selectSource(reading: Reading, intervalMs?: number): boolean {
        const { selected } = this;
        const originId = reading.origin.id;
        if (selected !== undefined && selected.originId === originId) {
            selected.update(reading, intervalMs);
            return true;
        }

        const source = this.findSource(originId) ?? this.addSource(reading);
        if (!source) return false;
        source.update(reading, intervalMs);
        if (selected && !isBetter(source, selected, this.context.preferredIds[reading.channelId])) return false;
        this.selected = source;
        return true;
    }

    /** Lets any other source take over, and returns whether this one was the selected source. */
    markUnavailable(originId: string): boolean {
        const source = this.findSource(originId);
        if (!source) return false;
        source.isAvailable = false;
        return source === this.selected;
    }

    /** Whether a source with `priority` could become or stay the selected one. */
    canSelect(priority: number): boolean {
        const { selected } = this;
        return !selected || priority <= selected.priority || selected.isSlow() || !selected.isActive();
    }

    clear(): void {
        this.all = [];
        this.selected = undefined;
    }

    private findSource(originId: string): ChannelSource | undefined {
        for (const source of this.all) {
            if (source.originId === originId) return source;
        }
        return undefined;
    }

    private addSource(reading: Reading): ChannelSource | undefined {
        if (this.all.length >= MAX_SOURCE_COUNT) {
            this.all = this.all.filter((source) => source === this.selected || source.isActive());
            if (this.all.length >= MAX_SOURCE_COUNT) return undefined;
        }
        const source = new ChannelSource(reading, this.context.clock);
        this.all = [...this.all, source];
        return source;
    }
}
