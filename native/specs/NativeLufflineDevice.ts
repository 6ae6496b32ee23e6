import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

/** LufflineDeviceModule.kt. A method that returns a value is synchronous: it has taken effect when it returns. */
export interface Spec extends TurboModule {
    /** Milliseconds since the phone started, deep sleep included. */
    elapsedRealtime(): number;
    /** Many phones drop broadcasts unless this lock is held. It is not counted. */
    setMulticastLock(held: boolean): void;
    /** Changes whenever a Wi-Fi network or a VPN comes or goes, even if the same network is rejoined. */
    getRouteId(): string;
    /** Ties the sockets bound from now on to Wi-Fi. False if there is no Wi-Fi network, or a VPN forbids it. */
    bindProcessToWifi(): boolean;
    /** Ends `bindProcessToWifi`. The sockets bound meanwhile stay tied. */
    unbindProcess(): boolean;
    /** Whether Android has found working internet on any network. */
    isOnline(): boolean;
    getApplicationId(): string;
    /** The window's brightness from 0 to 1, or -1 for the system's. */
    setBrightness(brightness: number): void;
    /** While captured, the volume keys emit `onVolumeKey` and leave the volume alone. */
    setVolumeKeysCaptured(captured: boolean): void;
    /** "up" or "down". */
    readonly onVolumeKey: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LufflineDevice');
