import type { ReactElement } from 'react';
import { METRES_PER } from '@/channels/units';
import Field from '@/components/Field';
import { createDecimalRule } from '@/components/Field/rules';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import type { Limits } from '@/store/schema';
import roundTo from '@/utility/roundTo';

interface Props {
    name: 'boat-length' | 'bow-offset';
    metres: number;
    /** In metres. */
    limits: Limits;
    readOnly: boolean;
    onCommit(metres: number): void;
}

/** A length in metres, or in feet if the depth unit is not metric. */
export default function LengthField({ name, metres, limits, readOnly, onCommit }: Props): ReactElement {
    const unit = useAppSelector((state) => (state.settings.depthUnit === 'm' ? 'm' : 'ft'));
    const metresPerUnit = METRES_PER[unit];
    const min = Math.ceil(limits.min / metresPerUnit);
    const max = Math.floor(limits.max / metresPerUnit);

    return (
        <Field
            label={t(name, { unit })}
            hint={t(`${name}-hint`)}
            value={roundTo(metres / metresPerUnit, 2)}
            rule={createDecimalRule({ min, max }, unit)}
            readOnly={readOnly}
            onCommit={(value) => onCommit(value * metresPerUnit)}
        />
    );
}
