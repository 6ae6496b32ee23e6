import { useNavigation } from '@react-navigation/native';
import Radar from 'lucide-react-native/icons/radar';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import Button, { RowButton } from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import { useIfUnlocked } from '@/components/guards';
import Screen, { Content } from '@/components/Screen';
import useUndo from '@/components/useUndo';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { setImportedPolar } from '@/store/boat';
import { selectImportedPolar, selectPolar } from '@/store/boat/selectors';
import Footer from '../../components/Footer';
import LivePolarChart from './components/LivePolarChart';
import PolarChart from './components/PolarChart';
import PolarSummary from './components/PolarSummary';
import { getPolarName } from './describePolar';

/** During Demo, the live figures belong to Demo's polar, which is shown if the user has none. */
function PolarContent(): ReactElement {
    const { instruments } = useRuntime();
    const isDemo = useAppSelector((state) => state.settings.demo);
    const ownName = useAppSelector((state) => getPolarName(state.boat));
    const ownPolar = useAppSelector(selectPolar);
    const hasOwnPolar = ownPolar.curves.length > 0 || ownPolar.hasTargets();
    if (!hasOwnPolar && !isDemo) return <EmptyState icon={Radar} message={t('polar-empty')} />;

    const polar = hasOwnPolar ? ownPolar : instruments.getBoat().polar;
    const chart = isDemo && hasOwnPolar ? <PolarChart polar={polar} /> : <LivePolarChart polar={polar} />;
    return (
        <ScrollView>
            <Content>
                <PolarSummary name={hasOwnPolar ? ownName : t('polar-demo')} polar={polar} chart={chart} />
            </Content>
        </ScrollView>
    );
}

export default function Polar(): ReactElement {
    const { navigate } = useNavigation();
    const dispatch = useAppDispatch();
    const ifUnlocked = useIfUnlocked();
    const offerUndo = useUndo();
    const importedPolar = useAppSelector(selectImportedPolar);
    const hasTargets = useAppSelector(selectPolar).hasTargets();

    const handleRemove = (): void => ifUnlocked(() => {
        dispatch(setImportedPolar(null));
        offerUndo(t('polar-removed'), setImportedPolar(importedPolar));
    });

    const removeButton = <Button variant="plain" icon={Trash2} aria-label={t('polar-remove')} onPress={handleRemove} />;
    return (
        <Screen title={t('polar')} action={importedPolar && removeButton}>
            <PolarContent />
            <Footer>
                <RowButton
                    variant="filled"
                    title={t('import')}
                    onPress={() => ifUnlocked(() => navigate('ImportPolar'))}
                />
                <RowButton
                    title={t(hasTargets ? 'targets-edit' : 'targets-type')}
                    onPress={() => ifUnlocked(() => navigate('Targets'))}
                />
            </Footer>
        </Screen>
    );
}
