import { BSP } from '@/channels/ids';
import { exp, nmea } from '../../test/lines';
import runApp, { wait } from '../../test/runApp';
import { discoverSources, testPort } from './discovery';

let app;

beforeEach(async () => {
    app = await runApp();
});

test('Test names why lines were dropped', () => {
    const scan = testPort(app.instruments.sources, 5001, 'navigation');
    app.receivePacket(`${exp('0,1,7')}#0,5,12\r\n`);
    expect(scan.getReport()).toMatchObject({ packetCount: 1, channelIds: [1], dropCounts: { noChecksum: 1 } });
});

test('the display keeps its port after Test stops', () => {
    testPort(app.instruments.sources, 5001, 'navigation').stop();
    app.receivePacket(exp('0,1,8'));
    expect(app.instruments.readings.get(BSP).value).toBe(8);
});

test('discovery finds both formats', async () => {
    const scan = discoverSources(app.instruments.sources, 5001);
    await wait(0);
    app.socket.receive(1457, nmea('IIHDT,10,T'));
    app.socket.receive(5010, exp('0,1,7,5,12'));
    expect(scan.getReport().sources).toMatchObject([
        { port: 1457, sourceType: 'nmea', channelCount: 1 },
        { port: 5010, sourceType: 'navigation', channelCount: 2 },
    ]);
});
