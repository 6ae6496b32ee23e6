import { readFileSync } from 'node:fs';
import { GPS_TIME } from '@/channels/ids';
import { SECONDS_PER_DAY } from '@/channels/units';
import { createLineDecoder } from '@/protocols';
import type { SourceType } from '@/protocols/types';

export interface TimedText {
    text: string;
    /** Milliseconds from the start of the log. */
    at: number;
}

interface Stamp {
    line: number;
    seconds: number;
}

const UTC = 0;

/** The pace of a log that holds no times. */
const USUAL_LINE_MS: Record<SourceType, number> = { navigation: 100, nmea: 25 };

/** A longer step in a log's clock is a pause in the recording, or a damaged time. */
const LONGEST_STEP_SEC = 60;

/** The lines on which the log's most talkative clock moves on. */
function findStamps(lines: string[], sourceType: SourceType): Stamp[] {
    const clocks = new Map<string, Stamp[]>();
    const decoder = createLineDecoder({ sourceType });
    lines.forEach((text, line) => {
        const decoded = decoder.decodeLine(text);
        if (decoded.kind !== 'data') return;
        const time = decoded.values.find(({ channelId }) => channelId === GPS_TIME || channelId === UTC);
        if (!time) return;
        const name = `${decoded.sentence}${time.channelId}`;
        const stamps = clocks.get(name) ?? [];
        clocks.set(name, stamps);
        if (stamps.at(-1)?.seconds !== time.value) stamps.push({ line, seconds: time.value });
    });
    return [...clocks.values()].sort((a, b) => b.length - a.length)[0] ?? [];
}

/** A raw log's format, and its lines timed by the GPS times among them. */
export default function readLog(file: string): { sourceType: SourceType; lines: TimedText[] } {
    const lines = readFileSync(file, 'latin1').split(/[\r\n]+/).filter(Boolean);
    const sourceType = lines.filter((line) => /#\d+,/.test(line)).length > lines.length / 4 ? 'navigation' : 'nmea';

    const steps = new Map<number, number>();
    findStamps(lines, sourceType).forEach((stamp, index, stamps) => {
        const before = stamps[Math.max(0, index - 1)];
        const seconds = (stamp.seconds - before.seconds + SECONDS_PER_DAY) % SECONDS_PER_DAY;
        if (seconds > LONGEST_STEP_SEC) return;
        for (let line = before.line; line < stamp.line; line++) steps.set(line, seconds * 1000 / (stamp.line - before.line));
    });
    const usualStep = [...steps.values()].sort((a, b) => a - b)[steps.size >> 1] ?? USUAL_LINE_MS[sourceType];

    let next = 0;
    return {
        sourceType,
        lines: lines.map((text, line) => {
            const at = next;
            next += steps.get(line) ?? usualStep;
            return { text: `${text}\r\n`, at };
        }),
    };
}
