import { getLimitRange } from '@/alarms/rules';
import type { AlarmRule } from '@/alarms/types';
import FormParser from '@/components/Field/FormParser';
import { createDecimalRule } from '@/components/Field/rules';
import { t } from '@/localisation';
import { HOLD_LIMITS } from '@/store/alarms/types';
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
    const form = new FormParser<RuleField>(texts);
    const [min, max] = getLimitRange(rule).map((bound) => Math.trunc(bound * factor));
    const parsedRule = {
        ...rule,
        limit: form.parseField('limit', createDecimalRule({ min, max }, label)) / factor,
        holdSec: form.parseField('holdSec', createDecimalRule(HOLD_LIMITS, t('unit-seconds'))),
        margin: form.parseField('margin', createDecimalRule({ min: 0, max }, label)) / factor,
    };
    return form.hasErrors() ? { errors: form.errors } : { rule: parsedRule };
}
