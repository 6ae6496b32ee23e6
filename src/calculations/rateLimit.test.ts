import { TARG_BSP, TWA, TWS } from '@/channels/ids';
import { createSimulatedBoat, SUBSCRIBED } from '../../dev/scenes';
import { exp } from '../../test/lines';
import runApp, { wait } from '../../test/runApp';

describe('when the wind rises 100 ms after a target was calculated', () => {
    let app;
    let firstTarget;

    const sendWind = (tws) => app.receivePacket(exp(`0,${TWA},40,${TWS},${tws}`));
    const getTarget = () => app.instruments.readings.get(TARG_BSP).value;

    beforeEach(async () => {
        app = await runApp({ saved: { ...SUBSCRIBED, boat: createSimulatedBoat() } });
        sendWind(8);
        firstTarget = getTarget();
        await wait(100);
        sendWind(16);
    });

    test('the target is not recalculated for that packet', () => {
        expect(getTarget()).toBe(firstTarget);
    });

    test('the target is recalculated within 500 ms, without another packet', async () => {
        await wait(500);
        expect(getTarget()).toBeGreaterThan(firstTarget);
    });

    test('a return to the foreground recalculates it at once', () => {
        app.system.foreground.emit(true);
        expect(getTarget()).toBeGreaterThan(firstTarget);
    });
});
