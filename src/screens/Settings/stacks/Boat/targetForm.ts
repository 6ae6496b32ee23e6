import { type PolarPoint, TARGET_KINDS, type TargetKind, type TargetRow } from '@/calculations/polar/types';
import FormParser from '@/components/Field/FormParser';
import { createDecimalRule, type Rule } from '@/components/Field/rules';
import { t } from '@/localisation';
import { TYPED_TARGET_LIMITS } from '@/store/boat/types';

export type TargetField = 'tws' | `${TargetKind}-${keyof PolarPoint}`;
export type TargetTexts = Partial<Record<TargetField, string>>;

const RULES: Record<TargetField, Rule<number>> = {
    'tws': createDecimalRule(TYPED_TARGET_LIMITS.tws, 'kn'),
    'upwind-twa': createDecimalRule(TYPED_TARGET_LIMITS.upwind, '°'),
    'upwind-bsp': createDecimalRule(TYPED_TARGET_LIMITS.bsp, 'kn'),
    'downwind-twa': createDecimalRule(TYPED_TARGET_LIMITS.downwind, '°'),
    'downwind-bsp': createDecimalRule(TYPED_TARGET_LIMITS.bsp, 'kn'),
};

export function formatTargetForm(row: TargetRow): TargetTexts {
    const texts: TargetTexts = { tws: String(row.tws) };
    for (const kind of TARGET_KINDS) {
        texts[`${kind}-twa`] = row[kind]?.twa.toString();
        texts[`${kind}-bsp`] = row[kind]?.bsp.toString();
    }
    return texts;
}

/** Either target may be left empty, but not both. */
export function parseTargetForm(texts: TargetTexts): { row: TargetRow } | { errors: TargetTexts } {
    const form = new FormParser<TargetField>(texts);
    const parseField = (field: TargetField): number => form.parseField(field, RULES[field]);
    const parseTarget = (kind: TargetKind): PolarPoint | null => {
        const isEmpty = !texts[`${kind}-twa`]?.trim() && !texts[`${kind}-bsp`]?.trim();
        return isEmpty ? null : { twa: parseField(`${kind}-twa`), bsp: parseField(`${kind}-bsp`) };
    };

    const row = { tws: parseField('tws'), upwind: parseTarget('upwind'), downwind: parseTarget('downwind') };
    if (!row.upwind && !row.downwind) form.errors['upwind-twa'] = t('target-required');
    return form.hasErrors() ? { errors: form.errors } : { row };
}
