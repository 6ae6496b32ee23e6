import { checksum } from '../checksum';

export interface Mark {
    name: string;
    /** Latitude and longitude as sent. Only ever compared. */
    place: string;
}

export type Message =
    | { kind: 'ack'; checksum: string }
    | { kind: 'activeMark'; mark: Mark }
    | { kind: 'channelName'; channelId: number; name: string }
    | { kind: 'sail'; channelId: number; name: string };

/** Expedition's own limit for a channel's name. */
export const MAX_NAME_LENGTH = 27;

export const SAIL_CHANNELS = new Map([['A', 269], ['M', 270], ['N', 271], ['E', 404]]);

function tidyName(name: string = ''): string {
    return name.replace(/[^\x20-\x7e\xa0-\xff]/g, '').trim().slice(0, MAX_NAME_LENGTH);
}

const REQUEST = /^(G,|L,|S,GET|M,(QUERY|PING|NEXT|PREV|MOB))/i;

/** Whether the line is one that is sent to Expedition, and not by it. */
export function isRequest(fields: string[]): boolean {
    return REQUEST.test(fields.join());
}

/** A name that holds commas arrives as several fields. */
function joinName(fields: string[]): string {
    return tidyName(fields.filter((field) => field.trim() !== '').join());
}

/** What a line that is not data says, or null if it is of no use to us. */
export function readMessage(fields: string[]): Message | null {
    const [group, subject = ''] = fields.slice(0, 2).map((field) => field.trim().toUpperCase());
    if (group === 'ACK' && subject !== '') return { kind: 'ack', checksum: subject.padStart(2, '0') };
    if (group === 'M' && subject === 'ACTIVE' && fields.length >= 5) {
        // A name may hold commas, so the position is counted from the end.
        const lat = Math.max(3, fields.length - 3);
        const place = fields.slice(lat, lat + 2).map(Number).join();
        return { kind: 'activeMark', mark: { name: joinName(fields.slice(2, lat)), place } };
    }
    if (group !== 'S') return null;
    if (subject === 'CHANNELNAME' && /^\s*\d{1,9}\s*$/.test(fields[2] ?? '')) {
        const shortNameIndex = Math.max(4, fields.length - 1);
        const name = joinName(fields.slice(3, shortNameIndex)) || tidyName(fields[shortNameIndex]);
        return { kind: 'channelName', channelId: Number(fields[2]), name };
    }
    const channelId = SAIL_CHANNELS.get(subject);
    return channelId === undefined ? null : { kind: 'sail', channelId, name: joinName(fields.slice(2)) };
}

/** A line ready to send, and the checksum that its ACK will carry. */
export function frameLine(body: string): { line: string; checksum: string } {
    const sum = checksum(`#${body}`);
    return { line: `#${body}*${sum}\r\n`, checksum: sum };
}
