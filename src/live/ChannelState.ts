import type Emitter from '@/utility/Emitter';
import type { Reading } from './types';

/** One channel in `Readings`. It is never replaced, so a calculation can hold it instead of looking it up. */
export default class ChannelState {
    readonly channelId: number;
    /** In the display north, where the variation is known. */
    reading: Reading | undefined = undefined;
    /** The reading before conversion, for when the north or the variation changes. */
    original: Reading | undefined = undefined;
    /** Whether it has changed since the previous commit. */
    isChanged = false;
    /** Emits at the commit after a change. Null until something subscribes. */
    changes: Emitter | null = null;
    /** The calculations that use it. Every change marks them at once. */
    dependents: readonly { isOutdated: boolean }[] = [];

    constructor(channelId: number) {
        this.channelId = channelId;
    }
}
