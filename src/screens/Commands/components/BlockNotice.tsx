import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import Notice from '@/components/Notice';
import { t } from '@/localisation';
import type { CommandBlock } from '@/store/entitlement/selectors';
import TargetOffer from './TargetOffer';

/** Why the buttons do nothing. Data lock offers no way out here, where spray could take it. */
export default function BlockNotice({ block }: { block: CommandBlock }): ReactElement {
    const navigation = useNavigation();
    if (block === 'noTarget') return <TargetOffer />;

    const openUpgrade = (): void => navigation.navigate('Upgrade', { feature: 'commands' });
    const actions = {
        free: [{ title: t('upgrade'), onPress: openUpgrade }],
        nmea: [{ title: t('connection'), onPress: () => navigation.navigate('Connection') }],
        dataLock: [],
    };
    return <Notice icon={block === 'nmea' ? Info : Lock} message={t(`blocked-${block}`)} actions={actions[block]} />;
}
