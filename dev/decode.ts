// Puts logs through the app's own pipeline and prints the last value of each channel.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { getChannel } from '@/channels/catalogue';
import { type North, NORTHS } from '@/channels/types';
import Pipeline from '@/instruments/Pipeline';
import { isFresh } from '@/live/freshness';
import { SOURCE_TYPES, type SourceType } from '@/protocols/types';
import type { Datagram } from '@/services';
import readLog from './boat/readLog';
import parseDatagrams, { DEFAULT_SENDER } from './parseDatagrams';

const USAGE = 'Usage: npm run -s decode -- --source nmea|navigation [--north true|magnetic] FILE...';

function readDatagrams(file: string): Datagram[] {
    if (file.toLowerCase().endsWith('.json')) {
        return parseDatagrams(JSON.parse(new TextDecoder().decode(readFileSync(file))));
    }
    return readLog(file).lines.map((line) => ({ ...DEFAULT_SENDER, ...line }));
}

function decodeFile(file: string, sourceType: SourceType, north: North): object {
    const pipeline = new Pipeline({ sourceType });
    const { readings, decoder: { statistics } } = pipeline;
    const datagrams = readDatagrams(file);
    readings.setNorth(north);
    datagrams.forEach((datagram) => pipeline.processPacket(datagram));

    const endAt = datagrams.at(-1)?.at ?? 0;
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

function main(): void {
    const { values, positionals: files } = parseArgs({
        options: { source: { type: 'string', default: '' }, north: { type: 'string', default: 'magnetic' } },
        allowPositionals: true,
    });
    const source = v.parse(v.picklist(SOURCE_TYPES, '--source must be nmea or navigation'), values.source.trim().toLowerCase());
    const north = v.parse(v.picklist(NORTHS, '--north must be true or magnetic'), values.north.trim().toLowerCase());
    if (files.length === 0) throw new Error('Name at least one file');

    files.forEach((file) => {
        try {
            console.log(JSON.stringify(decodeFile(file, source, north)));
        } catch (error) {
            console.error(`${file}: ${(error as Error).message}`);
            process.exitCode = 1;
        }
    });
}

try {
    main();
} catch (error) {
    console.error(`${(error as Error).message}\n${USAGE}`);
    process.exitCode = 2;
}
