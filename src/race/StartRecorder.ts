import { BELOW_LINE, TARG_BSP_PERCENT } from '@/channels/ids';
import type Readings from '@/live/Readings';
import type Countdown from './Countdown';
import { getLastFix, MAX_FIX_AGE_MS } from './fix';

export interface StartResult {
    gunAt: number;
    /** Negative if the boat was over. */
    belowMetres: number;
    targetPercent: number | null;
}

interface Sample {
    value: number;
    at: number;
}

const RESULT_DURATION_MS = 30_000;

/** The last sample before the gun is carried forward by at most this long. */
const MAX_EXTRAPOLATION_MS = 1100;

/** Records the distance below the line and the speed at the moment of the gun. */
export default class StartRecorder {
    private readonly readings: Readings;
    private readonly countdown: Countdown;
    private previous: Sample | undefined;
    private result: StartResult | null = null;

    constructor(readings: Readings, countdown: Countdown) {
        this.readings = readings;
        this.countdown = countdown;
        readings.subscribe(BELOW_LINE, () => this.addSample(this.readSample()));
    }

    /** Null outside the time after the gun in which it is shown, or without data at the gun. */
    getResult(now: number): StartResult | null {
        const gunAt = this.countdown.gunAt.get();
        const { result } = this;
        if (gunAt === null || !result || Math.abs(result.gunAt - gunAt) > MAX_EXTRAPOLATION_MS) return null;
        return now >= gunAt && now < gunAt + RESULT_DURATION_MS ? result : null;
    }

    /** A calculated reading has the time of its oldest input, which may be one of Expedition's ends instead of the fix. */
    private readSample(): Sample | undefined {
        const reading = this.readings.get(BELOW_LINE);
        const fix = getLastFix(this.readings);
        return reading?.origin.kind === 'calculation' && fix ? { value: reading.value, at: fix.at } : reading;
    }

    private addSample(latest: Sample | undefined): void {
        const { previous } = this;
        const gunAt = this.countdown.gunAt.get();
        this.previous = latest;
        if (gunAt === null || !previous || !latest) return;

        const intervalMs = latest.at - previous.at;
        const isAroundGun = previous.at <= gunAt && latest.at >= gunAt - MAX_EXTRAPOLATION_MS;
        if (!isAroundGun || intervalMs <= 0 || intervalMs > MAX_FIX_AGE_MS) return;

        const metresPerMs = (latest.value - previous.value) / intervalMs;
        this.result = {
            gunAt,
            belowMetres: latest.value + metresPerMs * (gunAt - latest.at),
            targetPercent: this.readings.getFresh(TARG_BSP_PERCENT, latest.at, MAX_FIX_AGE_MS)?.value ?? null,
        };
    }
}
