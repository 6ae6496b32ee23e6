import type { ReactElement } from 'react';
import { t } from '@/localisation';
import { confirmDownwindStart, swapLineEnds } from '@/store/start/actions';
import { useStartChange } from '../useStartActions';
import LineMessage from './LineMessage';

export default function ReversedLinePanel(): ReactElement {
    const applyChange = useStartChange();
    const actions = [
        { title: t('bias-reversed'), onPress: () => applyChange(confirmDownwindStart()) },
        { title: t('line-swap'), onPress: () => applyChange(swapLineEnds(), t('line-swapped')) },
    ];
    return <LineMessage tone="amber" message={t('line-reversed')} actions={actions} />;
}
