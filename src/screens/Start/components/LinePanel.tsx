import { type ReactElement, useMemo } from 'react';
import { LINE_ENDS, MIN_LINE_METRES } from '@/calculations/start/line';
import useLive from '@/hooks/useLive';
import useRuntime from '@/hooks/useRuntime';
import createLineQuery from '@/instruments/start/createLineQuery';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import { clearLineEnds, confirmDownwindStart, confirmLine, swapLineEnds } from '@/store/start/actions';
import { needsConfirmation, selectKeptStart } from '@/store/start/selectors';
import { useStartChange } from '../useStartActions';
import LineDiagram from './LineDiagram';
import LineMessage from './LineMessage';

function ConfirmedLine({ isKeptByPhone }: { isKeptByPhone: boolean }): ReactElement {
    const view = useLive(useMemo(createLineQuery, []));
    if (view.state === 'tooShort') {
        return <LineMessage tone="amber" message={t('line-too-short', { metres: MIN_LINE_METRES })} />;
    }
    if (view.state === 'incomplete') {
        if (view.missingEnds.length === 1) return <LineMessage message={t(`line-needs-${view.missingEnds[0]}`)} />;
        return <LineMessage message={t(isKeptByPhone ? 'line-none' : 'line-none-sent')} />;
    }
    return <LineDiagram scene={view} />;
}

/** The line's picture, or what must be done before there is one. */
export default function LinePanel({ isReversed }: { isReversed: boolean }): ReactElement {
    const { clock } = useRuntime().services;
    const keptStart = useAppSelector(selectKeptStart);
    const applyChange = useStartChange();

    const oldEnds = LINE_ENDS.filter((end) => keptStart?.[end] && needsConfirmation(keptStart[end], clock.wall()));
    if (oldEnds.length > 0) {
        const actions = [
            { title: t('line-clear-old'), onPress: () => applyChange(clearLineEnds(oldEnds), t('line-cleared')) },
            { title: t('line-confirm'), onPress: () => applyChange(confirmLine()) },
        ];
        return <LineMessage tone="amber" message={t('line-old', { count: oldEnds.length })} actions={actions} />;
    }

    if (isReversed) {
        const actions = [
            { title: t('bias-reversed'), onPress: () => applyChange(confirmDownwindStart()) },
            { title: t('line-swap'), onPress: () => applyChange(swapLineEnds(), t('line-swapped')) },
        ];
        return <LineMessage tone="amber" message={t('line-reversed')} actions={actions} />;
    }
    return <ConfirmedLine isKeptByPhone={keptStart !== null} />;
}
