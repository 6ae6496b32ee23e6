import type { Column } from './Columns';

/**
 * Shifts each column of unwrapped angles by a multiple of 360° so that its midpoint is in [`minDegrees`, `minDegrees` + 360).
 * The line is broken wherever the shift changes.
 */
export default function wrapColumns(columns: readonly Column[], minDegrees: number): Column[] {
    let previousShift = NaN;
    return columns.map(({ index, low, high, isRising, trend, followsGap }) => {
        const shift = 360 * Math.floor(((low + high) / 2 - minDegrees) / 360);
        const startsSegment = followsGap || shift !== previousShift;
        previousShift = shift;
        return { index, low: low - shift, high: high - shift, isRising, trend: trend - shift, followsGap: startsSegment };
    });
}
