import { type ReactElement, useCallback, useState } from 'react';
import Button from '@/components/Button';
import { Caption } from '@/components/Typography';
import usePortScan from '@/hooks/usePortScan';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import SourceProbe from '@/sources/SourceProbe';
import { useAppSelector } from '@/store';
import { selectCommandSettings, selectInstrumentSettings } from '@/store/settings/selectors';
import Fact from './Fact';
import TestReport from './TestReport';

type Direction = 'asking' | 'twoWay' | 'silent' | 'noTarget' | 'demo';

/** Reports what arrives in five seconds, and whether Expedition answers. */
export default function ConnectionTest(): ReactElement {
    const { instruments, commander, store } = useRuntime();
    const { target, demo } = useAppSelector(selectCommandSettings);
    const [direction, setDirection] = useState<Direction>('asking');
    const { report, isScanning, start } = usePortScan(useCallback(() => {
        const { network, format } = selectInstrumentSettings(store.getState());
        return new SourceProbe(instruments.sources, network, format);
    }, [instruments, store]));

    const handleTest = async (): Promise<void> => {
        start();
        if (demo || !target) return setDirection(demo ? 'demo' : 'noTarget');
        setDirection('asking');
        return setDirection(await commander.probe(target) ? 'twoWay' : 'silent');
    };

    const title = t(isScanning ? 'listening' : 'test');
    return (
        <>
            <Button variant="filled" title={title} disabled={isScanning} onPress={handleTest} />
            {report && (
                <TestReport report={report} isComplete={!isScanning}>
                    {report.format.sourceType === 'navigation' && (
                        <Fact label={t('test-link')} value={t(`direction-${direction}`)} />
                    )}
                    {direction === 'silent' && (
                        <Caption $tone="amber">{t('direction-silent-advice')}</Caption>
                    )}
                </TestReport>
            )}
        </>
    );
}
