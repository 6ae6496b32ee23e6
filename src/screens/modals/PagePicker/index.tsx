import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import Button from '@/components/Button';
import { useIfUnlocked } from '@/components/guards';
import { Fill } from '@/components/Layout';
import ListRow from '@/components/ListRow';
import Sheet from '@/components/Sheet';
import useIsLandscape from '@/hooks/useIsLandscape';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { selectCurrentPage, selectVisibleSnapshots } from '@/store/entitlement/selectors';
import { showPage } from '@/store/pages';
import type { PageSnapshot } from '@/store/pages/types';
import { describePage, getPageName } from '../../pageWords';
import type { Routes } from '../../types';
import PageThumbnail from '../PageThumbnail';
import LightingFields from './LightingFields';

type Props = NativeStackScreenProps<Routes, 'PagePicker'>;

const Body = styled(Fill)<{ $isLandscape: boolean }>`
    flex-direction: ${({ $isLandscape }) => ($isLandscape ? 'row' : 'column')};
    padding: 0 16px;
    gap: 16px;
`;

/** Opens from the page title: the palette, the dimmer and every page, each one tap away. */
export default function PagePicker({ navigation }: Props): ReactElement {
    const dispatch = useAppDispatch();
    const ifUnlocked = useIfUnlocked();
    const isLandscape = useIsLandscape();
    const pages = useAppSelector(selectVisibleSnapshots);
    const currentId = useAppSelector((state) => selectCurrentPage(state).id);

    const handleEdit = (): void => ifUnlocked(() => navigation.replace('PageEditor'));
    const handlePick = (pageId: string): void => {
        dispatch(showPage(pageId));
        navigation.goBack();
    };

    const renderPage = ({ item: { id, draft } }: { item: PageSnapshot }): ReactElement => (
        <ListRow
            role="radio"
            aria-checked={id === currentId}
            image={<PageThumbnail page={draft} />}
            title={getPageName(draft)}
            detail={describePage(draft)}
            isChosen={id === currentId}
            onPress={() => handlePick(id)}
        />
    );

    return (
        <Sheet
            title={t('display')}
            maxWidth={isLandscape ? 860 : undefined}
            action={<Button variant="plain" title={t('edit-pages')} onPress={handleEdit} />}
        >
            <Body $isLandscape={isLandscape}>
                {isLandscape ? <Fill><LightingFields /></Fill> : <LightingFields />}
                <Fill>
                    <FlashList data={pages} keyExtractor={({ id }) => id} renderItem={renderPage} />
                </Fill>
            </Body>
        </Sheet>
    );
}
