import { DeviceEventEmitter, Linking, PermissionsAndroid } from 'react-native';
import type { BackgroundService } from '@/services';
import ObservableValue from '@/utility/ObservableValue';
import { runOverdueTimers } from '@/utility/timers';
import Watch from './specs/NativeLufflineWatch';
import withTimeout from './withTimeout';

// These names are repeated in WatchService.kt, WatchNotification.kt and LufflineWatchModule.kt.
export const WATCH_TASK_NAME = 'LufflineWatch';
const DESTROYED_EVENT = 'lufflineWatchDestroyed';
const HEARTBEAT_EVENT = 'lufflineWatchHeartbeat';
const ACTION_EVENT = 'lufflineWatchAction';
const STOP_ACTION = 'com.luffline.STOP';

const START_TIMEOUT_MS = 5000;

const isRunning = new ObservableValue(false);
let confirmStart: (() => void) | undefined;
let finishTask: (() => void) | undefined;

/** The headless task. The service stops when its promise resolves. */
export function runWatchTask(): Promise<void> {
    finishTask?.();
    return new Promise((resolve) => {
        finishTask = resolve;
        confirmStart?.();
        isRunning.set(true);
    });
}

const background: BackgroundService = {
    isRunning,
    async start(notification) {
        const started = new Promise<void>((resolve) => {
            confirmStart = resolve;
        });
        Watch.startService(notification);
        await withTimeout(started, START_TIMEOUT_MS, () => new Error(`${WATCH_TASK_NAME} did not start`));
    },
    updateNotification: (notification) => Watch.updateNotification(notification),
    stop() {
        finishTask?.();
        isRunning.set(false);
    },
    onAction(listener) {
        const subscription = DeviceEventEmitter.addListener(ACTION_EVENT, (action: string) => {
            listener(action === STOP_ACTION ? 'stop' : 'silence');
        });
        return () => subscription.remove();
    },
    areNotificationsAllowed: () => Watch.areNotificationsEnabled(),
    async requestNotifications() {
        if (Watch.areNotificationsEnabled()) return;
        await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
    },
    openAppSettings: () => Linking.openSettings(),
};

DeviceEventEmitter.addListener(DESTROYED_EVENT, background.stop);
DeviceEventEmitter.addListener(HEARTBEAT_EVENT, runOverdueTimers);

export default background;
