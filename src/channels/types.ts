export const NORTHS = ['magnetic', 'true'] as const;
export type North = typeof NORTHS[number];

/** What a channel measures. That fixes the unit its values are held in, whichever source sent them. */
export type ChannelKind =
    | 'speed' // knots
    | 'bearing' // degrees from north, 0 up to 360
    | 'windAngle' // degrees from the bow, -180 to 180, negative to port; goes round the circle
    | 'angle' // signed degrees that do not go round the circle: heel, rudder, differences
    | 'range' // metres, shown in nautical miles
    | 'length' // metres, shown in metres: distances to the start line, heights
    | 'depth' // metres, shown in the chosen depth unit
    | 'duration' // seconds
    | 'date' // seconds since midnight UTC
    | 'lat' // degrees, south negative
    | 'lon' // degrees, west negative
    | 'text' // a sail's name
    | 'plain'; // as sent

export interface Channel {
    id: number;
    /** What a tile shows: "TWS". */
    label: string;
    /** What search also finds: "True wind speed". */
    name: string;
    /** As shown by default: "kn", "nm", "°C", or empty. */
    unit: string;
    kind: ChannelKind;
    /** Decimal places on a new tile. */
    decimals: number;
    /** How many digits usually stand before the decimal point, which sets the size of the figure. */
    digits: number;
    /** Expedition's unit, where it is not the one the value is held in. */
    sentIn?: 'nm' | 'days';
}

export const SPEED_UNITS = ['kn', 'm/s', 'km/h', 'mph'] as const;
export type SpeedUnit = typeof SPEED_UNITS[number];

export const DEPTH_UNITS = ['m', 'ft', 'fm'] as const;
export type DepthUnit = typeof DEPTH_UNITS[number];

export interface UnitChoices {
    speedUnit: SpeedUnit;
    depthUnit: DepthUnit;
    north: North;
}
