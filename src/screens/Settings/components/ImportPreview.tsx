import { StackActions, useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { getChannel } from '@/channels/catalogue';
import Button from '@/components/Button';
import { useFeatureGuard, useHasFeature, useIfUnlocked } from '@/components/guards';
import { Stack } from '@/components/Layout';
import { showToast } from '@/components/Toasts';
import { Caption, Label } from '@/components/Typography';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { noteChannels } from '@/store/channels';
import { addPages } from '@/store/pages';
import { selectPageCount } from '@/store/pages/selectors';
import { MAX_PAGES } from '@/store/pages/types';
import type { SharedLayout } from '@/store/sharing/codec';
import { selectImportPlan } from '@/store/sharing/selectors';
import { describeShape, pageName } from '../../pageWords';
import Fact from './Fact';

/** What a pasted layout would add, and the button that adds it. */
export default function ImportPreview({ layout }: { layout: SharedLayout }): ReactElement {
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const ifUnlocked = useIfUnlocked();
    const requireFeature = useFeatureGuard();
    const canImport = useHasFeature('layoutImport');
    const pageCount = useAppSelector(selectPageCount);
    const { pages, channels } = useAppSelector((state) => selectImportPlan(state, layout));

    const handleAdd = (): void => ifUnlocked(() => requireFeature('layoutImport', () => {
        dispatch(noteChannels(channels));
        dispatch(addPages(pages));
        showToast('success', t('import-done'));
        navigation.dispatch(StackActions.popToTop());
    }));

    if (pages.length + channels.length === 0) return <Caption role="alert">{t('import-nothing-new')}</Caption>;
    if (pageCount + pages.length > MAX_PAGES) return <Caption $tone="red" role="alert">{t('pages-full', { max: MAX_PAGES })}</Caption>;

    return (
        <Stack testID="import-preview">
            <Label>{t('import-adds')}</Label>
            {pages.map((page, index) => <Fact key={index} label={pageName(page)} value={describeShape(page)} />)}
            {channels.map(({ id, name, unit }, index) => (
                <Fact key={index} label={getChannel(id).label} value={[name, unit].filter(Boolean).join(', ')} />
            ))}
            <Button variant="filled" icon={canImport ? undefined : Lock} title={t('import-add')} onPress={handleAdd} />
        </Stack>
    );
}
