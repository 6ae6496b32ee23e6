import { TIME_TO_GUN } from '@/channels/ids';
import type Readings from '@/live/Readings';
import type { Reading } from '@/live/types';
import type { ClockService } from '@/services';
import { combine, type Unsubscribe } from '@/utility/Emitter';
import ObservableValue from '@/utility/ObservableValue';
import { after } from '@/utility/timers';
import GunTimeFilter from './GunTimeFilter';

/** A timer that repeats one value for this long is stopped. */
const STOPPED_AFTER_MS = 1500;

/** A timer that is absent for this long from a live link has been killed. */
const WITHDRAWN_AFTER_MS = 3000;

/** Extrapolates the race timer between packets, and through a dropout. */
export default class Countdown {
    /** The time of the gun while the timer runs, before or after it. Otherwise null. */
    readonly gunAt = new ObservableValue<number | null>(null);

    private filter = new GunTimeFilter();
    private lastSeconds: number | null = null;
    private changedAt = -Infinity;
    private isWithdrawn = false;

    constructor(readings: Readings) {
        readings.subscribe(TIME_TO_GUN, () => this.update(readings.get(TIME_TO_GUN)));
    }

    /** Negative after the gun, and null without a timer. */
    getSecondsLeft(now: number): number | null {
        const gunAt = this.gunAt.get();
        if (gunAt !== null) return (gunAt - now) / 1000;
        return this.isWithdrawn ? null : this.lastSeconds;
    }

    /** As a watch shows it: a running timer reaches 0 at the gun, and not half a second before. */
    getWholeSecondsLeft(now: number): number | null {
        const secondsLeft = this.getSecondsLeft(now);
        if (secondsLeft === null) return null;
        return this.gunAt.get() === null ? Math.round(secondsLeft) : Math.ceil(secondsLeft);
    }

    /** Notifies each time that a running timer passes a whole second. */
    subscribeToSeconds(clock: ClockService, listener: () => void): Unsubscribe {
        let cancelTimeout: Unsubscribe | undefined;
        const scheduleNextSecond = (): void => {
            cancelTimeout?.();
            const gunAt = this.gunAt.get();
            if (gunAt === null) return;

            const remainingMs = gunAt - clock.now();
            const nextSecond = Math.ceil(remainingMs / 1000) - 1;
            cancelTimeout = after(Math.ceil(remainingMs - nextSecond * 1000), () => {
                scheduleNextSecond();
                listener();
            });
        };
        scheduleNextSecond();
        return combine([this.gunAt.subscribe(scheduleNextSecond), () => cancelTimeout?.()]);
    }

    /** `absentMs` is the time for which packets have arrived without the timer. */
    detectWithdrawal(absentMs: number): void {
        if (absentMs <= WITHDRAWN_AFTER_MS) return;
        this.isWithdrawn = true;
        this.gunAt.set(null);
    }

    private update(reading: Reading | undefined): void {
        if (!reading) {
            this.filter = new GunTimeFilter();
            this.changedAt = -Infinity;
        }
        const gunAt = reading ? this.estimateGunTime(reading) : null;
        this.lastSeconds = reading?.value ?? null;
        this.isWithdrawn = false;
        this.gunAt.set(gunAt);
    }

    private estimateGunTime({ value, at, origin }: Reading): number | null {
        if (origin.kind === 'phone') return Math.round(at + value * 1000);

        if (value !== this.lastSeconds) {
            this.filter.addSample(value * 1000, at);
            if (this.lastSeconds !== null) this.changedAt = at;
        }
        return at - this.changedAt < STOPPED_AFTER_MS ? this.filter.gunAt : null;
    }
}
