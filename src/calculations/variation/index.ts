import { magvar } from 'magvar';
import { LAT, LON, MAG_VAR } from '@/channels/ids';
import createReading from '@/live/createReading';
import type Readings from '@/live/Readings';
import type { CalculationOrigin, Reading } from '@/live/types';
import createCalculationOrigin from '../origin';
import ImpliedVariation from './ImpliedVariation';

/** How long a variation from the boat outranks the next method after it was last received. */
const VALIDITY_MS = 60 * 60_000;

/** An unchanged variation is published at this interval, so that its tile does not turn grey. */
const REFRESH_INTERVAL_MS = 1000;

/** The model is evaluated again after a change of latitude or longitude of this many degrees. */
const MODEL_RESOLUTION_DEGREES = 0.05;

interface Variation {
    degrees: number;
    origin: CalculationOrigin;
}

/** Provides the variation if the boat sends none: an implied one, or else the magnetic model's. */
export default class VariationCalculator {
    private readonly implied = new ImpliedVariation();
    private readonly readings: Readings;
    private model: (Variation & { lat: number; lon: number }) | null = null;
    private hasNewSample = false;

    constructor(readings: Readings) {
        this.readings = readings;
    }

    /** `reading` is a bearing that was sent in both norths. */
    addBearingPair(reading: Reading): void {
        if (this.implied.addSample(reading)) this.hasNewSample = true;
    }

    update(now: number): void {
        const current = this.readings.get(MAG_VAR);
        const ageMs = now - (current?.at ?? -Infinity);
        if (ageMs < REFRESH_INTERVAL_MS && !this.hasNewSample) return;
        this.hasNewSample = false;
        if (current?.origin.kind === 'sensor' && ageMs <= VALIDITY_MS) return;

        const variation = this.getImplied(now) ?? this.getModelled(now);
        if (!variation) return;
        if (variation.degrees === current?.value && ageMs < REFRESH_INTERVAL_MS) return;

        const context = { origin: variation.origin, at: now, arrivedAt: now };
        this.readings.set(createReading({ channelId: MAG_VAR, value: variation.degrees }, context));
    }

    private getImplied(now: number): Variation | null {
        const source = this.implied.findSource(now - VALIDITY_MS);
        return source ? { degrees: source.median.value, origin: source.origin } : null;
    }

    private getModelled(now: number): Variation | null {
        const lat = this.readings.getFresh(LAT, now)?.value;
        const lon = this.readings.getFresh(LON, now)?.value;
        if (lat === undefined || lon === undefined) return null;

        const { model } = this;
        if (!model || Math.hypot(lat - model.lat, lon - model.lon) > MODEL_RESOLUTION_DEGREES) {
            const origin = createCalculationOrigin(1, { inputIds: [LAT, LON] });
            this.model = { lat, lon, origin, degrees: magvar(lat, lon) };
        }
        return this.model;
    }
}
