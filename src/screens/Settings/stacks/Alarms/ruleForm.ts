import { getLimitRange } from '@/alarms/rules';
import type { AlarmRule } from '@/alarms/types';
import { createDecimalRule } from '@/components/Field/rules';
import { t } from '@/localisation';
import { HOLD_LIMITS } from '@/store/alarms/types';
import type { Limits } from '@/store/schema';
import roundTo from '@/utility/roundTo';

export type RuleField = 'limit' | 'holdSec' | 'margin';
export type RuleTexts = Record<RuleField, string>;

/** How base values convert to the user's unit. */
export interface DisplayUnit {
    label: string;
    factor: number;
}

export function formatRuleForm(rule: AlarmRule, { factor }: DisplayUnit): RuleTexts {
    const decimals = factor === 1 ? 6 : 2;
    return {
        limit: String(roundTo(rule.limit * factor, decimals)),
        holdSec: String(rule.holdSec),
        margin: String(roundTo(rule.margin * factor, decimals)),
    };
}

export function parseRuleForm(
    rule: AlarmRule,
    texts: RuleTexts,
    { label, factor }: DisplayUnit,
): { rule: AlarmRule } | { errors: Partial<RuleTexts> } {
    const errors: Partial<RuleTexts> = {};
    const parseField = (field: RuleField, limits: Limits, unit: string): number => {
        const result = createDecimalRule(limits, unit).parse(texts[field]);
        if ('value' in result) return result.value;
        errors[field] = result.error;
        return NaN;
    };

    const [min, max] = getLimitRange(rule).map((bound) => Math.trunc(bound * factor));
    const parsedRule = {
        ...rule,
        limit: parseField('limit', { min, max }, label) / factor,
        holdSec: parseField('holdSec', HOLD_LIMITS, t('unit-seconds')),
        margin: parseField('margin', { min: 0, max }, label) / factor,
    };
    return Object.keys(errors).length > 0 ? { errors } : { rule: parsedRule };
}
