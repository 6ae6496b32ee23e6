import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { NavigationBar } from '@zoontek/react-native-navigation-bar';
import { StatusBar } from 'react-native';
import type { ScreenService } from '@/services';
import Device from './specs/NativeLufflineDevice';

/** Android's BRIGHTNESS_OVERRIDE_NONE. */
const SYSTEM_BRIGHTNESS = -1;

const screen: ScreenService = {
    setKeepAwake: (on) => (on ? activateKeepAwake() : deactivateKeepAwake()),
    setBrightness: (brightness) => Device.setBrightness(brightness ?? SYSTEM_BRIGHTNESS),
    setSystemBars({ hidden, icons }) {
        for (const bar of [StatusBar, NavigationBar]) {
            bar.setBarStyle(`${icons}-content`);
            bar.setHidden(hidden);
        }
    },
};

export default screen;
