import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import situationAt from '@/live/demo/situation';
import { nmea } from '../test/lines';
import readLog from './boat/readLog';
import { expeditionLine, nmeaLines } from './boat/wire';

const folder = mkdtempSync(join(tmpdir(), 'luffline-'));
const decode = (...args) => spawnSync(process.execPath, ['--import', 'tsx', 'dev/decode.ts', ...args], { encoding: 'utf8' });

function save(name, text) {
    writeFileSync(join(folder, name), text);
    return join(folder, name);
}

afterAll(() => rmSync(folder, { recursive: true }));

test('prints a line for each log or list of datagrams, and names a file that is neither', () => {
    const log = save('a.log', `${nmea('HCHDG,4.0,,,11.5,W')}$IIMTW,1`);
    const list = save('b.json', JSON.stringify(['$IIMTW,1', '4.8,C*1E']));
    const { stdout, stderr, status } = decode('--source', 'NMEA', '--north', 'true', log, save('c.json', '{}'), list);
    expect(stdout.trim().split('\n').map((line) => JSON.parse(line))).toEqual([
        { file: log, lines: 2, dropped: 1, values: { 'HDG': 352.5, 'Mag Var': -11.5 } },
        { file: list, lines: 1, dropped: 0, values: { 'Sea Temp': 14.8 } },
    ]);
    expect([status, stderr]).toEqual([1, expect.stringMatching(/c\.json: .*array of strings/)]);
});

test.each([['nmea', nmeaLines], ['navigation', expeditionLine]])('a %s log is paced by its GPS times, through midnight', (sourceType, write) => {
    const text = Array.from({ length: 31 }, (_, step) => write(situationAt(step * 2, (86_380 + step * 2) * 1000))).join('');
    const log = readLog(save('paced.log', text));
    expect(log.sourceType).toBe(sourceType);
    expect(Math.abs(log.lines.at(-1).at - 61_000)).toBeLessThan(1200);
});
