import { StackActions, useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { getChannel } from '@/channels/catalogue';
import Button from '@/components/Button';
import { useFeatureGuard, useHasFeature, useIfUnlocked } from '@/components/guards';
import { Stack } from '@/components/Layout';
import Segmented from '@/components/Segmented';
import { showToast } from '@/components/Toasts';
import { Caption, Label } from '@/components/Typography';
import useUndo from '@/components/useUndo';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { replaceBoat } from '@/store/boat';
import { noteChannels } from '@/store/channels';
import { setPages } from '@/store/pages';
import { selectPageSnapshots } from '@/store/pages/selectors';
import { MAX_PAGES, type PageDraft } from '@/store/pages/types';
import type { SharedLayout } from '@/store/sharing/codec';
import { selectImportPlan } from '@/store/sharing/selectors';
import { describeShape, getPageName } from '../../pageWords';
import useAddPages from '../../useAddPages';
import BoatImport from './BoatImport';
import Fact from './Fact';

function renderPage(page: PageDraft, index: number): ReactElement {
    return <Fact key={index} label={getPageName(page)} value={describeShape(page)} />;
}

/** What a pasted layout would add or replace, and the button that imports it. */
export default function ImportPreview({ layout }: { layout: SharedLayout }): ReactElement {
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const ifUnlocked = useIfUnlocked();
    const addPages = useAddPages();
    const offerUndo = useUndo();
    const requireFeature = useFeatureGuard();
    const canImport = useHasFeature('layoutImport');
    const ownPages = useAppSelector(selectPageSnapshots);
    const plan = useAppSelector((state) => selectImportPlan(state, layout));
    const [keepsBoth, setKeepsBoth] = useState(false);
    const [replacesBoat, setReplacesBoat] = useState(false);

    const namesakes = plan.replacements.map(({ draft }) => draft);
    const addedPages = keepsBoth ? [...namesakes, ...plan.additions] : plan.additions;
    const isReplacing = namesakes.length > 0 && !keepsBoth;
    const hasAdditions = plan.additions.length + plan.channels.length > 0;
    const hasBoatChanges = Object.keys(plan.boat.changes).length > 0;
    const isOverLimit = ownPages.length + addedPages.length > MAX_PAGES;

    const handleImport = (): void => ifUnlocked(() => requireFeature('layoutImport', () => {
        dispatch(noteChannels(plan.channels));
        dispatch(replaceBoat(replacesBoat ? plan.boat.changes : plan.boat.additions));
        addPages(addedPages);
        if (isReplacing) {
            dispatch(setPages(plan.replacements));
            const replacedPages = plan.replacements.map(({ index }) => ownPages[index]);
            offerUndo(t('import-replaced', { count: namesakes.length }), setPages(replacedPages));
        } else {
            showToast('success', t('import-done'));
        }
        navigation.dispatch(StackActions.popToTop());
    }));

    const limitMessage = (
        <Caption $tone="red" role="alert">{t('pages-full', { max: MAX_PAGES })}</Caption>
    );
    if (plan.additions.length > MAX_PAGES) return limitMessage;
    if (!hasAdditions && !hasBoatChanges && namesakes.length === 0) {
        return <Caption role="alert">{t('import-nothing-new')}</Caption>;
    }

    return (
        <Stack testID="import-preview">
            {hasAdditions && <Label>{t(isReplacing || hasBoatChanges ? 'import-new' : 'import-adds')}</Label>}
            {plan.additions.map(renderPage)}
            {plan.channels.map(({ id, name, sentName, unit }, index) => (
                <Fact
                    key={index}
                    label={getChannel(id).label}
                    value={[name || sentName, unit].filter(Boolean).join(', ')}
                />
            ))}
            {namesakes.length > 0 && (
                <>
                    <Label>{t('import-namesakes', { count: namesakes.length })}</Label>
                    {namesakes.map(renderPage)}
                    <Segmented
                        label={t('import-choice')}
                        choices={[false, true]}
                        value={keepsBoth}
                        describe={(choice) => t(choice ? 'import-keep-both' : 'import-replace-mine')}
                        onChange={setKeepsBoth}
                    />
                </>
            )}
            {hasBoatChanges && <BoatImport plan={plan.boat} replacesOwn={replacesBoat} onChange={setReplacesBoat} />}
            {isOverLimit && limitMessage}
            <Button
                variant="filled"
                icon={canImport ? undefined : Lock}
                title={t(isReplacing || replacesBoat ? 'import-replace' : 'import-add')}
                disabled={isOverLimit}
                onPress={handleImport}
            />
        </Stack>
    );
}
