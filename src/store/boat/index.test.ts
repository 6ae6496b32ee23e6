import { TARG_BSP } from '@/channels/ids';
import { changeSettings } from '@/store/settings';
import { changeBoatSettings, saveTypedTarget, setImportedPolar } from '.';
import { SUBSCRIBED } from '../../../dev/scenes';
import { exp } from '../../../test/lines';
import { readCurves } from '../../../test/polars';
import runApp, { wait } from '../../../test/runApp';

const POLAR = { name: 'ours.txt', curves: readCurves('orc-certificate.txt') };
const TARGET = { tws: 10, upwind: { twa: 40, bsp: 6.5 }, downwind: null };

test('the polar, the targets and the settings survive a restart', async () => {
    const app = await runApp({ saved: SUBSCRIBED });
    [setImportedPolar(POLAR), saveTypedTarget(TARGET), changeBoatSettings({ lengthMetres: 12.2 })].forEach(app.dispatch);
    await wait(1000);
    expect((await runApp({ stored: app.stored })).state().boat).toEqual(app.state().boat);
});

test('a typed target replaces the one for the same wind', async () => {
    const app = await runApp({ saved: SUBSCRIBED });
    app.dispatch(saveTypedTarget({ ...TARGET, upwind: { twa: 45, bsp: 6 } }));
    app.dispatch(saveTypedTarget(TARGET));
    expect(app.state().boat.typedTargets).toEqual([TARGET]);
});

test.each([
    ['a subscriber', SUBSCRIBED, 6.5],
    ['a free user', {}, undefined],
])('the target speed of %s', async (_, saved, expected) => {
    const app = await runApp({ saved });
    app.dispatch(saveTypedTarget(TARGET));
    app.receivePacket(exp('0,4,41,5,10'));
    expect(app.instruments.readings.get(TARG_BSP)?.value).toBe(expected);
});

test('Demo calculates targets from its own polar', async () => {
    const app = await runApp({ saved: SUBSCRIBED });
    app.dispatch(saveTypedTarget({ tws: 5, upwind: { twa: 40, bsp: 1 }, downwind: { twa: 140, bsp: 1 } }));
    app.dispatch(changeSettings({ demo: true }));
    await wait(1000);
    const { value, origin } = app.instruments.readings.get(TARG_BSP);
    expect({ isPlausible: value > 6, kind: origin.kind }).toEqual({ isPlausible: true, kind: 'calculation' });
});
