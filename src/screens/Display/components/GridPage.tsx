import { memo, type ReactElement } from 'react';
import type { PageProps } from '../types';
import Cells from './Cells';
import Tile from './Tile';

export default memo(function GridPage({ page: { id, cols, rows }, onEdit, ...size }: PageProps): ReactElement {
    return (
        <Cells cols={cols} rows={rows} {...size} name="tile" onPress={(slot) => onEdit({ pageId: id, slot })}>
            {(slot, cell) => <Tile pageId={id} slot={slot} {...cell} />}
        </Cells>
    );
});
