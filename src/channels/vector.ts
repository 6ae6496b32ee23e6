import { RADIANS_PER_DEGREE } from './angles';

/** `x` points along 0°, and `y` along 90°. */
export interface Vector {
    x: number;
    y: number;
}

export function createVector(degrees: number, length: number = 1): Vector {
    const radians = degrees * RADIANS_PER_DEGREE;
    return { x: length * Math.cos(radians), y: length * Math.sin(radians) };
}

export function addVectors(first: Vector, second: Vector): Vector {
    return { x: first.x + second.x, y: first.y + second.y };
}

export function subtractVectors(first: Vector, second: Vector): Vector {
    return { x: first.x - second.x, y: first.y - second.y };
}

export function scaleVector({ x, y }: Vector, factor: number): Vector {
    return { x: x * factor, y: y * factor };
}

/** Clockwise, as a bearing increases. */
export function rotateVector({ x, y }: Vector, degrees: number): Vector {
    const { x: cos, y: sin } = createVector(degrees);
    return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** Positive if `second` is clockwise from `first`. */
export function getCrossProduct(first: Vector, second: Vector): number {
    return first.x * second.y - first.y * second.x;
}

/** Degrees from -180 to 180. */
export function getDirection({ x, y }: Vector): number {
    return Math.atan2(y, x) / RADIANS_PER_DEGREE;
}

export function getLength({ x, y }: Vector): number {
    return Math.hypot(x, y);
}
