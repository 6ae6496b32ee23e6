import { nmea } from '../../test/lines';
import runApp, { wait } from '../../test/runApp';

test.each([[2, 'noData'], [3, 'traffic']])('after %d s of unused sentences, the problem is %s', async (seconds, kind) => {
    const app = await runApp({ saved: { settings: { sourceType: 'nmea' } } });
    for (let second = 0; second < seconds; second++) {
        app.receivePacket(nmea('GPGSV,1,1,00'));
        await wait(1000);
    }
    expect(app.instruments.link.problem.get()).toMatchObject({ kind });
});
