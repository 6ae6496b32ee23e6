import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NO_VALUE } from '@/channels/format';
import type { Channel } from '@/channels/types';
import useFigure from '@/hooks/useFigure';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import { selectIsChannelOpen } from '@/store/entitlement/selectors';
import Figure from './Figure';
import Icon from './Icon';

interface Props {
    channel: Channel;
}

const FIGURE_OPTIONS = { throttled: true };

function LiveValue({ channel }: Props): ReactElement {
    const { text, isStale } = useFigure(channel, FIGURE_OPTIONS);
    return <Figure text={text} size={18} tone={isStale || text === NO_VALUE ? 'stale' : 'text'} />;
}

/** A channel's live value for a list row, or a lock if the user does not have that channel. */
export default function ChannelValue({ channel }: Props): ReactElement {
    const isOpen = useAppSelector((state) => selectIsChannelOpen(state, channel.id));
    if (isOpen) return <LiveValue channel={channel} />;
    return <View accessible role="img" aria-label={t('locked')}><Icon glyph={Lock} size={16} /></View>;
}
