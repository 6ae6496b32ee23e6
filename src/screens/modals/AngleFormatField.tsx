import type { ReactElement } from 'react';
import Segmented from '@/components/Segmented';
import { t } from '@/localisation';

interface Props {
    sided: boolean;
    onChange(changes: { sided: boolean }): void;
}

export default function AngleFormatField({ sided, onChange }: Props): ReactElement {
    return (
        <Segmented
            label={t('angle-format')}
            choices={[false, true]}
            value={sided}
            describe={(choice) => t(choice ? 'angle-sided' : 'angle-circle')}
            onChange={(choice) => onChange({ sided: choice })}
        />
    );
}
