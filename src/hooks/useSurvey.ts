import { useCallback, useEffect, useState } from 'react';
import { type Survey, SURVEY_MS } from '@/live/link/survey';
import { combine } from '@/utility/Emitter';
import { after, every } from '@/utility/timers';

const REPORT_MS = 250;

interface SurveyState<Report> {
    report: Report | null;
    isListening: boolean;
    start(): void;
}

/** Listens for five seconds at each `start`, with a running report. `open` must keep its identity. */
export default function useSurvey<Report>(open: () => Survey<Report>, startsAtOnce: boolean = false): SurveyState<Report> {
    const [isListening, setListening] = useState(startsAtOnce);
    const [report, setReport] = useState<Report | null>(null);

    useEffect(() => {
        if (!isListening) return undefined;
        const survey = open();
        setReport(survey.report());
        return combine([
            survey.stop,
            every(REPORT_MS, () => setReport(survey.report())),
            after(SURVEY_MS, () => {
                setReport(survey.report());
                setListening(false);
            }),
        ]);
    }, [isListening, open]);

    return { report, isListening, start: useCallback(() => setListening(true), []) };
}
