import type { SoundService } from '@/services';
import Watch from './specs/NativeLufflineWatch';

const sound: SoundService = {
    playTone: ({ pitch, durationMs }) => Watch.playTone(pitch === 'high', durationMs),
    getAlarmVolume: () => (Watch.isTotalSilenceOn() ? 0 : Watch.getAlarmVolume()),
};

export default sound;
