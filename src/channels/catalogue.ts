import { BARO_TENDENCY, SHIFT, TOP_GUST } from './ids';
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

/** Every channel gets the same fields in the same order, which Hermes reads faster. */
function createChannel({ id, label, name, unit, kind, decimals, digits, sentIn }: Row): Channel {
    const shape = SHAPES[kind];
    return { id, label, name, unit, kind, decimals: decimals ?? shape.decimals, digits: digits ?? shape.digits, sentIn };
}

/** Expedition's standard channels, in the order of their ids. */
export const CATALOGUE: readonly Channel[] = (table as Row[]).map(createChannel);

/** The channels that only the phone produces. */
const LOCAL_CHANNELS: readonly Channel[] = [
    createChannel({
        id: SHIFT, label: 'Shift', name: 'Wind shift: lift or header', kind: 'angle', unit: '°', decimals: 0,
    }),
    createChannel({
        id: BARO_TENDENCY, label: 'Baro 3 h', name: 'Pressure change in three hours', kind: 'plain', unit: 'hPa',
    }),
    createChannel({
        id: TOP_GUST, label: 'Top Gust 3 h', name: 'Highest true wind speed in three hours', kind: 'speed', unit: 'kn',
    }),
];

export const BUILT_IN_CHANNELS = [...CATALOGUE, ...LOCAL_CHANNELS];

const CHANNELS_BY_ID = new Map(BUILT_IN_CHANNELS.map((channel) => [channel.id, channel]));

function createUnknownChannel(id: number): Channel {
    const label = `Channel ${id}`;
    return { id, label, name: label, unit: '', kind: 'plain', decimals: 2, digits: 2 };
}

export function getChannel(id: number): Channel {
    return CHANNELS_BY_ID.get(id) ?? createUnknownChannel(id);
}

export function isLocalChannel(id: number): boolean {
    return LOCAL_CHANNELS.some((channel) => channel.id === id);
}

/** Whether only the boat knows what the channel is: a user channel, or an id beyond the table. */
export function isUserChannel(id: number): boolean {
    return (id >= FIRST_USER_ID && id <= LAST_USER_ID) || !CHANNELS_BY_ID.has(id);
}
