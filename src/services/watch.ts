import type { Unsubscribe } from '@/utility/Emitter';
import type { Observable } from '@/utility/ObservableValue';

export interface Tone {
    pitch: 'low' | 'high';
    durationMs: number;
}

export interface SoundService {
    /** Plays on the alarm stream, which silent mode does not mute. */
    playTone(tone: Tone): void;
    /** From 0 to 1. It is 0 while Do Not Disturb blocks alarms. */
    getAlarmVolume(): number;
}

export type WatchAction = 'silence' | 'stop';

export interface WatchNotification {
    /** The name of its category in Android's settings. */
    channelName: string;
    title: string;
    text: string;
    silenceLabel: string;
    stopLabel: string;
}

/** Keeps the process, its timers and its sockets running while the screen is off. */
export interface BackgroundService {
    readonly isRunning: Observable<boolean>;
    /** Must be called while the app is visible. Rejects if Android refuses the service. */
    start(notification: WatchNotification): Promise<void>;
    updateNotification(notification: WatchNotification): void;
    stop(): void;
    onAction(listener: (action: WatchAction) => void): Unsubscribe;
    areNotificationsAllowed(): boolean;
    /** Shows Android's permission dialog, unless it has already been refused for good. */
    requestNotifications(): Promise<void>;
    openAppSettings(): Promise<void>;
}
