import { memo, type ReactElement, useMemo } from 'react';
import styled from 'styled-components/native';
import ChannelValue from '@/components/ChannelValue';
import { color } from '@/components/Colors';
import { Fill, Row } from '@/components/Layout';
import { Caption, Label } from '@/components/Typography';
import useLive from '@/hooks/useLive';
import useRuntime from '@/hooks/useRuntime';
import describeSources from '@/instruments/describeSources';
import { useAppSelector } from '@/store';
import { selectChannel } from '@/store/channels/selectors';
import { selectUnits } from '@/store/settings/selectors';
import { describeActivity, describeOrigin } from './describeSource';
import SensorChoices from './SensorChoices';

const Block = styled.View`
    border-bottom-width: 1px;
    border-color: ${color('hairline')};
`;

const Summary = styled(Row)`
    min-height: 56px;
    padding: 8px 12px;
`;

export default memo(function ChannelSources({ channelId }: { channelId: number }): ReactElement {
    const { instruments } = useRuntime();
    const channel = useAppSelector((state) => selectChannel(state, channelId));
    const units = useAppSelector(selectUnits);
    const preferredId = useAppSelector((state) => state.settings.preferredSensors[channelId]);
    const { origin, selected, sensors } = useLive(useMemo(() => ({
        channelIds: [],
        read: () => describeSources(instruments, channel, units, preferredId),
    }), [instruments, channel, units, preferredId]));
    const details = [selected && describeActivity(selected), origin && describeOrigin(origin)];

    return (
        <Block testID={`source-${channel.label}`}>
            <Summary>
                <Fill>
                    <Label>{channel.label}</Label>
                    <Caption>{details.filter(Boolean).join(' · ')}</Caption>
                </Fill>
                <ChannelValue channel={channel} />
            </Summary>
            {sensors.length > 1 && (
                <SensorChoices channel={channel} sensors={sensors} preferredId={preferredId} />
            )}
        </Block>
    );
});
