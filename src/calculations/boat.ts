import Polar from './polar';

export const SPEED_SOURCES = ['log', 'gps'] as const;

export interface BoatSettings {
    lengthMetres: number;
    /** The distance from the GPS antenna forward to the bow. */
    bowOffsetMetres: number;
    /** K in leeway = K × heel / BSP². */
    leewayCoefficient: number;
    speedSource: typeof SPEED_SOURCES[number];
}

/** What the calculations know about the boat besides its readings. */
export interface Boat extends BoatSettings {
    polar: Polar;
}

export const DEFAULT_BOAT_SETTINGS: BoatSettings = {
    lengthMetres: 10,
    bowOffsetMetres: 0,
    leewayCoefficient: 10,
    speedSource: 'log',
};

export const DEFAULT_BOAT: Boat = { ...DEFAULT_BOAT_SETTINGS, polar: new Polar([]) };
