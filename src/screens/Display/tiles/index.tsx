import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import Icon from '@/components/Icon';
import { Centred } from '@/components/Layout';
import { Lettering } from '@/components/Lettering';
import type { Size } from '@/hooks/useSize';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import { selectChannel } from '@/store/channels/selectors';
import { selectIsChannelOpen } from '@/store/entitlement/selectors';
import type { TileOptions } from '@/store/pages/tiles';
import type { AppState } from '@/store/types';
import DialTile from './Dial';
import GraphTile from './Graph';
import NumberTile from './Number';
import ShiftTile from './Shift';
import TargetTile from './Target';

interface Props {
    tile: TileOptions | undefined;
    size: Size;
}

interface PlaceholderProps {
    /** Null for an empty slot. */
    lockedLabel: string | null;
    height: number;
}

const MIN_ICON_TILE_HEIGHT = 44;

function selectLockedLabel(state: AppState, tile?: TileOptions): string | null {
    if (!tile || !('channelId' in tile) || selectIsChannelOpen(state, tile.channelId)) return null;
    return tile.labelOverride ?? selectChannel(state, tile.channelId).label;
}

function Placeholder({ lockedLabel: name, height }: PlaceholderProps): ReactElement {
    return (
        <Centred aria-label={name ? t('locked-name', { name }) : t('tile-empty')}>
            {height >= MIN_ICON_TILE_HEIGHT && <Icon glyph={name ? Lock : Plus} size={20} />}
            <Lettering $size={14} $tone="secondary">{name ?? t('tile-empty')}</Lettering>
        </Centred>
    );
}

/** One cell of a grid: live, locked or empty. */
export default function Tile({ tile, size }: Props): ReactElement {
    const lockedLabel = useAppSelector((state) => selectLockedLabel(state, tile));
    if (!tile || lockedLabel !== null) {
        return <Placeholder lockedLabel={lockedLabel} height={size.height} />;
    }

    switch (tile.kind) {
        case 'number':
            return <NumberTile tile={tile} size={size} />;
        case 'target':
            return <TargetTile tile={tile} size={size} />;
        case 'dial':
            return <DialTile tile={tile} size={size} />;
        case 'graph':
            return <GraphTile tile={tile} size={size} />;
        case 'shift':
            return <ShiftTile tile={tile} size={size} />;
    }
}
