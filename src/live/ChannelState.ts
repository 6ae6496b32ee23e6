import Emitter from '@/utility/Emitter';
import type { Reading } from './types';

/** One channel in `Readings`. It is never replaced, so a calculation can hold it instead of looking it up. */
export default class ChannelState {
    readonly channelId: number;
    readonly changes = new Emitter();
    /** In the display north, where the variation is known. */
    reading: Reading | undefined = undefined;
    /** The reading before conversion, for when the north or the variation changes. */
    original: Reading | undefined = undefined;
    /** Whether it has changed since the previous commit. */
    isChanged = false;

    constructor(channelId: number) {
        this.channelId = channelId;
    }
}
