import { DeviceEventEmitter, NativeModules } from 'react-native';

const createInitialState = () => ({
    /** The headless task, as index.js registers it. */
    runTask: null,
    /** `startService` throws, as it does from the background. `startForeground` fails inside the service. */
    failingCall: null,
    notification: null,
    tones: [],
    alarmVolume: 1,
    isTotalSilenceOn: false,
});

/** LufflineWatchModule.kt, and WatchService.kt as React Native's HeadlessJsTaskService runs it. */
export const watch = {
    ...createInitialState(),
    pressAction: (action) => DeviceEventEmitter.emit('lufflineWatchAction', action),
    destroyService() {
        watch.notification = null;
        DeviceEventEmitter.emit('lufflineWatchDestroyed');
    },
};

async function runService(texts) {
    if (watch.failingCall !== 'startForeground') {
        watch.notification = texts;
        await watch.runTask();
    }
    watch.destroyService();
}

NativeModules.LufflineWatch = {
    playTone: (isHigh, durationMs) => watch.tones.push({ isHigh, durationMs }),
    getAlarmVolume: () => watch.alarmVolume,
    isTotalSilenceOn: () => watch.isTotalSilenceOn,
    areNotificationsEnabled: () => true,
    startService(texts) {
        if (watch.failingCall === 'startService') throw new Error('BackgroundServiceStartNotAllowedException');
        setTimeout(() => runService(texts));
        return true;
    },
    updateNotification(texts) {
        watch.notification = texts;
    },
};

beforeEach(() => {
    watch.destroyService();
    Object.assign(watch, createInitialState());
});

export const NOTIFICATION = {
    channelName: 'Watch',
    title: 'On watch',
    text: 'Shallow',
    silenceLabel: 'Silence',
    stopLabel: 'Stop',
};
