import { NativeModules } from 'react-native';

/** The Java side of react-native-haptic-feedback. */
export const vibrator = { silentMode: false, buzzes: [] as object[] };

NativeModules.RNHapticFeedback = {
    triggerPattern(events: object[], options: { ignoreAndroidSystemSettings: boolean }) {
        if (options.ignoreAndroidSystemSettings || !vibrator.silentMode) {
            vibrator.buzzes.push(...events);
        }
    },
};
