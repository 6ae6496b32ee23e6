import type { ReactElement } from 'react';
import { TARGET_KINDS } from '@/calculations/polar/types';
import LabelledInput from '@/components/Field/LabelledInput';
import { Columns, Fill, Stack } from '@/components/Layout';
import { t } from '@/localisation';
import type { TargetField, TargetTexts } from '../targetForm';

interface Props {
    texts: TargetTexts;
    errors: TargetTexts;
    onChange(texts: TargetTexts): void;
}

export default function TargetFields({ texts, errors, onChange }: Props): ReactElement {
    const renderField = (field: TargetField): ReactElement => (
        <LabelledInput
            label={t(`target-${field}`)}
            inputMode="decimal"
            value={texts[field] ?? ''}
            error={errors[field] ?? null}
            onChangeText={(text) => onChange({ ...texts, [field]: text })}
        />
    );

    return (
        <Stack $gap={12}>
            {renderField('tws')}
            {TARGET_KINDS.map((kind) => (
                <Columns key={kind}>
                    <Fill>{renderField(`${kind}-twa`)}</Fill>
                    <Fill>{renderField(`${kind}-bsp`)}</Fill>
                </Columns>
            ))}
        </Stack>
    );
}
