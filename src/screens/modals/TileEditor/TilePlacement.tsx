import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Stack } from '@/components/Layout';
import { Content } from '@/components/Screen';
import Segmented from '@/components/Segmented';
import { Caption } from '@/components/Typography';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { changeTile } from '@/store/pages';
import { getGridCells } from '@/store/pages/grid';
import { COLUMN_CHOICES, MAX_COLUMNS, MAX_ROWS, ROW_CHOICES } from '@/store/pages/options';
import { selectPageTiles } from '@/store/pages/selectors';
import { getChannelId, type TileChanges } from '@/store/pages/tiles';
import type { Tile } from '@/store/pages/types';
import GridMap from './GridMap';

interface Props {
    tile: Tile;
    onMove(slot: number): void;
}

/** A tile's spans, and its position on a map of the page. */
export default function TilePlacement({ tile, onMove }: Props): ReactElement {
    const dispatch = useAppDispatch();
    const page = useAppSelector((state) => state.pages.pages.entities[tile.pageId]);
    const tiles = useAppSelector((state) => selectPageTiles(state, tile.pageId));

    const fullSizeTile = { ...tile, colSpan: MAX_COLUMNS, rowSpan: MAX_ROWS };
    const { colSpan: maxColSpan, rowSpan: maxRowSpan } = getGridCells(page, [fullSizeTile, ...tiles])
        .find(({ slot }) => slot === tile.slot) ?? tile;

    const handleChange = (changes: TileChanges): void => {
        dispatch(changeTile({ id: tile.id, channelId: getChannelId(tile), changes }));
    };

    return (
        <ScrollView>
            <Content>
                <Segmented<number>
                    label={t('tile-colSpan')}
                    choices={COLUMN_CHOICES.slice(0, maxColSpan)}
                    value={Math.min(tile.colSpan, maxColSpan)}
                    onChange={(colSpan) => handleChange({ colSpan })}
                />
                <Segmented<number>
                    label={t('tile-rowSpan')}
                    choices={ROW_CHOICES.slice(0, maxRowSpan)}
                    value={Math.min(tile.rowSpan, maxRowSpan)}
                    onChange={(rowSpan) => handleChange({ rowSpan })}
                />
                <Stack $gap={6}>
                    <Caption>{t('tile-move-hint')}</Caption>
                    <GridMap page={page} tiles={tiles} selectedSlot={tile.slot} onSelect={onMove} />
                    <Caption>{t('tile-covered-hint')}</Caption>
                </Stack>
            </Content>
        </ScrollView>
    );
}
