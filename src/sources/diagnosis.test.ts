import { BSP } from '@/channels/ids';
import { changeSettings } from '@/store/settings';
import { exp, nmea } from '../../test/lines';
import runApp, { wait } from '../../test/runApp';
import SourceProbe from './SourceProbe';

const AIS = '!AIVDM,1,1,,A,1000000000000000000000000000,0*27\r\n';

async function streamText(sourceType, text) {
    const app = await runApp({ saved: { settings: { sourceType } } });
    const probe = new SourceProbe(app.instruments.sources, { kind: 'udp', port: 5001 }, { sourceType });
    for (let second = 0; second < 4; second++) {
        app.receivePacket(text);
        await wait(1000);
    }
    return { app, report: probe.getReport() };
}

test.each([
    ['navigation', exp('1,1,7'), { kind: 'otherBoat', boatNumber: 1 }],
    ['navigation', nmea('IIHDT,10,T'), { kind: 'otherFormat', sourceType: 'nmea' }],
    ['navigation', exp('ACK,53'), { cause: 'message' }],
    ['navigation', exp('M,QUERY'), { kind: 'noData' }],
    ['navigation', nmea('PCDIN,01F119,00000000,0F,2AAF00D1067414FF'), { cause: 'nmea2000' }],
    ['nmea', exp('M,QUERY'), { kind: 'noData' }],
    ['nmea', AIS, { cause: 'ais' }],
    ['nmea', AIS + nmea('GPRMC,120000,V,,,,,,,080127,,,N'), { cause: 'noFix' }],
    ['nmea', nmea('GPGSV,1,1,00'), { cause: 'unused' }],
    ['nmea', '$IIHDT,10,T*00\r\n', { cause: 'badChecksum' }],
    ['nmea', '10:00:00.000 R 09FD0205 FF 58 02 AE 1E 02 FF FF\r\n', { cause: 'nmea2000' }],
    ['nmea', 'A000057.067 05FF2 1FD02 FF5802AE1E02FFFF', { cause: 'nmea2000' }],
    ['nmea', nmea('MXPGN,01F801,2801,C1308AC40C5DE343'), { cause: 'nmea2000' }],
    ['nmea', '!PDGY,130306,2,5,255,1.0,/1gCrh4C//8=\r\n', { cause: 'nmea2000' }],
    ['nmea', '{"$source":"can0","value":6.1}', { cause: 'unknownFormat' }],
    ['navigation', '{"colour":"#fff","value":6.1}', { cause: 'unknownFormat' }],
])('as %s, the banner and Test diagnose %j as %j', async (sourceType, text, expected) => {
    const { app, report } = await streamText(sourceType, text);
    expect(report.diagnosis).toMatchObject(expected);
    expect(app.instruments.link.problem.get()).toEqual(report.diagnosis);
});

test('each datagram of an unknown format is counted, though it has no line end', async () => {
    const { report } = await streamText('nmea', '{"value":6.1}');
    expect(report.dropCounts).toEqual({ unknownFormat: 4 });
});

test('an echoed query does not count as a packet', async () => {
    const { app, report } = await streamText('navigation', exp('M,QUERY'));
    expect(report.packetCount).toBe(0);
    expect(app.instruments.link.status.get().health).toBe('lost');
});

test('choosing another boat number shows that boat', async () => {
    const app = await runApp();
    app.dispatch(changeSettings({ boatNumber: 1 }));
    app.receivePacket(exp('1,1,7') + exp('0,1,9'));
    expect(app.instruments.readings.get(BSP).value).toBe(7);
});

test('Test reports a port that is in use', async () => {
    const app = await runApp({ prepare: ({ socket }) => socket.busyPorts.add(5001) });
    const probe = new SourceProbe(app.instruments.sources, { kind: 'udp', port: 5001 }, { sourceType: 'nmea' });
    expect(probe.getReport().diagnosis).toMatchObject({ kind: 'port', fault: 'inUse' });
});
