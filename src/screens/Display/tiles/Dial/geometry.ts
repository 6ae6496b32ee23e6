import { createVector } from '@/channels/vector';

/** The dial is drawn in a square from -100 to 100, with the boat at the origin and the bow up. */
export const DIAL_UNITS = 200;
export const DIAL_VIEW_BOX = '-100 -100 200 200';

/** The point at `radius` and `degrees` clockwise from the bow, as path coordinates. */
export function formatPoint(radius: number, degrees: number): string {
    const { x: ahead, y: toStarboard } = createVector(degrees, radius);
    return `${toStarboard.toFixed(2)} ${(-ahead).toFixed(2)}`;
}
