export const PRESET_MINUTES = [1, 4, 5, 10];
export const MIN_TIMER_SEC = 10;
export const MAX_TIMER_SEC = 3600;

export type TimerEntry = { seconds: number } | { fault: 'format' | 'seconds' | 'range' };

/** Reads mm:ss, or whole minutes. "2.5" and "2:5" are refused: each could be meant in two ways. */
export default function parseTimer(text: string): TimerEntry {
    const match = /^(\d+)(?:\s*[:：\s]\s*(\d\d))?$/.exec(text.trim().replace(/^:/, '0:'));
    if (!match) return { fault: 'format' };

    const secondsPart = Number(match[2] ?? 0);
    if (secondsPart >= 60) return { fault: 'seconds' };
    const seconds = Number(match[1]) * 60 + secondsPart;
    return seconds < MIN_TIMER_SEC || seconds > MAX_TIMER_SEC ? { fault: 'range' } : { seconds };
}
