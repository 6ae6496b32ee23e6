import type { ReactElement } from 'react';
import { getChannel } from '@/channels/catalogue';
import { formatDuration, NO_VALUE } from '@/channels/format';
import { BSP } from '@/channels/ids';
import { describeAge } from '@/components/Lettering';
import useFigure from '@/hooks/useFigure';
import useLive from '@/hooks/useLive';
import { BURN_QUERY, DISTANCE_QUERY, TIMER_QUERY } from '@/instruments/start/figures';
import { t } from '@/localisation';
import useDistanceFormat from '../useDistanceFormat';
import { formatDistance } from '../words';
import Readout from './Readout';

export function TimerReadout({ weight }: { weight: number }): ReactElement {
    const timer = useLive(TIMER_QUERY);
    const common = { testID: 'start-timer', weight, usualText: '0:00' };
    if (!timer) return <Readout {...common} label={t('no-timer')} note="" text={NO_VALUE} />;

    const { seconds, ageSec } = timer;
    return (
        <Readout
            {...common}
            label={seconds < 0 ? t('since-gun') : ''}
            note={ageSec === null ? '' : describeAge(ageSec)}
            noteTone="amber"
            text={(seconds < 0 ? '+' : '') + formatDuration(Math.abs(seconds))}
        />
    );
}

export function BurnReadout(): ReactElement {
    const burn = useLive(BURN_QUERY);
    const common = { testID: 'start-burn', label: t('burn'), usualText: '0:00' };
    if (!burn) return <Readout {...common} note="" text={NO_VALUE} />;

    const { seconds, isAtPresentSpeed } = burn;
    const isLate = seconds < 0;
    const timing = t(isLate ? 'burn-late' : 'burn-early');
    const tone = isLate ? 'amber' : 'text';
    return (
        <Readout
            {...common}
            note={seconds === 0 ? t('burn-none') : timing}
            noteTone={tone}
            tone={tone}
            text={formatDuration(Math.abs(seconds))}
            footnote={isAtPresentSpeed ? t('at-this-speed') : undefined}
        />
    );
}

export function DistanceReadout({ isOver, weight }: { isOver?: boolean; weight?: number }): ReactElement {
    const { belowMetres } = useLive(DISTANCE_QUERY);
    const format = useDistanceFormat();
    const side = t((belowMetres ?? 0) < 0 ? 'above-line' : 'below-line');
    return (
        <Readout
            testID="start-distance"
            weight={weight}
            isAlert={isOver}
            label={isOver ? t('over') : side}
            note={t(`distance-${format.unit}`)}
            text={belowMetres === null ? NO_VALUE : formatDistance(belowMetres, format)}
            usualText={isOver ? '00' : '0:00'}
        />
    );
}

export function SpeedReadout(): ReactElement {
    const channel = getChannel(BSP);
    const { text, unit, isStale } = useFigure(channel);
    return (
        <Readout
            testID="start-speed"
            label={channel.label}
            note={unit}
            text={isStale ? NO_VALUE : text}
            usualText="00.0"
        />
    );
}
