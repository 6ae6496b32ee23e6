import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { Channel } from '@/channels/types';
import { color } from '@/components/Colors';
import Figure from '@/components/Figure';
import { useIfUnlocked } from '@/components/guards';
import type { SourceView } from '@/instruments/describeSources';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { selectIsChannelOpen } from '@/store/entitlement/selectors';
import { preferSensor } from '@/store/settings';
import RadioRow from '../../components/RadioRow';
import { describeActivity, describeOrigin } from './describeSource';

interface Props {
    channel: Channel;
    sensors: SourceView[];
    preferredId?: string;
}

const Group = styled.View`
    margin: 0 12px 12px;
    border-radius: 8px;
    background-color: ${color('sheet')};
`;

/** The sensors that send one channel, of which the user can prefer one. */
export default function SensorChoices({ channel, sensors, preferredId }: Props): ReactElement {
    const dispatch = useAppDispatch();
    const ifUnlocked = useIfUnlocked();
    const isOpen = useAppSelector((state) => selectIsChannelOpen(state, channel.id));

    const handlePrefer = (originId: string | null): void => {
        ifUnlocked(() => dispatch(preferSensor({ channelId: channel.id, originId })));
    };

    return (
        <Group role="radiogroup" aria-label={t('sources-preferred', { name: channel.label })}>
            <RadioRow
                title={t('sources-automatic')}
                isChecked={!sensors.some(({ origin }) => origin.id === preferredId)}
                onPress={() => handlePrefer(null)}
            />
            {sensors.map((sensor) => (
                <RadioRow
                    key={sensor.origin.id}
                    title={describeOrigin(sensor.origin)}
                    detail={describeActivity(sensor)}
                    isChecked={sensor.origin.id === preferredId}
                    onPress={() => handlePrefer(sensor.origin.id)}
                >
                    {isOpen && (
                        <Figure text={sensor.text} size={18} tone={sensor.isStale ? 'stale' : 'text'} />
                    )}
                </RadioRow>
            ))}
        </Group>
    );
}
