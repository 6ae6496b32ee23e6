import { exp } from '../../test/lines';
import createPipeline from '../../test/pipeline';
import Countdown from './Countdown';

let pipeline;
let countdown;

const receiveTimer = (seconds, at) => pipeline.receiveText(exp(`0,204,${Math.round(seconds * 1e7)}`), at);
const getGunTime = () => Math.round(countdown.getSecondsLeft(0) * 1000);

describe('a 1 Hz timer with the gun at 63.1 s', () => {
    beforeEach(() => {
        pipeline = createPipeline('navigation');
        countdown = new Countdown(pipeline.readings);
        for (let second = 0; second <= 3; second++) receiveTimer(63.1 - second, second * 1000);
    });

    test.each([400, 900, 4000])('keeps the gun when a packet is %d ms late', (delayMs) => {
        receiveTimer(59.1, 4000 + delayMs);
        expect(getGunTime()).toBe(63_100);
    });

    test('keeps the gun when a late packet follows a lost one', () => {
        receiveTimer(58.1, 5900);
        expect(getGunTime()).toBe(63_100);
    });

    test.each([[60, 64_000], [58.5, 62_500], [300, 304_000]])(
        'follows a punctual change to %d s at once',
        (seconds, expectedGunTime) => {
            receiveTimer(seconds, 4000);
            expect(getGunTime()).toBe(expectedGunTime);
        },
    );

    test('follows a small Sync that was made during a dropout, once packets confirm it', () => {
        for (let second = 10; second <= 13; second++) receiveTimer(64 - second, second * 1000);
        expect(getGunTime()).toBe(64_000);
    });
});
