import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import Button from '@/components/Button';
import DemoBadge from '@/components/DemoBadge';
import EmptyState from '@/components/EmptyState';
import Screen, { Content } from '@/components/Screen';
import useLive from '@/hooks/useLive';
import type { LiveQuery } from '@/instruments/types';
import { t } from '@/localisation';
import ChannelSources from './ChannelSources';
import Computers from './Computers';

const CHANNEL_IDS_QUERY: LiveQuery<number[]> = {
    channelIds: [],
    read: ({ readings }) => readings.getChannelIds().sort((a, b) => a - b),
};

const Body = styled(Content)`
    flex: 1;
    padding: 0 4px;
`;

function renderChannel({ item }: { item: number }): ReactElement {
    return <ChannelSources channelId={item} />;
}

/** Every live channel with its value, rate and origin. */
export default function Sources(): ReactElement {
    const { navigate } = useNavigation();
    const channelIds = useLive(CHANNEL_IDS_QUERY);

    if (channelIds.length === 0) {
        return (
            <Screen title={t('sources')}>
                <EmptyState icon={Waypoints} message={t('sources-empty')}>
                    <Button title={t('find-boat')} onPress={() => navigate('FindBoat')} />
                </EmptyState>
            </Screen>
        );
    }

    return (
        <Screen title={t('sources')} action={<DemoBadge />}>
            <Body>
                <FlashList
                    data={channelIds}
                    keyExtractor={String}
                    renderItem={renderChannel}
                    maintainVisibleContentPosition={{ disabled: true }}
                    ListHeaderComponent={Computers}
                />
            </Body>
        </Screen>
    );
}
