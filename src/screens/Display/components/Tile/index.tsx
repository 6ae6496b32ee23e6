import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo } from 'react';
import Icon from '@/components/Icon';
import { Centred } from '@/components/Layout';
import type { Size } from '@/hooks/useSize';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import { selectChannel } from '@/store/channels/selectors';
import { selectIsChannelOpen } from '@/store/entitlement/selectors';
import { selectTile } from '@/store/pages/selectors';
import { selectUnits } from '@/store/settings/selectors';
import { Lettering } from '@/components/Lettering';
import Face from './Face';
import measureTile from './measure';

interface Props extends Size {
    pageId: string;
    slot: number;
}

/** One slot of a grid: live, locked or empty. */
export default function Tile({ pageId, slot, width, height }: Props): ReactElement {
    const tile = useAppSelector((state) => selectTile(state, pageId, slot));
    const channelId = tile?.channelId ?? null;
    const channel = useAppSelector((state) => (channelId === null ? null : selectChannel(state, channelId)));
    const isOpen = useAppSelector((state) => channelId !== null && selectIsChannelOpen(state, channelId));
    const units = useAppSelector(selectUnits);
    const metrics = useMemo(
        () => tile && channel && measureTile({ width, height }, channel, tile, units),
        [width, height, channel, tile, units],
    );

    if (tile && channel && metrics && isOpen) return <Face channel={channel} tile={tile} metrics={metrics} />;

    const label = channel && (tile?.labelOverride ?? channel.label);
    return (
        <Centred aria-label={label ? t('locked-name', { name: label }) : t('tile-empty')}>
            <Icon glyph={label ? Lock : Plus} size={22} />
            <Lettering $size={14} $tone="secondary">{label ?? t('tile-empty')}</Lettering>
        </Centred>
    );
}
