import { type ReactElement, useMemo } from 'react';
import { formatBearing, formatCoordinate, formatDuration, formatNumber } from '@/channels/format';
import { LAT, LON } from '@/channels/ids';
import { METRES_PER_MILE, NORTH_UNITS } from '@/channels/units';
import Figure from '@/components/Figure';
import { Fill, Row } from '@/components/Layout';
import { Lettering } from '@/components/Lettering';
import useLive from '@/hooks/useLive';
import useRuntime from '@/hooks/useRuntime';
import type { LiveQuery } from '@/instruments/types';
import { t } from '@/localisation';
import { getPosition, getRangeAndBearing } from '@/race/fix';
import { useAppSelector } from '@/store';
import type { MobAlarm } from '@/store/mob';

interface WayBack {
    since: string;
    range?: string;
    rangeUnit?: string;
    bearing?: string;
    bearingUnit?: string;
}

/** The alarm's position, the live range and bearing to it, and the elapsed time. */
export default function MobFacts({ alarm: { at, position, demo } }: { alarm: MobAlarm }): ReactElement {
    const { clock } = useRuntime().services;
    // The Demo boat's position says nothing about the real one's, nor the other way round.
    const isSameBoat = useAppSelector((state) => state.settings.demo === demo);

    const { since, range, rangeUnit, bearing, bearingUnit } = useLive(useMemo((): LiveQuery<WayBack> => ({
        channelIds: [LAT, LON],
        read({ readings }, now) {
            const elapsed = formatDuration(Math.max(0, Math.floor((clock.wall() - at) / 1000)));
            const boat = isSameBoat && getPosition(readings, now);
            const way = position && boat && getRangeAndBearing(boat, position, readings);
            if (!way) return { since: elapsed };
            const isFar = way.metres >= METRES_PER_MILE;
            return {
                since: elapsed,
                range: isFar ? formatNumber(way.metres / METRES_PER_MILE, 1) : formatNumber(way.metres, 0),
                rangeUnit: isFar ? 'nm' : 'm',
                bearing: formatBearing(way.bearing),
                bearingUnit: NORTH_UNITS[way.north],
            };
        },
    }), [at, position, isSameBoat, clock]));

    const measure = (text: string, unit?: string): ReactElement => (
        <Row $gap={3}><Figure text={text} size={34} tone="onAlarm" /><Lettering $size={15} $tone="onAlarm">{unit}</Lettering></Row>
    );

    return (
        <>
            <Row $gap={14}>
                <Fill><Figure text={t('command-mob')} size={34} tone="onAlarm" /></Fill>
                {range !== undefined && measure(range, rangeUnit)}
                {bearing !== undefined && measure(bearing, bearingUnit)}
                {position && range === undefined && <Lettering $size={15} $tone="onAlarm">{t('mob-no-way')}</Lettering>}
            </Row>
            <Row>
                <Fill>
                    <Lettering $size={15} $tone="onAlarm">
                        {position ? `${formatCoordinate(position.lat, 'lat')} ${formatCoordinate(position.lon, 'lon')}` : t('mob-no-fix')}
                    </Lettering>
                </Fill>
                <Lettering $size={15} $tone="onAlarm">{t('mob-since', { time: since })}</Lettering>
            </Row>
        </>
    );
}
