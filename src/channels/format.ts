import { wrap180, wrap360 } from './angles';
import type { Channel, UnitChoices } from './types';
import { SECONDS_PER_DAY, unitFactor } from './units';

export const NO_VALUE = '—';

export type Side = 'port' | 'starboard';

function pad(whole: number, length = 2): string {
    return String(whole).padStart(length, '0');
}

/** Binary floating point holds many halves just short, such as 6.35 as 6.3499999999999996. */
const ROUNDING_MARGIN = 1e-9;

function roundHalfUp(value: number): number {
    return Math.round(value + ROUNDING_MARGIN);
}

/** Rounds halves away from zero, and never gives "-0.0". */
export function formatNumber(value: number, decimals: number): string {
    const text = (value + Math.sign(value) * ROUNDING_MARGIN).toFixed(decimals);
    return value < 0 && Number(text) === 0 ? text.slice(1) : text;
}

export function formatBearing(degrees: number): string {
    return pad(wrap360(roundHalfUp(degrees)), 3);
}

/** m:ss, or h:mm:ss from an hour up, with a sign when negative. */
export function formatDuration(seconds: number): string {
    const whole = roundHalfUp(Math.abs(seconds));
    const minutes = Math.floor(whole / 60);
    const lead = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${pad(minutes % 60)}`;
    return `${seconds < 0 && whole > 0 ? '-' : ''}${lead}:${pad(whole % 60)}`;
}

function formatTimeOfDay(seconds: number): string {
    const whole = ((Math.round(seconds) % SECONDS_PER_DAY) + SECONDS_PER_DAY) % SECONDS_PER_DAY;
    return `${pad(Math.floor(whole / 3600))}:${pad(Math.floor(whole / 60) % 60)}:${pad(whole % 60)}`;
}

/** Degrees and decimal minutes: 39°31.820'N. */
export function formatCoordinate(degrees: number, axis: 'lat' | 'lon'): string {
    const thousandths = roundHalfUp(Math.abs(degrees) * 60_000);
    const whole = pad(Math.floor(thousandths / 60_000), axis === 'lat' ? 2 : 3);
    const minutes = ((thousandths % 60_000) / 1000).toFixed(3).padStart(6, '0');
    return `${whole}°${minutes}'${(axis === 'lat' ? 'NS' : 'EW')[degrees < 0 ? 1 : 0]}`;
}

/** A wind angle as 0–180 and the side it is on. Dead ahead and dead astern have no side. */
export function formatSided(degrees: number): { text: string; side: Side | null } {
    const signed = wrap180(degrees);
    const whole = roundHalfUp(Math.abs(signed));
    if (whole % 180 === 0) return { text: String(whole), side: null };
    return { text: String(whole), side: signed < 0 ? 'port' : 'starboard' };
}

/** Whether the sailor's choice of decimal places applies to this channel. */
export function takesDecimals({ kind }: Channel): boolean {
    return ['speed', 'angle', 'range', 'length', 'depth', 'plain'].includes(kind);
}

/** A channel's value as the sailor reads it. */
export function formatValue(channel: Channel, value: number, units: UnitChoices, decimals = channel.decimals): string {
    switch (channel.kind) {
        case 'bearing':
            return formatBearing(value);
        case 'windAngle':
            return String(wrap360(roundHalfUp(value)));
        case 'duration':
            return formatDuration(value);
        case 'date':
            return formatTimeOfDay(value);
        case 'lat':
        case 'lon':
            return formatCoordinate(value, channel.kind);
        default: {
            const shown = value * unitFactor(channel, units);
            return Number.isFinite(shown) ? formatNumber(shown, decimals) : NO_VALUE;
        }
    }
}
