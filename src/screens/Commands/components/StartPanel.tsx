import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { getChannel } from '@/channels/catalogue';
import { NO_VALUE } from '@/channels/format';
import { BELOW_LINE, TIME_TO_BURN, TIME_TO_GUN } from '@/channels/ids';
import Figure, { figureWidth } from '@/components/Figure';
import { Row } from '@/components/Layout';
import { Age, Lettering } from '@/components/Lettering';
import useFigure from '@/hooks/useFigure';
import { t } from '@/localisation';
import clamp from '@/utility/clamp';

const Panel = styled.View`
    flex-grow: 1;
    align-items: center;
    justify-content: center;
`;

const Details = styled(Row)`
    min-height: 22px;
    flex-wrap: wrap;
    justify-content: center;
    gap: 0 16px;
`;

/** Shown only while it is fresh: there is no room here to say how old it is. */
function Detail({ label, channelId }: { label: string; channelId: number }): ReactElement | null {
    const { text, unit, isStale } = useFigure(getChannel(channelId));
    if (text === NO_VALUE || isStale) return null;
    return (
        <Row $gap={5}>
            <Lettering $size={15} $tone="secondary">{label}</Lettering>
            <Figure text={text} size={20} />
            {unit !== '' && <Lettering $size={15}>{unit}</Lettering>}
        </Row>
    );
}

/** The live time to the gun, time to burn and distance below the line. */
export default function StartPanel({ isSmall }: { isSmall: boolean }): ReactElement {
    const { width, height } = useWindowDimensions();
    const { text, isStale, age } = useFigure(getChannel(TIME_TO_GUN));
    const hasTimer = text !== NO_VALUE;
    const [room, fullSize] = width > height ? [width * 0.4, height / 4] : [width * 0.85, clamp((height - 400) / 4, 48, 140)];
    const size = Math.min(fullSize * (isSmall ? 0.6 : 1), room / figureWidth(text));

    return (
        <Panel testID="start-panel">
            <Figure text={text} size={size} tone={isStale || !hasTimer ? 'stale' : 'text'} />
            <Details>
                {!hasTimer && <Lettering $size={15} $tone="secondary">{t('no-timer')}</Lettering>}
                {age !== null && <Age seconds={age} size={15} />}
                <Detail label={t('burn')} channelId={TIME_TO_BURN} />
                <Detail label={t('below-line')} channelId={BELOW_LINE} />
            </Details>
        </Panel>
    );
}
