import { useCallback, useEffect, useState } from 'react';
import type { PortScan } from '@/sources/types';
import { combine } from '@/utility/Emitter';
import { after, every } from '@/utility/timers';

const SCAN_DURATION_MS = 5000;
const REPORT_INTERVAL_MS = 250;

interface ScanState<Report> {
    report: Report | null;
    isScanning: boolean;
    start(): void;
}

/** Scans for `SCAN_DURATION_MS` at each `start`, with a running report. Memoize `openScan`. */
export default function usePortScan<Report>(
    openScan: () => PortScan<Report>,
    startsOnMount: boolean = false,
): ScanState<Report> {
    const [isScanning, setScanning] = useState(startsOnMount);
    const [report, setReport] = useState<Report | null>(null);

    useEffect(() => {
        if (!isScanning) return undefined;
        const scan = openScan();
        const updateReport = (): void => setReport(scan.getReport());
        updateReport();
        return combine([
            () => scan.stop(),
            every(REPORT_INTERVAL_MS, updateReport),
            after(SCAN_DURATION_MS, () => {
                updateReport();
                setScanning(false);
            }),
        ]);
    }, [isScanning, openScan]);

    return { report, isScanning, start: useCallback(() => setScanning(true), []) };
}
