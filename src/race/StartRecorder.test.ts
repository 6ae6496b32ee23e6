import { setTimer } from '@/store/start/actions';
import { launchOnNmea, setLine } from '../../test/phoneStart';
import { wait } from '../../test/runApp';
import { createFixLines } from '../../test/start';

let app;

beforeEach(async () => {
    app = await launchOnNmea();
});

describe('the result', () => {
    const getResult = () => app.instruments.startRecorder.getResult(app.clock.now());

    /** The gun is 5.5 s after the first fix, which is 20 m below the line. */
    async function approach(fixCount, firstFixDelayMs = 0) {
        setLine(app);
        app.dispatch(setTimer(5.5 + firstFixDelayMs / 1000));
        await wait(firstFixDelayMs);
        for (let second = 0; second < 8; second++) {
            if (second < fixCount) app.receivePacket(createFixLines({ x: -20 + 3 * second, y: 100 }));
            await wait(1000);
        }
    }

    test.each([0, 150, 400, 900])('is the distance at the gun, with fixes %i ms after the ends', async (delayMs) => {
        await approach(8, delayMs);
        expect(getResult().belowMetres).toBeCloseTo(3.5, 1);
    });

    test('ends 30 s after the gun', async () => {
        await approach(8);
        await wait(28_000);
        expect(getResult()).toBeNull();
    });

    test('is absent if the link dropped before the gun', async () => {
        await approach(3);
        expect(getResult()).toBeNull();
    });
});
