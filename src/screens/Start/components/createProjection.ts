import { getLength, subtractVectors, type Vector } from '@/channels/vector';
import type { Size } from '@/hooks/useSize';
import type { LineScene } from '@/instruments/start/createLineQuery';

/** Converts line coordinates in metres to the picture's pixels. */
export type Projection = (point: Vector) => { x: number; y: number };

/** Fits the line, the boat and, if it is near, the boat's position at the gun. */
export default function createProjection({ lengthMetres, boat }: LineScene, size: Size, margin: number): Projection {
    const lineCentre = { x: 0, y: lengthMetres / 2 };
    const points = [{ x: 0, y: 0 }, { x: 0, y: lengthMetres }];
    if (boat) points.push(boat.bow);
    if (boat?.bowAtGun && getLength(subtractVectors(boat.bowAtGun, lineCentre)) < lengthMetres * 0.7) {
        points.push(boat.bowAtGun);
    }

    const top = Math.max(...points.map(({ x }) => x));
    const bottom = Math.min(...points.map(({ x }) => x));
    const left = Math.min(...points.map(({ y }) => y));
    const right = Math.max(...points.map(({ y }) => y));
    const innerHeight = Math.max(1, size.height - 2 * margin);
    const pixelsPerMetre = Math.min((size.width - 2 * margin) / (right - left), innerHeight / (top - bottom));
    // Most of the spare height goes below the line, where the laylines are.
    const topY = margin + (innerHeight - (top - bottom) * pixelsPerMetre) / 5;

    return ({ x, y }) => ({
        x: Math.round(size.width / 2 + (y - (left + right) / 2) * pixelsPerMetre),
        y: Math.round(topY + (top - x) * pixelsPerMetre),
    });
}
