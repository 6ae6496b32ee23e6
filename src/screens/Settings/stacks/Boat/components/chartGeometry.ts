import { scaleLinear } from 'd3-scale';
import type Polar from '@/calculations/polar';
import { type PolarPoint, TARGET_KINDS } from '@/calculations/polar/types';
import { createVector } from '@/channels/vector';
import type { Size } from '@/hooks/useSize';

/** A polar with many wind speeds is drawn at those nearest to these. */
const PREFERRED_WIND_SPEEDS = [6, 8, 10, 12, 16, 20, 25];

const ANGLES = Array.from({ length: 181 }, (_, angle) => angle);
const MARGIN = { left: 34, right: 44, vertical: 14 };
const RING_COUNT = 5;

export interface ChartCurve {
    tws: number;
    /** One for each degree. Null where the polar has no speed. */
    points: (PolarPoint | null)[];
    targets: PolarPoint[];
}

export interface ChartScale {
    /** In knots, in ascending order. */
    ringSpeeds: number[];
    project(point: PolarPoint): { x: number; y: number };
}

export function sampleCurve(polar: Polar, tws: number): ChartCurve {
    const points = ANGLES.map((twa) => {
        const bsp = polar.getSpeed(tws, twa);
        return bsp === null ? null : { twa, bsp };
    });
    return { tws, points, targets: TARGET_KINDS.flatMap((kind) => polar.getTarget(tws, kind) ?? []) };
}

export function sampleCurves(polar: Polar): ChartCurve[] {
    const windSpeeds = polar.listTargets().map(({ tws }) => tws);
    const findNearest = (preferred: number): number => windSpeeds.reduce((nearest, tws) => (
        Math.abs(tws - preferred) < Math.abs(nearest - preferred) ? tws : nearest
    ));
    const hasFew = windSpeeds.length <= PREFERRED_WIND_SPEEDS.length;
    const drawnSpeeds = hasFew ? windSpeeds : [...new Set(PREFERRED_WIND_SPEEDS.map(findNearest))];
    return drawnSpeeds.map((tws) => sampleCurve(polar, tws));
}

export function getMaxSpeed(curves: ChartCurve[]): number {
    const points = curves.flatMap((curve) => [...curve.points, ...curve.targets]);
    return Math.max(1, ...points.map((point) => point?.bsp ?? 0));
}

/** The starboard half of the diagram, with the wind from the top. */
export function createChartScale({ width, height }: Size, maxSpeed: number): ChartScale {
    const availableWidth = width - MARGIN.left - MARGIN.right;
    const radius = Math.min(availableWidth, height / 2 - MARGIN.vertical);
    const centreX = MARGIN.left + (availableWidth - radius) / 3;
    const toRadius = scaleLinear([0, maxSpeed], [0, radius]).nice(RING_COUNT);
    return {
        ringSpeeds: toRadius.ticks(RING_COUNT).slice(1),
        project({ twa, bsp }) {
            const offset = createVector(twa, toRadius(bsp));
            return { x: centreX + offset.y, y: height / 2 - offset.x };
        },
    };
}

export function createPath(points: (PolarPoint | null)[], { project }: ChartScale): string {
    return points.map((point, index) => {
        if (!point) return '';
        const { x, y } = project(point);
        return `${points[index - 1] ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`;
    }).join('');
}
