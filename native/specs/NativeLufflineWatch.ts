import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** LufflineWatchModule.kt. A method that returns a value is synchronous, and throws what Android throws. */
export interface Spec extends TurboModule {
    /** Plays on the alarm stream, replacing any tone that is playing. */
    playTone(isHigh: boolean, durationMs: number): void;
    /** From 0 to 1. */
    getAlarmVolume(): number;
    /** Whether Do Not Disturb is in the mode that blocks everything, alarms included. */
    isTotalSilenceOn(): boolean;
    areNotificationsEnabled(): boolean;
    /** Requests WatchService.kt, which runs the headless task once it is in the foreground. */
    startService(texts: Object): boolean;
    updateNotification(texts: Object): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LufflineWatch');
