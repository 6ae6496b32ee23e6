import type { Runtime } from '@/runtime';
import observeStore from '@/runtime/observeStore';
import type { WatchAction, WatchNotification } from '@/services';
import { selectArmedRules } from '@/store/alarms/selectors';
import { selectHasFeature } from '@/store/entitlement/selectors';
import sameFields from '@/utility/sameFields';
import createNotification from './createNotification';

/** The service outlasts the gun by this long, so that the last signal is played in full. */
const AFTER_GUN_MS = 5000;

const RETRY_INTERVAL_MS = 30_000;

/** Runs the background service for as long as there is something to watch. */
export default class BackgroundWatch {
    private readonly runtime: Runtime;
    private shownNotification: WatchNotification | null = null;
    private isStarting = false;
    private retryAt = -Infinity;

    constructor(runtime: Runtime) {
        this.runtime = runtime;
    }

    start(): void {
        const { store, instruments, isVisible, services } = this.runtime;
        store.subscribe(this.update);
        observeStore(store, selectArmedRules, () => this.resume());
        instruments.race.phase.subscribe(() => {
            if (instruments.race.phase.get() === 'prestart' && isVisible.get()) this.resume();
        });
        instruments.ticks.subscribe(this.update);
        services.background.onAction((action) => this.handleAction(action));
        isVisible.subscribe(() => {
            if (isVisible.get()) this.resume();
        });
    }

    /** Stop lasts until the app is next opened, an alarm is changed, or a countdown starts. */
    private handleAction(action: WatchAction): void {
        if (action === 'silence') this.runtime.alarms.silence();
        else this.runtime.watchState.set('stopped');
        this.update();
    }

    private resume(): void {
        this.retryAt = -Infinity;
        if (this.runtime.watchState.get() === 'stopped') this.runtime.watchState.set('normal');
        this.update();
    }

    private hasCountdown(): boolean {
        const { store, instruments } = this.runtime;
        const gunAt = instruments.countdown.gunAt.get();
        return gunAt !== null && instruments.clock.now() < gunAt + AFTER_GUN_MS && !store.getState().settings.demo;
    }

    private isNeeded(): boolean {
        const state = this.runtime.store.getState();
        const hasReason = state.alarms.isAlwaysRecording || selectArmedRules(state).length > 0 || this.hasCountdown();
        return hasReason && selectHasFeature(state, 'alarms') && this.runtime.watchState.get() !== 'stopped';
    }

    private update = (): void => {
        const { services: { background, clock }, isVisible, watchState } = this.runtime;
        if (!this.isNeeded()) {
            if (background.isRunning.get()) background.stop();
            if (watchState.get() === 'failed') watchState.set('normal');
            this.retryAt = -Infinity;
        } else if (background.isRunning.get()) {
            this.updateNotification();
        } else if (isVisible.get() && !this.isStarting && clock.now() >= this.retryAt) {
            this.startService();
        }
    };

    private updateNotification(): void {
        // Android drops a notification that is posted without the permission, so it is posted again once granted.
        if (!this.runtime.services.background.areNotificationsAllowed()) {
            this.shownNotification = null;
            return;
        }
        const notification = createNotification(this.runtime, this.hasCountdown());
        if (sameFields(notification, this.shownNotification)) return;
        this.shownNotification = notification;
        this.runtime.services.background.updateNotification(notification);
    }

    private async startService(): Promise<void> {
        const { services: { background, clock }, watchState } = this.runtime;
        this.isStarting = true;
        try {
            this.shownNotification = createNotification(this.runtime, this.hasCountdown());
            await background.start(this.shownNotification);
            watchState.set('normal');
        } catch {
            this.retryAt = clock.now() + RETRY_INTERVAL_MS;
            watchState.set('failed');
        }
        this.isStarting = false;
    }
}
