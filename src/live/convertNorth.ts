import { changeNorth } from '@/channels/angles';
import type { North } from '@/channels/types';
import type { Reading } from './types';

/** Within this variation, equal true and magnetic fields can both be right to a whole degree. */
const NEAR_ZERO_DEGREES = 1.5;

/** Equal fields usually mean that the sender has no variation, so the boat's own applies. */
function selectVariation(sentVariation: number | null, boatVariation: number | null): number | null {
    if (sentVariation !== 0) return sentVariation ?? boatVariation;
    const isNearZero = boatVariation !== null && Math.abs(boatVariation) <= NEAR_ZERO_DEGREES;
    return isNearZero ? 0 : boatVariation;
}

/** `reading` measured from `north`, or unchanged if no variation is known. */
export default function convertNorth(
    reading: Reading,
    north: North,
    boatVariation: number | null,
): Reading {
    if (reading.north === null || reading.north === north) return reading;
    const variation = selectVariation(reading.variation, boatVariation);
    if (variation === null) return reading;

    const value = changeNorth(reading.value, reading.north, north, variation);
    return { ...reading, north, value };
}
