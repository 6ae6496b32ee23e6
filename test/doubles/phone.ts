import { AppState, type AppStateStatus, NativeModules } from 'react-native';
import Emitter from '@/utility/Emitter';
import type { Spec } from '../../native/specs/NativeLufflineDevice';
import './watch';

const initial = () => ({
    /** The Wi-Fi network's handle. Android gives a new one each time a network is joined. */
    wifi: 100 as number | null,
    vpn: false,
    online: true,
    multicastLock: false,
    processNetwork: null as number | null,
    sleptMs: 0,
    brightness: -1,
    areVolumeKeysCaptured: false,
    volumeKeys: new Emitter<string>(),
    events: { change: new Emitter<AppStateStatus>(), focus: new Emitter(), blur: new Emitter() },
});

/** The phone under the adapters, on fake timers. Import a double before the adapter that uses it. */
export const phone = {
    ...initial(),
    pause: () => phone.events.change.emit('background'),
    resume: () => phone.events.change.emit('active'),
    /** A translucent Activity takes only the focus, because MainActivity pauses React Native in onStop. */
    blur: () => phone.events.blur.emit(),
    focus: () => phone.events.focus.emit(),
    /** Time passes, but no timer runs and `performance.now` stands still. */
    sleep(ms: number) {
        phone.sleptMs += ms;
        jest.setSystemTime(Date.now() + ms);
    },
};

/** LufflineDeviceModule.kt. */
export const device: Spec = {
    elapsedRealtime: () => 50000 + performance.now() + phone.sleptMs,
    setMulticastLock(held) {
        phone.multicastLock = held;
    },
    getRouteId: () => [phone.wifi, phone.vpn && 900].filter(Boolean).join(', '),
    bindProcessToWifi() {
        if (phone.wifi === null || phone.vpn) {
            return false;
        }
        phone.processNetwork = phone.wifi;
        return true;
    },
    unbindProcess() {
        phone.processNetwork = null;
        return true;
    },
    isOnline: () => phone.online,
    getApplicationId: () => 'com.luffline',
    setBrightness: (brightness) => Object.assign(phone, { brightness }),
    setVolumeKeysCaptured: (areVolumeKeysCaptured) => Object.assign(phone, { areVolumeKeysCaptured }),
    onVolumeKey: (listener) => ({ remove: phone.volumeKeys.subscribe(listener) }),
};

export const wait = (ms = 50) => jest.advanceTimersByTimeAsync(ms);

/** Lets time pass for `work`, and then gives its outcome. */
export async function settle<T>(work: Promise<T>, ms?: number): Promise<T> {
    work.catch(() => {});
    await wait(ms);
    return work;
}

NativeModules.LufflineDevice = device;

let day = 0;

beforeEach(() => {
    jest.useFakeTimers({ now: Date.UTC(2027, 0, ++day) });
    Object.assign(phone, initial());
    jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => ({
        remove: phone.events[type].subscribe(listener),
    }));
});
