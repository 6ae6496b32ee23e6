import type { SoundService } from '@/services';

const FREQUENCIES = { low: 700, high: 1200 };

/** Plays tones with Web Audio, and lists them on `<html data-tones>`. */
export default function createSound(alarmVolume: number): SoundService {
    const { dataset } = document.documentElement;
    let context: AudioContext | undefined;

    return {
        getAlarmVolume: () => alarmVolume,
        playTone({ pitch, durationMs }) {
            dataset.tones = `${dataset.tones ?? ''} ${pitch}-${durationMs}`.trim().slice(-1000);
            // A browser allows no sound before the first tap.
            if (!navigator.userActivation.hasBeenActive) return;

            context ??= new AudioContext();
            const oscillator = new OscillatorNode(context, { frequency: FREQUENCIES[pitch] });
            oscillator.connect(new GainNode(context, { gain: alarmVolume / 5 })).connect(context.destination);
            oscillator.start();
            oscillator.stop(context.currentTime + durationMs / 1000);
        },
    };
}
