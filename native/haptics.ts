import HapticFeedback from 'react-native-haptic-feedback';
import type { HapticsService } from '@/services';

const haptics: HapticsService = {
    // The library's strongest preset lasts 60 ms, too short to feel through a glove and a waterproof case.
    confirm: () => HapticFeedback.triggerPattern(
        [{ time: 0, type: 'continuous', duration: 400, intensity: 1 }],
        { ignoreAndroidSystemSettings: true },
    ),
};

export default haptics;
