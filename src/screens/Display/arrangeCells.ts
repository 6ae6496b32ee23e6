import type { Box } from '@/hooks/useSize';
import type { GridCell, GridShape } from '@/store/pages/grid';
import type { TileKind } from '@/store/pages/tiles';

export interface PlacedCell {
    cell: GridCell;
    box: Box;
}

/** The ratio of width to height at which each kind's content fills its tile. */
const ASPECT_RATIOS: Record<TileKind, number> = {
    number: 1.7, target: 1.35, dial: 1, graph: 2.2, shift: 2.2,
};

/** New rows separate neighbours, so they must enlarge the figures by this factor. */
const MIN_GAIN = 1.12;

function sumBy<Item>(items: Item[], getValue: (item: Item) => number): number {
    return items.reduce((total, item) => total + getValue(item), 0);
}

function getArea({ colSpan, rowSpan }: GridCell): number {
    return colSpan * rowSpan;
}

/** The geometric mean of the content heights, weighted by the cells' areas. */
function getMeanContentSize(placedCells: PlacedCell[]): number {
    const logSum = sumBy(placedCells, ({ cell, box }) => {
        const aspectRatio = ASPECT_RATIOS[cell.tile?.kind ?? 'number'];
        return getArea(cell) * Math.log(Math.min(box.width / aspectRatio, box.height));
    });
    return Math.exp(logSum / sumBy(placedCells, ({ cell }) => getArea(cell)));
}

function findLargest(arrangements: PlacedCell[][]): PlacedCell[] {
    return arrangements.reduce((best, next) => (
        getMeanContentSize(next) > getMeanContentSize(best) ? next : best
    ));
}

/** Stretches cells that make up whole rows of a grid over `area`. */
export function placeAsGrid(cells: GridCell[], area: Box): PlacedCell[] {
    const firstRow = cells[0].row;
    const colCount = Math.max(...cells.map(({ col, colSpan }) => col + colSpan));
    const rowCount = Math.max(...cells.map(({ row, rowSpan }) => row + rowSpan)) - firstRow;
    const [colWidth, rowHeight] = [area.width / colCount, area.height / rowCount];
    return cells.map((cell) => ({
        cell,
        box: {
            left: area.left + cell.col * colWidth,
            top: area.top + (cell.row - firstRow) * rowHeight,
            width: cell.colSpan * colWidth,
            height: cell.rowSpan * rowHeight,
        },
    }));
}

function placeAsRow(cells: GridCell[], area: Box): PlacedCell[] {
    const unitWidth = area.width / sumBy(cells, getArea);
    return cells.map((cell, index) => {
        const left = area.left + sumBy(cells.slice(0, index), getArea) * unitWidth;
        return { cell, box: { ...area, left, width: getArea(cell) * unitWidth } };
    });
}

/** Every way to cut the grid between two rows and set the parts side by side. */
function placeAsHalves(cells: GridCell[], area: Box): PlacedCell[][] {
    const width = area.width / 2;
    return cells.flatMap(({ row }, index) => {
        const upperCells = cells.slice(0, index);
        if (index === 0 || upperCells.some((cell) => cell.row + cell.rowSpan > row)) return [];
        return [[
            ...placeAsGrid(upperCells, { ...area, width }),
            ...placeAsGrid(cells.slice(index), { ...area, left: area.left + width, width }),
        ]];
    });
}

/** The best way to break the cells into rows, where each keeps its share of the area. */
function placeAsRows(cells: GridCell[], area: Box): PlacedCell[] {
    const unitHeight = area.height / sumBy(cells, getArea);
    // `bestPrefixes[count]` is the best arrangement of the first `count` cells.
    const bestPrefixes: PlacedCell[][] = [[]];
    for (let end = 1; end <= cells.length; end++) {
        bestPrefixes.push(findLargest(bestPrefixes.map((prefix, start) => {
            const rowCells = cells.slice(start, end);
            const top = area.top + sumBy(cells.slice(0, start), getArea) * unitHeight;
            const height = sumBy(rowCells, getArea) * unitHeight;
            return [...prefix, ...placeAsRow(rowCells, { ...area, top, height })];
        })));
    }
    return bestPrefixes[cells.length];
}

export function isLandscapeShape({ cols, rows }: GridShape): boolean {
    return cols > rows;
}

/** Arranges cells, in their order, for the largest figures. */
export function rearrangeCells(cells: GridCell[], area: Box): PlacedCell[] {
    const grid = findLargest([placeAsGrid(cells, area), ...placeAsHalves(cells, area)]);
    const rows = placeAsRows(cells, area);
    return getMeanContentSize(rows) > MIN_GAIN * getMeanContentSize(grid) ? rows : grid;
}
