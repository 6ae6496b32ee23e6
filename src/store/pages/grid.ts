import { MAX_COLUMNS, MAX_ROWS } from './options';
import type { TileOptions } from './tiles';

export interface GridShape {
    cols: number;
    rows: number;
}

interface GridPosition {
    row: number;
    col: number;
}

/** A visible part of a grid: a tile with its spans, or an empty slot. */
export interface GridCell extends GridPosition {
    slot: number;
    rowSpan: number;
    colSpan: number;
    tile: TileOptions | undefined;
}

/** The slots that a narrow grid has no rows for lie in the columns to its right. */
export function getSlotPosition(slot: number, cols: number): GridPosition {
    const overflowIndex = slot - cols * MAX_ROWS;
    if (overflowIndex < 0) return { row: Math.floor(slot / cols), col: slot % cols };

    const spareCols = MAX_COLUMNS - cols;
    return { row: Math.floor(overflowIndex / spareCols), col: cols + overflowIndex % spareCols };
}

/** The inverse of `getSlotPosition`. */
export function getSlot({ row, col }: GridPosition, cols: number): number {
    if (col < cols) return row * cols + col;
    return cols * MAX_ROWS + row * (MAX_COLUMNS - cols) + col - cols;
}

/** The visible cells in reading order. A span covers later slots, and stops at earlier spans. */
export function getGridCells({ cols, rows }: GridShape, tiles: readonly TileOptions[]): GridCell[] {
    const cells: GridCell[] = [];
    const isCovered = (row: number, col: number): boolean => cells.some((cell) => (
        row < cell.row + cell.rowSpan && col >= cell.col && col < cell.col + cell.colSpan
    ));

    for (let slot = 0; slot < cols * rows; slot++) {
        const { row, col } = getSlotPosition(slot, cols);
        if (isCovered(row, col)) continue;

        const tile = tiles.find((candidate) => candidate.slot === slot);
        const rowSpan = Math.min(tile?.rowSpan ?? 1, rows - row);
        const maxColSpan = Math.min(tile?.colSpan ?? 1, cols - col);
        let colSpan = 1;
        while (colSpan < maxColSpan && !isCovered(row, col + colSpan)) colSpan++;
        cells.push({ slot, row, col, rowSpan, colSpan, tile });
    }
    return cells;
}
