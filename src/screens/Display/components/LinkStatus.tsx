import { useNavigation } from '@react-navigation/native';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { Tone } from '@/components/Colors';
import DemoBadge from '@/components/DemoBadge';
import { useIfUnlocked } from '@/components/guards';
import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import { Caption, TIGHT_FONT_SCALE } from '@/components/Typography';
import useObservable from '@/hooks/useObservable';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import { selectSettings } from '@/store/settings/selectors';

/** The mark in the dot tells the state where colour cannot. */
const DOTS = {
    live: { tone: 'green', glyph: null },
    late: { tone: 'amber', glyph: Minus },
    lost: { tone: 'red', glyph: X },
    paused: { tone: 'stale', glyph: Minus },
} as const;

const Body = styled(Touchable)`
    height: 48px;
    padding: 0 8px 0 6px;
    flex-direction: row;
    align-items: center;
    gap: 6px;
`;

const Dot = styled.View<{ $tone: Tone }>`
    width: 16px;
    height: 16px;
    border-radius: 8px;
    align-items: center;
    justify-content: center;
    background-color: ${({ theme, $tone }) => theme[$tone]};
`;

export default function LinkStatus(): ReactElement {
    const navigation = useNavigation();
    const ifUnlocked = useIfUnlocked('display');
    const { instruments, isVisible } = useRuntime();
    const status = useObservable(instruments.link.status);
    const { onWifi, packetsPerSecond, tcpState } = status;
    const health = useObservable(isVisible) ? status.health : 'paused';
    const { demo, sourceType, pageLock } = useAppSelector(selectSettings);
    const { tone, glyph } = DOTS[health];

    const rate = health === 'paused' ? t('link-paused') : t('link-rate', { rate: packetsPerSecond });
    const summary = tcpState ? t(`link-${tcpState}`) : `${rate} · ${t(`source-${sourceType}-short`)}`;
    const traffic = onWifi ? summary : t('link-no-wifi');
    const open = (): void => navigation.navigate('Connection');

    return (
        <Body
            testID="link-status"
            aria-label={demo ? t('demo-badge') : `${t(`link-${health}`)}, ${traffic}`}
            onPress={() => (pageLock ? ifUnlocked(open) : open())}
        >
            <Dot testID="link-dot" $tone={tone}>{glyph && <Icon glyph={glyph} tone="ground" size={14} />}</Dot>
            <Caption $tone={onWifi || demo ? 'secondary' : 'red'} maxFontSizeMultiplier={TIGHT_FONT_SCALE}>{demo ? rate : traffic}</Caption>
            <DemoBadge />
        </Body>
    );
}
