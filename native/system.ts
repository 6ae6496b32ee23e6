import { AppState, BackHandler, Linking, Share } from 'react-native';
import type { SystemService, VolumeKey } from '@/services';
import Device from './specs/NativeLufflineDevice';

const system: SystemService = {
    async share(text) {
        await Share.share({ message: text });
    },
    // App pinning has no public action of its own. This one is listed under <queries> in the manifest.
    openPinningSettings: () => Linking.sendIntent('android.settings.SECURITY_SETTINGS'),
    onBack(handler) {
        const subscription = BackHandler.addEventListener('hardwareBackPress', handler);
        return () => subscription.remove();
    },
    captureVolumeKeys(listener) {
        const subscription = Device.onVolumeKey((key) => listener(key as VolumeKey));
        Device.setVolumeKeysCaptured(true);
        return () => {
            Device.setVolumeKeysCaptured(false);
            subscription.remove();
        };
    },
    onForegroundChange(listener) {
        const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
        return () => subscription.remove();
    },
};

export default system;
