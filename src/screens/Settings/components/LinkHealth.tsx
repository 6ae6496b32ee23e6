import type { ReactElement } from 'react';
import Notice from '@/components/Notice';
import useObservable from '@/hooks/useObservable';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import describeDiagnosis from '../../describeDiagnosis';
import useSettings from '../useSettings';
import Fact from './Fact';

/** The state of the port or the TCP connection, below the fields that set it. */
export function SocketNotice(): ReactElement | null {
    const [, change] = useSettings();
    const problem = useObservable(useRuntime().instruments.link.problem);
    const isSocketProblem = problem?.kind === 'port' || problem?.kind === 'tcp';
    return isSocketProblem ? <Notice {...describeDiagnosis(problem, change)} /> : null;
}

export function ErrorCounters(): ReactElement {
    const { droppedCount, exceptionCount } = useObservable(useRuntime().instruments.link.status);
    const tone = droppedCount > 0 ? 'amber' : 'text';
    return (
        <>
            <Fact label={t('error-counter')} value={droppedCount} tone={tone} testID="error-counter" />
            {exceptionCount > 0 && <Fact label={t('app-errors')} value={exceptionCount} tone="amber" />}
        </>
    );
}
