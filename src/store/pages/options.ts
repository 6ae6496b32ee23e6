import * as v from 'valibot';
import { MAX_DAMPING_SEC, MAX_TREND_SEC } from '@/history/RetentionPolicy';
import { MAX_NAME_LENGTH } from '@/protocols/expedition/messages';
import { type Limits, wholeNumber } from '../schema';

export const MAX_COLUMNS = 3;
export const MAX_ROWS = 5;
export const MAX_SLOTS = MAX_COLUMNS * MAX_ROWS;

export const COLUMN_CHOICES = [1, 2, 3] as const;
export const ROW_CHOICES = [1, 2, 3, 4, 5] as const;
export const DECIMAL_CHOICES = [0, 1, 2, 3] as const;
export const WINDOW_CHOICES = [1, 5, 10, 30, 180, 1440] as const;
export const TRENDS = ['none', 'ma', 'ema'] as const;

export const TREND_PERIOD_LIMITS: Limits = { min: 2, max: MAX_TREND_SEC };
export const DAMPING_LIMITS: Limits = { min: 0, max: MAX_DAMPING_SEC };

export const NameSchema = v.pipe(v.string(), v.maxLength(MAX_NAME_LENGTH));

/** The options that graph pages and graph tiles share. */
export const GraphOptionsSchema = v.object({
    windowMin: v.optional(v.picklist(WINDOW_CHOICES), 5),
    trend: v.optional(v.picklist(TRENDS), 'none'),
    trendPeriodSec: v.optional(wholeNumber(TREND_PERIOD_LIMITS), 30),
    /** A wind angle as 0–180 with P or S. */
    sided: v.optional(v.boolean(), false),
});

export type GraphOptions = v.InferOutput<typeof GraphOptionsSchema>;
