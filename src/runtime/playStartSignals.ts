import StartSignals from '@/race/StartSignals';
import type { Tone } from '@/services';
import { selectHasFeature } from '@/store/entitlement/selectors';
import { selectStartOptions } from '@/store/start/selectors';
import isMuted from './isMuted';
import type { Runtime } from './types';

function getTone(secondsToGun: number): Tone {
    if (secondsToGun === 0) return { pitch: 'high', durationMs: 1200 };
    if (secondsToGun <= 5) return { pitch: 'high', durationMs: 120 };
    return { pitch: 'low', durationMs: secondsToGun < 60 ? 250 : 600 };
}

export default function playStartSignals(runtime: Runtime): void {
    const { store, instruments, services } = runtime;
    const signals = new StartSignals(instruments.countdown, services.clock);
    instruments.ticks.subscribe(signals.update);

    signals.marks.subscribe((secondsToGun) => {
        const state = store.getState();
        if (!selectHasFeature(state, 'start') || isMuted(runtime)) return;

        const { hasSound, hasVibration } = selectStartOptions(state);
        const tone = getTone(secondsToGun);
        if (hasSound) services.sound.playTone(tone);
        if (hasVibration) services.haptics.vibrate(tone.durationMs);
    });
}
