import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import Button from '@/components/Button';
import Region from '@/components/Region';
import useSize from '@/hooks/useSize';
import { t } from '@/localisation';
import { useAppStore } from '@/store';
import { selectChannel } from '@/store/channels/selectors';
import { getGridCells, type GridShape } from '@/store/pages/grid';
import type { TileOptions } from '@/store/pages/tiles';
import type { AppState } from '@/store/types';
import { placeAsGrid } from '../../Display/arrangeCells';

interface Props {
    page: GridShape;
    tiles: TileOptions[];
    selectedSlot: number;
    onSelect(slot: number): void;
}

const ROW_HEIGHT = 54;

const MapArea = styled.View<{ $rowCount: number }>`
    height: ${({ $rowCount }) => $rowCount * ROW_HEIGHT}px;
    margin: 0 -3px;
`;

const CellButton = styled(Button)`
    flex: 1;
    margin: 3px;
    padding: 0 4px;
    overflow: hidden;
`;

function describeTile(state: AppState, tile?: TileOptions): string {
    if (!tile) return t('tile-empty');
    if (!('channelId' in tile)) return t(`kind-${tile.kind}`);
    return tile.labelOverride ?? selectChannel(state, tile.channelId).label;
}

/** A page in miniature, with a button for each visible cell. */
export default function GridMap({ page, tiles, selectedSlot, onSelect }: Props): ReactElement {
    const store = useAppStore();
    const [size, handleLayout] = useSize();
    const placedCells = size && placeAsGrid(getGridCells(page, tiles), { ...size, left: 0, top: 0 });

    return (
        <MapArea $rowCount={page.rows} role="radiogroup" aria-label={t('position')} onLayout={handleLayout}>
            {placedCells?.map(({ cell: { slot, tile }, box }) => (
                <Region key={slot} box={box}>
                    <CellButton
                        role="radio"
                        aria-checked={slot === selectedSlot}
                        title={describeTile(store.getState(), tile)}
                        tone={tile ? 'accent' : 'secondary'}
                        variant={slot === selectedSlot ? 'filled' : 'normal'}
                        onPress={() => slot === selectedSlot || onSelect(slot)}
                    />
                </Region>
            ))}
        </MapArea>
    );
}
