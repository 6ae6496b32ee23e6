import { wrap180, wrap360 } from '@/channels/angles';
import isPossibleValue from '@/channels/bounds';
import { getChannel } from '@/channels/catalogue';
import type { ChannelKind } from '@/channels/types';
import type ChannelSources from '@/live/ChannelSources';
import createReading, { type ReadingContext } from '@/live/createReading';
import type LinkClock from '@/live/LinkClock';
import type Readings from '@/live/Readings';
import type SourceSelector from '@/live/SourceSelector';
import type Inputs from './Inputs';

/** The time in which a new link delivers its first sentences, any of which may replace a result. */
const FIRST_CYCLE_MS = 2000;

/** One channel of one calculation. It changes the channel only while it is the selected source. */
export default class Output {
    readonly sources: ChannelSources;

    private readonly channelId: number;
    private readonly kind: ChannelKind;
    private readonly originId: string;
    private readonly readings: Readings;
    private readonly clock: LinkClock;

    constructor(channelId: number, originId: string, readings: Readings, selector: SourceSelector) {
        this.sources = selector.getChannelSources(channelId);
        this.channelId = channelId;
        this.kind = getChannel(channelId).kind;
        this.originId = originId;
        this.readings = readings;
        this.clock = selector.clock;
    }

    /** A null or impossible `result` empties the channel. */
    setResult(result: number | null, inputs: Inputs, context: ReadingContext): void {
        if (result === null) return this.remove();

        const { channelId, kind } = this;
        let value = result;
        if (kind === 'bearing') value = wrap360(result);
        if (kind === 'windAngle') value = wrap180(result);
        if (!isPossibleValue(channelId, value)) return this.remove();

        const north = kind === 'bearing' ? inputs.north : null;
        const reading = createReading({ channelId, value, north, variation: null }, context);
        const isSelected = this.sources.selectSource(reading, inputs.longestIntervalMs);
        if (isSelected) this.readings.set(reading, this.clock.activeMs < FIRST_CYCLE_MS);
    }

    invalidate(): void {
        if (this.sources.markUnavailable(this.originId)) this.readings.invalidate(this.channelId);
    }

    remove(): void {
        if (this.sources.markUnavailable(this.originId)) this.readings.remove(this.channelId);
    }
}
