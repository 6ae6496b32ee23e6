import type { Size } from '@/hooks/useSize';
import type { TileKind, TileOf } from '@/store/pages/tiles';

export interface TileProps<Kind extends TileKind> {
    tile: TileOf<Kind>;
    /** Keeps its identity until the page is laid out again. */
    size: Size;
}
