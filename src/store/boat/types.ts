import * as v from 'valibot';
import { SPEED_SOURCES } from '@/calculations/boat';
import { MAX_POLAR_BSP, MAX_POLAR_TWS } from '@/calculations/polar/types';
import type { SliceFormat } from '../persistence/format';
import { boundedNumber, type Limits } from '../schema';

export const LENGTH_LIMITS: Limits = { min: 2, max: 100 };
export const BOW_OFFSET_LIMITS: Limits = { min: 0, max: 100 };
export const LEEWAY_COEFFICIENT_LIMITS: Limits = { min: 0, max: 30 };

export const TYPED_TARGET_LIMITS = {
    tws: { min: 1, max: 60 },
    bsp: { min: 0.1, max: MAX_POLAR_BSP },
    upwind: { min: 20, max: 80 },
    downwind: { min: 100, max: 180 },
} satisfies Record<string, Limits>;

export const MAX_POLAR_NAME_LENGTH = 80;

function isAscending(values: number[]): boolean {
    return values.every((value, index) => index === 0 || value > values[index - 1]);
}

const PointSchema = v.object({
    twa: boundedNumber({ min: 0, max: 180 }),
    bsp: boundedNumber({ min: 0, max: MAX_POLAR_BSP }),
});

const TargetRowSchema = v.object({
    tws: boundedNumber({ min: 0, max: MAX_POLAR_TWS }),
    upwind: v.nullable(PointSchema),
    downwind: v.nullable(PointSchema),
});

const CurveSchema = v.object({
    ...TargetRowSchema.entries,
    points: v.pipe(v.array(PointSchema), v.check((points) => isAscending(points.map(({ twa }) => twa)))),
});

const ImportedPolarSchema = v.object({
    name: v.pipe(v.string(), v.maxLength(MAX_POLAR_NAME_LENGTH)),
    curves: v.pipe(
        v.array(CurveSchema),
        v.check((curves) => curves.some(({ points }) => points.length > 1)),
        v.check((curves) => isAscending(curves.map(({ tws }) => tws))),
    ),
});

export const BoatSchema = v.object({
    settings: v.object({
        lengthMetres: boundedNumber(LENGTH_LIMITS),
        bowOffsetMetres: boundedNumber(BOW_OFFSET_LIMITS),
        leewayCoefficient: boundedNumber(LEEWAY_COEFFICIENT_LIMITS),
        speedSource: v.picklist(SPEED_SOURCES),
    }),
    importedPolar: v.nullable(ImportedPolarSchema),
    typedTargets: v.pipe(
        v.array(TargetRowSchema),
        v.check((rows) => isAscending(rows.map(({ tws }) => tws))),
    ),
});

export type ImportedPolar = v.InferOutput<typeof ImportedPolarSchema>;
export type BoatState = v.InferOutput<typeof BoatSchema>;

export const BOAT_FORMAT: SliceFormat<BoatState> = { schema: BoatSchema, migrations: [] };
