import { t } from '@/localisation';
import type { PageOptions } from '@/store/pages/types';

/** The first page has no name of its own until it is given one. */
export function getPageName({ name }: PageOptions): string {
    return name || t('first-page');
}

export function describeShape({ type, cols, rows }: PageOptions): string {
    return type === 'grid' ? `${cols}×${rows}` : t(`type-${type}`);
}

export function describePage(page: PageOptions): string {
    const shape = describeShape(page);
    return page.phase ? `${t(`phase-${page.phase}`)} · ${shape}` : shape;
}
