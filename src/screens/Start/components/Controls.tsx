import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { color } from '@/components/Colors';
import { useIfUnlocked } from '@/components/guards';
import { Row } from '@/components/Layout';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import CommandButton from '../../Commands/components/CommandButton';
import useStartActions from '../useStartActions';
import useUnresolvedCommand from '../useUnresolvedCommand';
import PingButton from './PingButton';

const Bar = styled.View<{ $isOneRow: boolean }>`
    flex-direction: ${({ $isOneRow }) => ($isOneRow ? 'row' : 'column')};
    gap: 6px;
    padding: 6px;
    background-color: ${color('ground')};
`;

const Pair = styled(Row).attrs({ $gap: 6 })<{ $weight: number; $isDimmed: boolean }>`
    flex: ${({ $weight }) => ($weight ? `${$weight} 1 0px` : '0 0 auto')};
    opacity: ${({ $isDimmed }) => ($isDimmed ? 0.55 : 1)};
`;

export default function Controls({ isOneRow }: { isOneRow: boolean }): ReactElement {
    const { navigate } = useNavigation();
    const ifUnlocked = useIfUnlocked();
    const { syncTimer } = useStartActions();
    const isLocked = useAppSelector((state) => state.settings.dataLock);
    const unresolvedSync = useUnresolvedCommand('timerSync');
    const unresolvedSet = useUnresolvedCommand('timerSet');
    const unresolvedKill = useUnresolvedCommand('timerKill');

    return (
        <Bar $isOneRow={isOneRow}>
            <Pair $weight={isOneRow ? 5 : 0} $isDimmed={isLocked}>
                <PingButton end="port" />
                <PingButton end="starboard" />
            </Pair>
            <Pair $weight={isOneRow ? 3 : 0} $isDimmed={isLocked}>
                <CommandButton
                    title={t('command-timerSync')}
                    aria-label={t('command-timerSync')}
                    unresolvedRecord={unresolvedSync}
                    onPress={syncTimer}
                />
                <CommandButton
                    title={t('timer')}
                    aria-label={t('timer')}
                    unresolvedRecord={unresolvedSet ?? unresolvedKill}
                    onPress={() => ifUnlocked(() => navigate('StartTimer'))}
                />
            </Pair>
        </Bar>
    );
}
