import { StackActions, useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView } from 'react-native-gesture-handler';
import Button from '@/components/Button';
import { useFeatureGuard, useHasFeature } from '@/components/guards';
import { Content } from '@/components/Screen';
import Sheet from '@/components/Sheet';
import DragScrollView from '@/components/SortableList/DragScrollView';
import useBack from '@/hooks/useBack';
import useHoldPageTurns from '@/hooks/useHoldPageTurns';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { selectCurrentPage } from '@/store/entitlement/selectors';
import { setSeries } from '@/store/pages';
import { selectGraphedChannels } from '@/store/pages/selectors';
import type { TemplateName } from '@/store/pages/templates';
import useAddTemplates from '../../useAddTemplates';
import ChannelPicker from '../ChannelPicker';
import PageForm from './PageForm';
import PageList from './PageList';
import Templates from './Templates';

/** Edits the page that is showing, and the list of pages. */
export default function PageEditor(): ReactElement {
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const { raceFollower, instruments } = useRuntime();
    const requireFeature = useFeatureGuard();
    const hasPages = useHasFeature('pages');
    const page = useAppSelector(selectCurrentPage);
    const addTemplates = useAddTemplates();
    const channelIds = useAppSelector((state) => selectGraphedChannels(state, page.id));
    const [step, setStep] = useState<'page' | 'add-page' | 'add-channel'>('page');

    useHoldPageTurns();
    // Editing another page makes it the current one, so the pre-start page is restored on closing.
    useEffect(() => () => {
        if (instruments.race.phase.get() === 'prestart') raceFollower.requestTurn();
    }, [raceFollower, instruments]);

    const handleBack = (): void => setStep('page');
    useBack(step !== 'page', handleBack);

    const handleAddPage = (): void => requireFeature('pages', () => setStep('add-page'));

    const handleTemplates = (templates: readonly TemplateName[]): void => {
        if (!addTemplates(templates)) return;
        if (templates.includes('blank')) handleBack();
        else navigation.dispatch(StackActions.popToTop());
    };

    const handleChannel = (channelId: number): void => {
        dispatch(setSeries({ pageId: page.id, channelIds: [...channelIds, channelId] }));
        handleBack();
    };

    const addButton = (
        <Button variant="plain" icon={hasPages ? Plus : Lock} title={t('add-page')} onPress={handleAddPage} />
    );

    return (
        <Sheet title={t(step)} action={step === 'page' && addButton} onBack={step === 'page' ? undefined : handleBack}>
            {step === 'add-channel' && <ChannelPicker chosenIds={channelIds} onPick={handleChannel} />}
            {step === 'add-page' && <ScrollView><Content><Templates onPick={handleTemplates} /></Content></ScrollView>}
            {step === 'page' && (
                <DragScrollView>
                    <Content>
                        <PageForm key={page.id} page={page} onAddChannel={() => setStep('add-channel')} />
                        <PageList current={page} />
                    </Content>
                </DragScrollView>
            )}
        </Sheet>
    );
}
