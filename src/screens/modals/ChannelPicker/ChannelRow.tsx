import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactElement } from 'react';
import { NO_VALUE } from '@/channels/format';
import type { Channel } from '@/channels/types';
import Figure from '@/components/Figure';
import { useFeatureGuard } from '@/components/guards';
import Icon from '@/components/Icon';
import ListRow from '@/components/ListRow';
import useFigure from '@/hooks/useFigure';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import { selectIsChannelOpen } from '@/store/entitlement/selectors';

interface Props {
    channel: Channel;
    isChosen: boolean;
    onPick(channelId: number): void;
}

function LiveValue({ channel }: Pick<Props, 'channel'>): ReactElement {
    const { text, isStale } = useFigure(channel);
    return <Figure text={text} size={18} tone={isStale || text === NO_VALUE ? 'stale' : 'text'} />;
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
            {isOpen ? <LiveValue channel={channel} /> : <Icon glyph={Lock} size={16} />}
        </ListRow>
    );
});
