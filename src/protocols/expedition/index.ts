import { CATALOGUE } from '@/channels/catalogue';
import { DEPTH, LAT, MAG_VAR } from '@/channels/ids';
import { checksumFault } from '../checksum';
import DataLine, { FIX_CHANNEL_IDS, isValidPosition } from '../DataLine';
import { DECIMAL_PATTERN } from '../decimal';
import type { DecodedLine, LineDecoder } from '../types';
import { isRequest } from './messages';
import convertFromWire from './units';

const LINE_START = /# *\w+ *[,*]/;
const WHOLE_NUMBER = /^ *\d{1,9}$/;

/** A boat number, then pairs of an id and a value that may be empty, then an optional empty field. */
const DATA_SHAPE = new RegExp(`^ *\\d+(?:, *\\d{1,9},(?: *${DECIMAL_PATTERN}|\\s*))*(?:,\\s*)?$`);

/** In Expedition's table, each longitude has the id after its latitude. */
const LATITUDE_IDS = CATALOGUE.filter(({ kind }) => kind === 'lat').map(({ id }) => id);

/** The non-empty values by channel id. */
function parsePairs(fields: string[]): Map<number, number> {
    const values = new Map<number, number>();
    for (let index = 2; index < fields.length; index += 2) {
        const value = parseFloat(fields[index]);
        if (!Number.isNaN(value)) values.set(parseInt(fields[index - 1], 10), value);
    }
    return values;
}

function addWireValue(line: DataLine, channelId: number, value: number): void {
    const channel = CATALOGUE[channelId];
    // A variation of exactly 0 means that the sender does not know it.
    if (channelId === MAG_VAR && value === 0) return;

    if (!channel) line.addValue(channelId, value);
    else if (channelId === DEPTH) line.addDepth(value);
    else if (channel.kind === 'bearing') line.addBearing(channelId, value, 'magnetic');
    else line.addValue(channelId, convertFromWire(channel, value));
}

function createDataLine(values: Map<number, number>): DataLine {
    const line = new DataLine('', 0);
    values.forEach((value, channelId) => addWireValue(line, channelId, value));

    for (const latId of LATITUDE_IDS) {
        const lat = values.get(latId);
        const lon = values.get(latId + 1);
        if (lat === undefined || lon === undefined || isValidPosition(lat, lon)) continue;
        line.markUnavailable(latId === LAT ? FIX_CHANNEL_IDS : [latId, latId + 1]);
    }
    return line;
}

/** Decodes `#<boat>,<id>,<value>,…*CS`. Any other line with a valid checksum is a message. */
export default class ExpeditionDecoder implements LineDecoder {
    private readonly boatNumber: number;

    constructor(boatNumber: number = 0) {
        this.boatNumber = boatNumber;
    }

    decodeLine(line: string): DecodedLine {
        const startIndex = line.search(LINE_START);
        if (startIndex < 0) return { kind: 'dropped', cause: 'unknownFormat' };
        const starIndex = line.lastIndexOf('*');
        if (starIndex < startIndex) return { kind: 'dropped', cause: 'noChecksum' };

        // The checksum covers the hash, and with the rare *X suffix the asterisk too.
        const hasXSuffix = line[starIndex + 1]?.toUpperCase() === 'X';
        const cause = checksumFault(line, startIndex, hasXSuffix ? starIndex + 1 : starIndex);
        if (cause) return { kind: 'dropped', cause };

        const body = line.slice(startIndex + 1, starIndex);
        const fields = body.split(',');
        if (!WHOLE_NUMBER.test(fields[0])) {
            return { kind: isRequest(fields) ? 'request' : 'message', fields };
        }
        const boatNumber = Number(fields[0]);
        if (boatNumber !== this.boatNumber) return { kind: 'otherBoat', boatNumber };

        if (!DATA_SHAPE.test(body)) return { kind: 'dropped', cause: 'malformed' };
        return createDataLine(parsePairs(fields));
    }
}
