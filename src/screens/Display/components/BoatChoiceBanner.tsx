import Sailboat from 'lucide-react-native/icons/sailboat';
import type { ReactElement } from 'react';
import { useIfUnlocked } from '@/components/guards';
import useObservable from '@/hooks/useObservable';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { chooseBoat } from '@/store/settings';
import { selectInstrumentSettings } from '@/store/settings/selectors';
import Banner from './Banner';

/** Offers a second Expedition sender: until the user has chosen one, and when that one is lost. */
export default function BoatChoiceBanner(): ReactElement | null {
    const dispatch = useAppDispatch();
    const ifUnlocked = useIfUnlocked('display');
    const { link } = useRuntime().instruments;
    const choice = useObservable(link.boatChoice);
    const isLost = useObservable(link.status).health === 'lost';
    const { preferredAddress } = useAppSelector(selectInstrumentSettings);
    if (!choice || (choice.selectedAddress === preferredAddress && !isLost)) return null;

    const stayAction = {
        title: t('boat-stay'),
        onPress: () => ifUnlocked(() => dispatch(chooseBoat(choice.selectedAddress))),
    };
    const switchAction = {
        title: t('boat-switch', { address: choice.otherAddress }),
        onPress: () => ifUnlocked(() => dispatch(chooseBoat(choice.otherAddress))),
    };

    return (
        <Banner
            icon={Sailboat}
            message={t(isLost ? 'banner-own-boat-silent' : 'banner-two-boats', { ...choice })}
            actions={isLost ? [switchAction] : [stayAction, switchAction]}
        />
    );
}
