import type Batch from '@/protocols/Batch';

/** Remembers the boat's depth offset, so that depth keeps its datum when a sentence without one takes over. */
export default class DepthDatum {
    private origin = '';
    private metres = 0;

    /** What to add to the line's depth. */
    offsetFor({ origin, depthOffset }: Batch): number {
        if (typeof depthOffset === 'number') {
            this.origin = origin;
            this.metres = depthOffset;
        }
        return depthOffset === 'any' || origin === this.origin ? this.metres : 0;
    }
}
