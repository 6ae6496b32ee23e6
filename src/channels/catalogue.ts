import table from './table.json';
import type { Channel, ChannelKind } from './types';

type Shape = Pick<Channel, 'decimals' | 'digits'>;
type Row = Omit<Channel, keyof Shape> & Partial<Shape>;

/** How many channels can be heard or remembered. */
export const MAX_CHANNELS = 1024;

const FIRST_USER_ID = 172;
const LAST_USER_ID = 203;

const SHAPES: Record<ChannelKind, Shape> = {
    speed: { decimals: 1, digits: 2 },
    bearing: { decimals: 0, digits: 3 },
    windAngle: { decimals: 0, digits: 3 },
    angle: { decimals: 1, digits: 2 },
    range: { decimals: 2, digits: 2 },
    length: { decimals: 1, digits: 2 },
    depth: { decimals: 1, digits: 2 },
    duration: { decimals: 0, digits: 2 },
    date: { decimals: 0, digits: 2 },
    lat: { decimals: 0, digits: 2 },
    lon: { decimals: 0, digits: 3 },
    text: { decimals: 0, digits: 3 },
    plain: { decimals: 1, digits: 2 },
};

/** Expedition's standard channels, in the order of their ids. */
export const CATALOGUE: readonly Channel[] = (table as Row[]).map((row) => ({ ...SHAPES[row.kind], ...row }));

export function getChannel(id: number): Channel {
    return CATALOGUE[id] ?? { id, label: `Channel ${id}`, name: `Channel ${id}`, unit: '', kind: 'plain', decimals: 2, digits: 2 };
}

/** Whether only the boat knows what the channel is: a user channel, or an id beyond the table. */
export function isUserChannel(id: number): boolean {
    return (id >= FIRST_USER_ID && id <= LAST_USER_ID) || id >= CATALOGUE.length;
}
