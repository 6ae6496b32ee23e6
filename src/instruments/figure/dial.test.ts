import { exp, nmea } from '../../../test/lines';
import runApp, { wait } from '../../../test/runApp';
import { CARD_BEARINGS_QUERY, createBowAnglesQuery } from './dial';

const PORT_TACK = exp('0,13,350,4,-45,2,-28,237,42,79,260,106,10,11,80');

const readDial = ({ instruments, clock }) => ({
    ...createBowAnglesQuery(0).read(instruments, clock.now()),
    ...CARD_BEARINGS_QUERY.read(instruments, clock.now()),
});

test('every needle has its angle, with the target on the current tack', async () => {
    const app = await runApp();
    app.receivePacket(PORT_TACK);
    expect(readDial(app)).toMatchObject({
        north: 10, trueWind: -45, apparentWind: -28, target: -42, otherTack: 260, mark: 10, current: 80,
    });
});

test('only needles with a fresh value show', async () => {
    const app = await runApp();
    app.receivePacket(PORT_TACK);
    await wait(11_000);
    app.receivePacket(exp('0,2,-28,106,10'));
    expect(readDial(app)).toMatchObject({
        north: null, trueWind: null, apparentWind: -28, target: null, otherTack: null, mark: null, current: null,
    });
});

test('a true bearing is not drawn against a magnetic heading', async () => {
    const app = await runApp({ saved: { settings: { sourceType: 'nmea' } } });
    app.receivePacket(nmea('IIHDM,200.0,M') + nmea('IIVDR,100.0,T,,M,1.0,N'));
    expect(app.instruments.readings.get(11).north).toBe('true');
    expect(readDial(app).current).toBeNull();
});
