import { useNavigation } from '@react-navigation/native';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { LINE_ENDS } from '@/calculations/start/line';
import Button from '@/components/Button';
import { useIfUnlocked } from '@/components/guards';
import { List } from '@/components/ListRow';
import { ScrollScreen } from '@/components/Screen';
import SwitchRow from '@/components/SwitchRow';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { changeStartOptions } from '@/store/start';
import { clearLineEnds } from '@/store/start/actions';
import { selectKeptStart, selectStartOptions } from '@/store/start/selectors';
import { DISTANCE_UNITS } from '@/store/start/types';
import { useStartChange } from '../../Start/useStartActions';
import ChoiceList from '../components/ChoiceList';
import LinkRow from '../components/LinkRow';
import Section from '../components/Section';

export default function StartSettings(): ReactElement {
    const { navigate } = useNavigation();
    const dispatch = useAppDispatch();
    const ifUnlocked = useIfUnlocked();
    const applyChange = useStartChange();
    const options = useAppSelector(selectStartOptions);
    const keptStart = useAppSelector(selectKeptStart);
    const hasKeptLine = LINE_ENDS.some((end) => keptStart?.[end]);

    return (
        <ScrollScreen title={t('start-settings')}>
            <Section title={t('start-signals')}>
                <SwitchRow
                    icon={Volume2}
                    title={t('start-sound')}
                    detail={t('start-sound-detail')}
                    value={options.hasSound}
                    onChange={(hasSound) => dispatch(changeStartOptions({ hasSound }))}
                />
                <SwitchRow
                    icon={Vibrate}
                    title={t('start-vibration')}
                    value={options.hasVibration}
                    onChange={(hasVibration) => dispatch(changeStartOptions({ hasVibration }))}
                />
            </Section>
            <ChoiceList
                title={t('start-distance-unit')}
                choices={DISTANCE_UNITS}
                value={options.distanceUnit}
                describe={(unit) => ({ title: t(unit === 'metres' ? 'unit-m' : 'unit-lengths') })}
                onChange={(distanceUnit) => ifUnlocked(() => dispatch(changeStartOptions({ distanceUnit })))}
            />
            <List>
                <LinkRow
                    icon={Sailboat}
                    title={t('boat')}
                    detail={t('start-boat-detail')}
                    onPress={() => navigate('Boat')}
                />
            </List>
            {hasKeptLine && (
                <Button
                    tone="red"
                    title={t('line-clear')}
                    onPress={() => applyChange(clearLineEnds(LINE_ENDS), t('line-cleared'))}
                />
            )}
        </ScrollScreen>
    );
}
