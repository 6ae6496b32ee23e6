import { memo, type ReactElement } from 'react';
import type { Channel } from '@/channels/types';
import ChannelValue from '@/components/ChannelValue';
import { useFeatureGuard } from '@/components/guards';
import ListRow from '@/components/ListRow';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import { selectIsChannelOpen } from '@/store/entitlement/selectors';

interface Props {
    channel: Channel;
    isChosen: boolean;
    onPick(channelId: number): void;
}

export default memo(function ChannelRow({ channel, isChosen, onPick }: Props): ReactElement {
    const requireFeature = useFeatureGuard();
    const isOpen = useAppSelector((state) => selectIsChannelOpen(state, channel.id));
    const name = `${channel.label}, ${channel.name}`;
    const pick = (): void => onPick(channel.id);

    return (
        <ListRow
            role="radio"
            aria-checked={isChosen}
            aria-label={isOpen ? name : t('locked-name', { name })}
            title={channel.label}
            detail={channel.name}
            isChosen={isChosen}
            onPress={isOpen ? pick : () => requireFeature('allChannels', pick)}
        >
            <ChannelValue channel={channel} />
        </ListRow>
    );
});
