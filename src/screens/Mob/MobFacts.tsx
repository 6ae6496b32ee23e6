import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { formatCoordinate } from '@/channels/format';
import { KNOTS_PER } from '@/channels/units';
import Figure from '@/components/Figure';
import { Row } from '@/components/Layout';
import { describeAge, Lettering } from '@/components/Lettering';
import { LATE_AFTER_MS } from '@/live/freshness';
import { t } from '@/localisation';
import { getNearestFix } from '@/store/mob/alarm';
import type { MobAlarm, MobFix } from '@/store/mob/types';
import { MobText } from './MobStatus';
import useGuidance, { formatRange } from './useGuidance';

const ASSUMED_SPEED_KNOTS = 10;

const Line = styled(Row)`
    flex-wrap: wrap;
    justify-content: space-between;
    gap: 0 8px;
`;

function describePosition(fix: MobFix | null): string {
    if (!fix) return t('mob-no-fix');
    return `${formatCoordinate(fix.lat, 'lat')} ${formatCoordinate(fix.lon, 'lon')}`;
}

/** How far the boat can have moved between the fix and the hold. */
function describeFixError({ offsetMs, speedKnots }: MobFix): string {
    const seconds = Math.round(Math.abs(offsetMs) / 1000);
    const knots = speedKnots ?? ASSUMED_SPEED_KNOTS;
    const distance = formatRange(seconds * knots / KNOTS_PER['m/s']);
    const time = seconds < 120
        ? t('seconds', { count: seconds })
        : t('minutes', { count: Math.round(seconds / 60) });
    const error = t(speedKnots === null ? 'mob-error-assumed' : 'mob-error', { ...distance, knots });
    return t(offsetMs < 0 ? 'mob-fix-before' : 'mob-fix-after', { time, error });
}

function Measurement({ text, unit }: { text: string; unit?: string }): ReactElement {
    return (
        <Row $gap={3}>
            <Figure text={text} size={34} tone="onAlarm" />
            <Lettering $size={15} $tone="onAlarm">{unit}</Lettering>
        </Row>
    );
}

/** The alarm's position, the live range and bearing to it, and the elapsed time. */
export default function MobFacts({ alarm }: { alarm: MobAlarm }): ReactElement {
    const { elapsed, range, rangeUnit, bearing, bearingUnit, ageSec } = useGuidance(alarm);
    const fix = getNearestFix(alarm);
    const isFixUncertain = fix !== null && Math.abs(fix.offsetMs) > LATE_AFTER_MS;

    return (
        <>
            <Line>
                <Figure text={t('command-mob')} size={34} tone="onAlarm" />
                <Row $gap={14}>
                    {range !== undefined && <Measurement text={range} unit={rangeUnit} />}
                    {bearing !== undefined && <Measurement text={bearing} unit={bearingUnit} />}
                    {fix && range === undefined && <MobText>{t('mob-no-way')}</MobText>}
                </Row>
            </Line>
            {ageSec !== undefined && (
                <MobText $isHighlighted>{t('mob-way-old', { age: describeAge(ageSec) })}</MobText>
            )}
            <Line>
                <MobText>{describePosition(fix)}</MobText>
                <MobText>{t('mob-since', { time: elapsed })}</MobText>
            </Line>
            {isFixUncertain && <MobText>{describeFixError(fix)}</MobText>}
        </>
    );
}
