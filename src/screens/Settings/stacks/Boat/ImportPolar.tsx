import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { type ReactElement, useMemo } from 'react';
import Polar from '@/calculations/polar';
import Button, { RowButton } from '@/components/Button';
import { useIfUnlocked } from '@/components/guards';
import Notice from '@/components/Notice';
import { ScrollScreen } from '@/components/Screen';
import { Caption, Prose } from '@/components/Typography';
import useUndo from '@/components/useUndo';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { setImportedPolar } from '@/store/boat';
import { selectImportedPolar, selectTypedTargets } from '@/store/boat/selectors';
import type { ImportedPolar } from '@/store/boat/types';
import Footer from '../../components/Footer';
import PasteInput from '../../components/PasteInput';
import PolarChart from './components/PolarChart';
import PolarSummary from './components/PolarSummary';
import usePolarDraft from './usePolarDraft';

function Preview({ name, curves }: ImportedPolar): ReactElement {
    const typedTargets = useAppSelector(selectTypedTargets);
    const polar = useMemo(() => new Polar(curves, typedTargets), [curves, typedTargets]);
    return (
        <>
            <PolarSummary name={name} polar={polar} chart={<PolarChart polar={polar} />} />
            {typedTargets.length > 0 && <Caption>{t('polar-keeps-targets')}</Caption>}
        </>
    );
}

export default function ImportPolar(): ReactElement {
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const ifUnlocked = useIfUnlocked();
    const offerUndo = useUndo();
    const storedPolar = useAppSelector(selectImportedPolar);
    const { draft, pastedText, pasteText, pickFile } = usePolarDraft();
    const isFilePreview = draft.state === 'valid' && pastedText === '';

    const handleSave = (polar: ImportedPolar): void => ifUnlocked(() => {
        dispatch(setImportedPolar(polar));
        offerUndo(t('polar-saved'), setImportedPolar(storedPolar));
        navigation.goBack();
    });

    const footer = draft.state === 'valid' && (
        <Footer>
            <RowButton
                variant="filled"
                title={t(storedPolar ? 'polar-replace' : 'polar-use')}
                onPress={() => handleSave(draft.polar)}
            />
        </Footer>
    );

    return (
        <ScrollScreen title={t('polar-import')} keyboardShouldPersistTaps="handled" footer={footer}>
            <Button icon={FolderOpen} title={t('polar-choose-file')} onPress={pickFile} />
            {!isFilePreview && (
                <PasteInput label={t('polar-paste')} value={pastedText} onChangeText={pasteText} />
            )}
            {draft.state === 'empty' && <Prose>{t('polar-forms')}</Prose>}
            {draft.state === 'reading' && <Prose role="alert">{t('polar-reading')}</Prose>}
            {draft.state === 'invalid' && <Notice icon={CircleAlert} tone="red" message={draft.message} />}
            {draft.state === 'valid' && <Preview {...draft.polar} />}
        </ScrollScreen>
    );
}
