// Puts logs through the app's own pipeline and prints the last value of each channel.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { type Boat, DEFAULT_BOAT } from '@/calculations/boat';
import { getChannel } from '@/channels/catalogue';
import { type North, NORTHS } from '@/channels/types';
import Pipeline from '@/instruments/Pipeline';
import { isFresh } from '@/live/freshness';
import { SOURCE_TYPES, type SourceType } from '@/protocols/types';
import type { Datagram } from '@/services';
import { BOW_OFFSET_LIMITS } from '@/store/boat/types';
import { boundedNumber } from '@/store/schema';
import readLog from './boat/readLog';
import parseDatagrams, { DEFAULT_SENDER } from './parseDatagrams';
import readPolar from './readPolar';

const USAGE =
    'Usage: npm run -s decode -- --source nmea|navigation [--north true|magnetic] [--polar FILE] [--bow-offset METRES] FILE...';

function readDatagrams(file: string): Datagram[] {
    if (file.toLowerCase().endsWith('.json')) {
        return parseDatagrams(JSON.parse(new TextDecoder().decode(readFileSync(file))));
    }
    return readLog(file).lines.map((line) => ({ ...DEFAULT_SENDER, ...line }));
}

function decodeFile(file: string, sourceType: SourceType, north: North, boat: Boat): object {
    const pipeline = new Pipeline({ sourceType });
    const { readings, decoder: { statistics } } = pipeline;
    const datagrams = readDatagrams(file);
    readings.setNorth(north);
    pipeline.setBoat(boat);
    datagrams.forEach((datagram) => pipeline.processPacket(datagram));

    const endAt = datagrams.at(-1)?.at ?? 0;
    pipeline.flush(endAt);
    const values: Record<string, number> = {};
    const stale: string[] = [];
    for (const channelId of readings.getChannelIds().sort((a, b) => a - b)) {
        const reading = readings.get(channelId);
        if (!reading || reading.text !== null) continue;

        const { label } = getChannel(channelId);
        values[label] = reading.value;
        if (!isFresh(reading, endAt)) stale.push(label);
    }
    return { file, lines: statistics.lineCount, dropped: statistics.droppedCount, values, stale };
}

function parseBowOffset(text: string): number {
    const metres = text.trim() === '' ? NaN : Number(text.replace(',', '.'));
    if (v.is(boundedNumber(BOW_OFFSET_LIMITS), metres)) return metres;
    throw new Error(
        `--bow-offset must be from ${BOW_OFFSET_LIMITS.min} to ${BOW_OFFSET_LIMITS.max} metres, not "${text}"`,
    );
}

/** Returns null, and sets the exit code, if `read` throws. */
function tryReading<Result>(file: string, read: (file: string) => Result): Result | null {
    try {
        return read(file);
    } catch (error) {
        console.error(`${file}: ${(error as Error).message}`);
        process.exitCode = 1;
        return null;
    }
}

function main(): void {
    const { values, positionals: files } = parseArgs({
        options: {
            'source': { type: 'string', default: '' },
            'north': { type: 'string', default: 'magnetic' },
            'polar': { type: 'string' },
            'bow-offset': { type: 'string', default: '0' },
        },
        allowPositionals: true,
    });
    const source = v.parse(v.picklist(SOURCE_TYPES, '--source must be nmea or navigation'), values.source.trim().toLowerCase());
    const north = v.parse(v.picklist(NORTHS, '--north must be true or magnetic'), values.north.trim().toLowerCase());
    const bowOffsetMetres = parseBowOffset(values['bow-offset']);
    if (files.length === 0) throw new Error('Name at least one file');

    const polar = values.polar === undefined ? DEFAULT_BOAT.polar : tryReading(values.polar, readPolar);
    if (!polar) return;

    const boat = { ...DEFAULT_BOAT, polar, bowOffsetMetres };
    for (const file of files) {
        const result = tryReading(file, () => decodeFile(file, source, north, boat));
        if (result) console.log(JSON.stringify(result));
    }
}

try {
    main();
} catch (error) {
    console.error(`${(error as Error).message}\n${USAGE}`);
    process.exitCode = 2;
}
