import type { Size } from '@/hooks/useSize';
import type { Page } from '@/store/pages/types';
import type { Routes } from '../types';

export interface PageProps extends Size {
    page: Page;
    /** Opens the editor for a tile, or without one for the page. */
    onEdit(tile?: Routes['TileEditor']): void;
}
