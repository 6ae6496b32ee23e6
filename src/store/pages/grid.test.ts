import fc from 'fast-check';
import { BSP, DEPTH, TWD, TWS } from '@/channels/ids';
import { layoutOf } from '../../../dev/scenes';
import pages, { assignChannel, changePage, changeTile, moveTile } from '.';
import { getGridCells } from './grid';
import { draftFromTemplate } from './templates';
import { changeKind, newTile } from './tiles';

function editPage(draft, createActions) {
    const layout = layoutOf({ name: 'Page', ...draft });
    const [pageId] = layout.pages.ids;
    const edited = createActions(pageId).reduce(pages.reducer, layout);
    return getGridCells(edited.pages.entities[pageId], Object.values(edited.tiles.entities));
}

test('the cells cover the grid exactly once, whatever the spans', () => {
    const between = (min, max) => fc.integer({ min, max });
    const tiles = fc.array(fc.record({ slot: between(0, 14), colSpan: between(1, 3), rowSpan: between(1, 5) }));
    fc.assert(fc.property(between(1, 3), between(1, 5), tiles, (cols, rows, placedTiles) => {
        const coveredSlots = getGridCells({ cols, rows }, placedTiles).flatMap(({ slot, colSpan, rowSpan }) => (
            Array.from({ length: colSpan * rowSpan }, (_, index) => slot + Math.floor(index / colSpan) * cols + index % colSpan)
        ));
        expect(coveredSlots.sort((a, b) => a - b)).toEqual([...Array(cols * rows).keys()]);
    }), { seed: 15, numRuns: 300 });
});

test('a tile that a span covers returns when the span shrinks', () => {
    const cells = editPage({ tiles: [newTile(0, BSP), newTile(1, DEPTH)] }, (pageId) => (
        [2, 1].map((colSpan) => changeTile({ id: `${pageId}/0`, channelId: BSP, changes: { colSpan } }))
    ));
    expect(cells[1].tile.channelId).toBe(DEPTH);
});

test('swapped tiles keep their options, and trade positions and sizes', () => {
    const tiles = [newTile(0, BSP, { colSpan: 2, labelOverride: 'Speed' }), newTile(3, TWS, { dampingSec: 5 })];
    expect(editPage({ tiles }, (pageId) => [moveTile({ id: `${pageId}/0`, slot: 3 })])).toMatchObject([
        { slot: 0, colSpan: 2, tile: { channelId: TWS, dampingSec: 5 } },
        { slot: 2, tile: undefined },
        { slot: 3, colSpan: 1, tile: { channelId: BSP, labelOverride: 'Speed' } },
    ]);
});

test.each([[[3]], [[1, 2]], [[3, 1, 2]]])('a page with spans keeps its arrangement through %j columns', (columnCounts) => {
    const getArrangement = (counts) => (
        editPage(draftFromTemplate('tactician', ''), (id) => counts.map((cols) => changePage({ id, changes: { cols } })))
            .flatMap(({ row, col, tile }) => (tile ? { row, col, kind: tile.kind } : []))
    );
    expect(getArrangement(columnCounts)).toEqual(getArrangement([]));
});

test('a graph tile keeps its size and window with a new channel', () => {
    const tiles = [newTile(0, TWD, { kind: 'graph', colSpan: 2, windowMin: 30 })];
    const [{ tile }] = editPage({ tiles }, (pageId) => [assignChannel({ pageId, slot: 0, channelId: TWS })]);
    expect(tile).toMatchObject({ kind: 'graph', channelId: TWS, colSpan: 2, windowMin: 30 });
});

test.each([[BSP, 'Mine'], [DEPTH, null]])('a target bar made from channel %d has the label %j', (channelId, labelOverride) => {
    const tile = changeKind(newTile(0, channelId, { labelOverride: 'Mine' }), 'target');
    expect(tile).toMatchObject({ kind: 'target', channelId: BSP, labelOverride });
});
