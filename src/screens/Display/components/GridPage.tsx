import { memo, type ReactElement } from 'react';
import { useAppSelector } from '@/store';
import { selectTileOwnerId } from '@/store/entitlement/selectors';
import type { PageProps } from '../types';
import Cells from './Cells';
import Tile from './Tile';

export default memo(function GridPage({ page: { id, cols, rows }, onEdit, ...size }: PageProps): ReactElement {
    const pageId = useAppSelector((state) => selectTileOwnerId(state, id));
    return (
        <Cells cols={cols} rows={rows} {...size} name="tile" onPress={(slot) => onEdit({ pageId, slot })}>
            {(slot, cell) => <Tile pageId={pageId} slot={slot} {...cell} />}
        </Cells>
    );
});
