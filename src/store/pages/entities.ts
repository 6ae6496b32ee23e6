import { createEntityAdapter } from '@reduxjs/toolkit';
import type { GraphSeries, Page, Tile } from './types';

export const pageAdapter = createEntityAdapter<Page>({ sortComparer: (a, b) => a.index - b.index });
export const tileAdapter = createEntityAdapter<Tile>();
export const seriesAdapter = createEntityAdapter<GraphSeries>({ sortComparer: (a, b) => a.order - b.order });

export function tileId(pageId: string, slot: number): string {
    return `${pageId}/${slot}`;
}
