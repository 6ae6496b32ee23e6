import { createStartLine } from '@/calculations/start/line';
import type { PhoneStart } from '@/race/PhoneStartFeed';
import sameFields from '@/utility/sameFields';
import type { LiveData } from '../types';
import { createLineWindReader } from './readLine';

/** Detects a line that faces downwind, whose ends may have been pinged the wrong way round. */
export default class ReversalDetector {
    private readonly readWind = createLineWindReader();
    private reversedEnds: PhoneStart['ends'] | null = null;

    /** While the wind is unknown, the previous result for the same `ends` holds. */
    isReversed(ends: PhoneStart['ends'], live: LiveData, now: number): boolean {
        const line = ends.port && ends.starboard && createStartLine(ends.port, ends.starboard);
        const wind = line && this.readWind(line, live, now);
        if (wind) this.reversedEnds = wind.kind === 'reversed' ? ends : null;
        return sameFields(ends, this.reversedEnds);
    }
}
