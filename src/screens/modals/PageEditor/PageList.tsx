import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import Button from '@/components/Button';
import { Stack } from '@/components/Layout';
import ListRow from '@/components/ListRow';
import { usePrompt } from '@/components/Prompt';
import SortableList from '@/components/SortableList';
import { Caption } from '@/components/Typography';
import useUndo from '@/components/useUndo';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector, useAppStore } from '@/store';
import { selectHiddenPageCount, selectVisiblePages } from '@/store/entitlement/selectors';
import { deletePage, movePage, setPages, showPage } from '@/store/pages';
import { selectPageSnapshots } from '@/store/pages/selectors';
import type { Page } from '@/store/pages/types';
import { describePage, getPageName } from '../../pageWords';

const PageRow = styled(ListRow)`
    flex: 1;
    padding: 0 12px;
`;

export default function PageList({ current }: { current: Page }): ReactElement {
    const dispatch = useAppDispatch();
    const store = useAppStore();
    const offerUndo = useUndo();
    const prompt = usePrompt();
    const pages = useAppSelector(selectVisiblePages);
    const hidden = useAppSelector(selectHiddenPageCount);

    const handleDelete = (): void => prompt({
        title: t('delete-page-title', { name: getPageName(current) }),
        message: t('delete-page-message'),
        action: t('delete'),
        isDestructive: true,
        onConfirm() {
            const snapshots = selectPageSnapshots(store.getState()).filter(({ id }) => id === current.id);
            dispatch(deletePage(current.id));
            offerUndo(t('undo-deleted', { name: getPageName(current) }), setPages(snapshots));
        },
    });

    const items = pages.map((page) => ({
        key: page.id,
        name: getPageName(page),
        content: (
            <PageRow
                role="radio"
                aria-checked={page === current}
                title={getPageName(page)}
                titleLines={1}
                isChosen={page === current}
                onPress={() => dispatch(showPage(page.id))}
            >
                <Caption>{describePage(page)}</Caption>
            </PageRow>
        ),
    }));

    return (
        <Stack>
            <Caption>{t('pages')}</Caption>
            <SortableList items={items} onMove={(from, to) => dispatch(movePage({ from, to }))} />
            <Button tone="red" icon={Trash} title={t('delete-page')} disabled={pages.length === 1} onPress={handleDelete} />
            {pages.length === 1 && <Caption>{hidden > 0 ? t('pages-hidden', { count: hidden }) : t('delete-last-page')}</Caption>}
        </Stack>
    );
}
