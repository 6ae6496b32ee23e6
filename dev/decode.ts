// Puts logs through the app's own pipeline and prints the last value of each channel.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { getChannel } from '@/channels/catalogue';
import { type North, NORTHS } from '@/channels/types';
import Intake from '@/live/intake';
import { SOURCE_TYPES, type SourceType } from '@/protocols/types';
import readLog, { type TimedText } from './boat/readLog';

const USAGE = 'Usage: npm run -s decode -- --source nmea|navigation [--north true|magnetic] FILE...';

function readDatagrams(file: string): TimedText[] {
    if (!file.toLowerCase().endsWith('.json')) return readLog(file).lines;
    const datagrams: unknown = JSON.parse(new TextDecoder().decode(readFileSync(file)));
    if (!v.is(v.array(v.string()), datagrams)) throw new Error('a .json file must be an array of strings, one for each datagram');
    return datagrams.map((text) => ({ text, at: 0 }));
}

function decode(file: string, source: SourceType, north: North): object {
    const intake = new Intake(source);
    const { readings } = intake;
    readings.setNorth(north);
    readDatagrams(file).forEach((datagram) => intake.receive({ address: '127.0.0.1', port: 1, ...datagram }));

    const numbers = readings.channelIds().filter((id) => readings.get(id)?.text === null).sort((a, b) => a - b);
    const values = Object.fromEntries(numbers.map((id) => [getChannel(id).label, readings.get(id)?.value]));
    return { file, lines: intake.lines, dropped: intake.dropped, values };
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
            console.log(JSON.stringify(decode(file, source, north)));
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
