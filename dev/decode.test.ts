import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import situationAt from '@/sources/demo/situation';
import { nmea } from '../test/lines';
import { getPolarPath } from '../test/polars';
import readLog from './boat/readLog';
import { expeditionLine, nmeaLines } from './boat/wire';

const folder = mkdtempSync(join(tmpdir(), 'luffline-'));
const decode = (...args) => spawnSync(process.execPath, ['--import', 'tsx', 'dev/decode.ts', ...args], { encoding: 'utf8' });

function save(name, text) {
    writeFileSync(join(folder, name), text);
    return join(folder, name);
}

afterAll(() => rmSync(folder, { recursive: true }));

function decodeJson(datagrams) {
    return JSON.parse(decode('--source', 'nmea', save('list.json', JSON.stringify(datagrams))).stdout);
}

test('a log gives its counts, and its sent and calculated values', () => {
    const file = save('a.log', `${nmea('HCHDG,4.0,,,11.5,W')}$IIMTW,1`);
    const { stdout } = decode('--source', 'NMEA', '--north', 'true', file);
    expect(JSON.parse(stdout)).toEqual({
        file, lines: 2, dropped: 1, values: { 'HDG': 352.5, 'Course': 352.5, 'Mag Var': -11.5 }, stale: [],
    });
});

test('each string in a .json file is one datagram', () => {
    expect(decodeJson(['$IIMTW,1', '4.8,C*1E']).values).toEqual({ 'Sea Temp': 14.8 });
});

test('timed datagrams give the channels that are stale after the last one', () => {
    const datagrams = [nmea('IIMTW,15,C'), { at: 10_001, from: '127.0.0.2:4000', text: nmea('SDDPT,5,0') }];
    expect(decodeJson(datagrams).stale).toEqual(['Sea Temp']);
});

test.each([
    ['{}', /bad\.json: .*array of strings/],
    ['["a", { "at": "soon", "text": "b" }]', /bad\.json: datagram 2: "at" must be a time/],
])('the file %s is refused with its cause', (text, expectedMessage) => {
    const { status, stderr } = decode('--source', 'nmea', save('bad.json', text));
    expect({ status, stderr }).toEqual({ status: 1, stderr: expect.stringMatching(expectedMessage) });
});

test('--polar adds the targets', () => {
    const file = save('wind.log', nmea('IIMWV,41,T,10,N,A'));
    const { stdout } = decode('--source', 'nmea', '--polar', getPolarPath('orc-diagonal.csv'), file);
    expect(JSON.parse(stdout).values).toMatchObject({ 'Targ BSP': 6.43, 'Targ TWA': 39 });
});

test('a refused polar exits with 1 and the cause', () => {
    const { status, stderr } = decode(
        '--source',
        'nmea',
        '--polar',
        save('bad.pol', 'TWA 6 8\n40 4 5\n90 6'),
        'any.log',
    );
    expect({ status, stderr }).toEqual({
        status: 1,
        stderr: expect.stringContaining('Line 3: the table has 2 wind speeds'),
    });
});

test.each([['nmea', nmeaLines], ['navigation', expeditionLine]])('a %s log is paced by its GPS times, through midnight', (sourceType, write) => {
    const text = Array.from({ length: 31 }, (_, step) => write(situationAt(step * 2, (86_380 + step * 2) * 1000))).join('');
    const log = readLog(save('paced.log', text));
    expect(log.sourceType).toBe(sourceType);
    expect(Math.abs(log.lines.at(-1).at - 61_000)).toBeLessThan(1200);
});
