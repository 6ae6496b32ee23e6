import { movePosition } from '@/channels/geo';
import { BELOW_LINE } from '@/channels/ids';
import { changeSettings } from '@/store/settings';
import { confirmDownwindStart, setLineEnd, swapLineEnds } from '@/store/start/actions';
import { nmea } from '../../test/lines';
import { getValue, launchOnNmea, reboot, setLine } from '../../test/phoneStart';
import { wait } from '../../test/runApp';
import { createFixLines, PIN } from '../../test/start';

let app;

beforeEach(async () => {
    app = await launchOnNmea();
});

describe('a line that faces downwind', () => {
    const SOUTHERLY = nmea('WIMWD,180,T,,M,12,N,,M');

    async function sendFixes(count, windLine) {
        for (let index = 0; index < count; index++) {
            app.receivePacket(createFixLines({ x: 50, y: 100 }) + windLine);
            await wait(1000);
        }
    }

    beforeEach(async () => {
        setLine(app);
        await sendFixes(2, SOUTHERLY);
    });

    test('gives tiles no distance', () => {
        expect(getValue(app, BELOW_LINE)).toBeNull();
    });

    test('still gives none after the wind sensor fails', async () => {
        await sendFixes(30, '');
        expect(getValue(app, BELOW_LINE)).toBeNull();
    });

    test('still gives none after a restart without wind', async () => {
        app = await reboot(app, 60_000);
        await sendFixes(2, '');
        expect(getValue(app, BELOW_LINE)).toBeNull();
    });

    test('still gives none after Demo, without wind', async () => {
        app.dispatch(changeSettings({ demo: true }));
        await wait(2000);
        app.dispatch(changeSettings({ demo: false }));
        await sendFixes(2, '');
        expect(getValue(app, BELOW_LINE)).toBeNull();
    });

    test('gives none again when a swap is undone without wind', async () => {
        const undoAction = app.dispatch(swapLineEnds());
        await sendFixes(15, '');
        app.dispatch(undoAction);
        expect(getValue(app, BELOW_LINE)).toBeNull();
    });

    test('gives none at the moment that an end is pinged again', () => {
        app.dispatch(setLineEnd('port', movePosition(PIN, { x: 1, y: 0 })));
        expect(getValue(app, BELOW_LINE)).toBeNull();
    });

    test('puts a boat to leeward below the line once the ends are swapped', () => {
        app.dispatch(swapLineEnds());
        expect(getValue(app, BELOW_LINE)).toBeCloseTo(50, 0);
    });

    test('puts a boat to leeward over the line once it is confirmed', () => {
        app.dispatch(confirmDownwindStart());
        expect(getValue(app, BELOW_LINE)).toBeCloseTo(-50, 0);
    });
});
