import { movePosition } from '@/channels/geo';
import { formatPosition } from '../dev/boat/wire';
import { nmea } from './lines';

export const PIN = { lat: 50.75, lon: -1.3 };

/** A fix `offset.x` metres north and `offset.y` metres east of the pin, with a heading. */
export function createFixLines(offset, { course = 0, knots = 6 } = {}) {
    const position = formatPosition(movePosition(PIN, offset));
    return nmea(`GPRMC,120000,A,${position},${knots},${course},,,,A`) + nmea(`IIHDT,${course},T`);
}
