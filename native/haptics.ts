import HapticFeedback from 'react-native-haptic-feedback';
import type { HapticsService } from '@/services';

const haptics: HapticsService = {
    // The library's strongest preset lasts 60 ms, so a pattern is used.
    vibrate: (duration) => HapticFeedback.triggerPattern(
        [{ time: 0, type: 'continuous', duration, intensity: 1 }],
        { ignoreAndroidSystemSettings: true },
    ),
};

export default haptics;
