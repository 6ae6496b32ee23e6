import type { Services } from '@/services';

const PULSE_MS = 400;

/** Plays one pulse of the two-tone alarm. It is called on each tick, with an increasing index. */
export default function soundAlarm({ sound, haptics }: Services, pulseIndex: number): void {
    haptics.vibrate(PULSE_MS);
    sound.playTone({ pitch: pulseIndex % 2 === 0 ? 'high' : 'low', durationMs: PULSE_MS });
}
