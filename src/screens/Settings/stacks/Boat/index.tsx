import { useNavigation } from '@react-navigation/native';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactElement } from 'react';
import { type BoatSettings, SPEED_SOURCES } from '@/calculations/boat';
import Field from '@/components/Field';
import { createDecimalRule } from '@/components/Field/rules';
import { useIfUnlocked } from '@/components/guards';
import { List } from '@/components/ListRow';
import { ScrollScreen } from '@/components/Screen';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { changeBoatSettings } from '@/store/boat';
import { selectBoatSettings } from '@/store/boat/selectors';
import { BOW_OFFSET_LIMITS, LEEWAY_COEFFICIENT_LIMITS, LENGTH_LIMITS } from '@/store/boat/types';
import ChoiceList from '../../components/ChoiceList';
import LinkRow from '../../components/LinkRow';
import LockNotice from '../../components/LockNotice';
import LengthField from './components/LengthField';
import { getPolarName } from './describePolar';

export default function Boat(): ReactElement {
    const { navigate } = useNavigation();
    const dispatch = useAppDispatch();
    const ifUnlocked = useIfUnlocked();
    const settings = useAppSelector(selectBoatSettings);
    const polarName = useAppSelector((state) => getPolarName(state.boat));
    const isLocked = useAppSelector((state) => state.settings.dataLock);

    const handleChange = (changes: Partial<BoatSettings>): void => {
        ifUnlocked(() => dispatch(changeBoatSettings(changes)));
    };

    return (
        <ScrollScreen title={t('boat')}>
            <LockNotice />
            <List>
                <LinkRow icon={Radar} title={t('polar')} detail={polarName} onPress={() => navigate('Polar')} />
            </List>
            <LengthField
                name="boat-length"
                metres={settings.lengthMetres}
                limits={LENGTH_LIMITS}
                readOnly={isLocked}
                onCommit={(lengthMetres) => handleChange({ lengthMetres })}
            />
            <LengthField
                name="bow-offset"
                metres={settings.bowOffsetMetres}
                limits={BOW_OFFSET_LIMITS}
                readOnly={isLocked}
                onCommit={(bowOffsetMetres) => handleChange({ bowOffsetMetres })}
            />
            <Field
                label={t('leeway-coefficient')}
                hint={t('leeway-coefficient-hint')}
                value={settings.leewayCoefficient}
                rule={createDecimalRule(LEEWAY_COEFFICIENT_LIMITS)}
                readOnly={isLocked}
                onCommit={(leewayCoefficient) => handleChange({ leewayCoefficient })}
            />
            <ChoiceList
                title={t('speed-source')}
                choices={SPEED_SOURCES}
                value={settings.speedSource}
                describe={(source) => ({
                    title: t(`speed-source-${source}`),
                    detail: t(`speed-source-${source}-detail`),
                })}
                onChange={(speedSource) => handleChange({ speedSource })}
            />
        </ScrollScreen>
    );
}
