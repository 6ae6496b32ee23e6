import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '@/store';
import { selectCommandBlock } from '@/store/entitlement/selectors';
import { changeSettings } from '@/store/settings';
import { selectSettings } from '@/store/settings/selectors';
import TargetOffer from '../../Commands/components/TargetOffer';
import Banner from './Banner';

/** Offers a command target when Expedition's data first arrives, ahead of the first command. */
export default function TargetBanner(): ReactElement | null {
    const dispatch = useAppDispatch();
    const block = useAppSelector((state) => selectCommandBlock(state, false));
    const { pageLock, isTargetOfferDeclined } = useAppSelector(selectSettings);
    if (block !== 'noTarget' || pageLock || isTargetOfferDeclined) return null;

    return (
        <TargetOffer
            container={Banner}
            onDecline={() => dispatch(changeSettings({ isTargetOfferDeclined: true }))}
        />
    );
}
