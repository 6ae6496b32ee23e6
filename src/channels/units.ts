import type { Channel, DepthUnit, North, SpeedUnit, UnitChoices } from './types';

export const METRES_PER_MILE = 1852;
export const SECONDS_PER_HOUR = 3600;
export const SECONDS_PER_DAY = 86_400;

export const KNOTS_PER: Record<SpeedUnit, number> = {
    'kn': 1,
    'm/s': SECONDS_PER_HOUR / METRES_PER_MILE,
    'km/h': 1000 / METRES_PER_MILE,
    'mph': 1609.344 / METRES_PER_MILE,
};

export const METRES_PER: Record<DepthUnit, number> = { m: 1, ft: 0.3048, fm: 1.8288 };

export const NORTH_UNITS: Record<North, string> = { magnetic: '°M', true: '°T' };

/** What to multiply a channel's values by to get the unit that the sailor chose. */
export function unitFactor({ kind }: Channel, units: UnitChoices): number {
    if (kind === 'speed') return 1 / KNOTS_PER[units.speedUnit];
    if (kind === 'depth') return 1 / METRES_PER[units.depthUnit];
    return kind === 'range' ? 1 / METRES_PER_MILE : 1;
}

/** The unit beside a figure. A bearing's own `north` wins over the choice, which cannot always be met. */
export function unitLabel({ kind, unit }: Channel, units: UnitChoices, north?: North | null): string {
    if (kind === 'speed') return units.speedUnit;
    if (kind === 'depth') return units.depthUnit;
    return kind === 'bearing' ? NORTH_UNITS[north ?? units.north] : unit;
}
