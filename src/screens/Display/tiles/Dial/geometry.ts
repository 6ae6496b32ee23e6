import { RADIANS_PER_DEGREE } from '@/channels/angles';

/** The dial is drawn in a square from -100 to 100, with the boat at the origin and the bow up. */
export const DIAL_UNITS = 200;
export const DIAL_VIEW_BOX = '-100 -100 200 200';

/** The point at `radius` and `degrees` clockwise from the bow, as path coordinates. */
export function formatPoint(radius: number, degrees: number): string {
    const radians = degrees * RADIANS_PER_DEGREE;
    return `${(radius * Math.sin(radians)).toFixed(2)} ${(-radius * Math.cos(radians)).toFixed(2)}`;
}
