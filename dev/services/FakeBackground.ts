import type { BackgroundService, WatchAction, WatchNotification } from '@/services';
import Emitter from '@/utility/Emitter';
import ObservableValue from '@/utility/ObservableValue';

export const BACKGROUND_MODES = ['allowed', 'refused', 'failing'] as const;

/** Android's foreground service. `refused`: notifications are off. `failing`: it cannot start. */
export default class FakeBackground implements BackgroundService {
    readonly isRunning = new ObservableValue(false);
    readonly notification = new ObservableValue<WatchNotification | null>(null);
    readonly actions = new Emitter<WatchAction>();
    mode: typeof BACKGROUND_MODES[number] = 'allowed';

    onAction = this.actions.subscribe;

    async start(notification: WatchNotification): Promise<void> {
        await Promise.resolve();
        if (this.mode === 'failing') throw new Error('ForegroundServiceStartNotAllowedException');
        this.updateNotification(notification);
        this.isRunning.set(true);
    }

    updateNotification(notification: WatchNotification): void {
        if (this.areNotificationsAllowed()) this.notification.set(notification);
    }

    stop(): void {
        this.notification.set(null);
        this.isRunning.set(false);
    }

    areNotificationsAllowed(): boolean {
        return this.mode !== 'refused';
    }

    async requestNotifications(): Promise<void> {}

    /** The user is assumed to allow notifications there. */
    async openAppSettings(): Promise<void> {
        this.mode = 'allowed';
    }
}
