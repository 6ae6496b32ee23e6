import type { ReactElement } from 'react';
import { formatDuration } from '@/channels/format';
import { RowButton } from '@/components/Button';
import Figure from '@/components/Figure';
import { Row } from '@/components/Layout';
import useLive from '@/hooks/useLive';
import { TIMER_QUERY } from '@/instruments/start/figures';
import { t } from '@/localisation';
import { moveGun } from '@/store/start/actions';
import { useStartChange } from '../useStartActions';

/** Moves the phone's gun by whole minutes. Renders nothing without a timer. */
export default function MinuteStepper(): ReactElement | null {
    const timer = useLive(TIMER_QUERY);
    const applyChange = useStartChange();
    if (!timer) return null;

    return (
        <Row $gap={12}>
            <RowButton
                isRepeatable
                variant="command"
                title={t('minute-down')}
                disabled={timer.seconds <= 60}
                onPress={() => applyChange(moveGun(-60))}
            />
            <Figure text={formatDuration(timer.seconds)} size={32} />
            <RowButton isRepeatable variant="command" title={t('minute-up')} onPress={() => applyChange(moveGun(60))} />
        </Row>
    );
}
