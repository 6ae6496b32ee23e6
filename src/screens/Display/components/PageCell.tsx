import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';
import { color } from '@/components/Colors';
import ErrorBoundary from '@/components/ErrorBoundary';
import Touchable from '@/components/Touchable';
import { useIsAlarmRaised } from '@/hooks/useRaisedAlarms';
import type { Box } from '@/hooks/useSize';

interface Props {
    box: Box;
    testID: string;
    channelId: number | null;
    onPress(): void;
}

// It does not dim under a touch, as other buttons do: a drop of water can be a touch that lasts.
const Body = styled(Touchable).attrs({ dimsWhenPressed: false })`
    position: absolute;
    overflow: hidden;
    border-color: ${color('hairline')};
`;

const AlarmOutline = styled.View`
    position: absolute;
    width: 100%;
    height: 100%;
    border-width: 4px;
    border-color: ${color('red')};
`;

/** One tile or plot of a page, with hairlines towards its neighbours above and on the left. */
export default function PageCell({ box, channelId, children, ...props }: PropsWithChildren<Props>): ReactElement {
    const hasAlarm = useIsAlarmRaised(channelId);
    const borders = { borderLeftWidth: Math.sign(box.left), borderTopWidth: Math.sign(box.top) };
    return (
        <Body {...props} style={{ ...box, ...borders }}>
            <ErrorBoundary>{children}</ErrorBoundary>
            {hasAlarm && <AlarmOutline testID="alarm-outline" />}
        </Body>
    );
}
