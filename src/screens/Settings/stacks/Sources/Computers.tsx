import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useIfUnlocked } from '@/components/guards';
import useObservable from '@/hooks/useObservable';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import { useAppDispatch } from '@/store';
import { chooseBoat } from '@/store/settings';
import ChoiceList from '../../components/ChoiceList';

const Inset = styled.View`
    padding: 8px 12px;
`;

/** The choice between two Expedition senders. */
export default function Computers(): ReactElement | null {
    const dispatch = useAppDispatch();
    const ifUnlocked = useIfUnlocked();
    const choice = useObservable(useRuntime().instruments.link.boatChoice);

    return choice && (
        <Inset>
            <ChoiceList
                title={t('sources-computers')}
                choices={[choice.selectedAddress, choice.otherAddress].sort()}
                value={choice.selectedAddress}
                describe={(address) => ({ title: address })}
                onChange={(address) => ifUnlocked(() => dispatch(chooseBoat(address)))}
            />
        </Inset>
    );
}
