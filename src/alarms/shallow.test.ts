import { changeSettings } from '@/store/settings';
import { SUBSCRIBED } from '../../dev/scenes';
import { armAlarm, COMPASS, createDepth, getRaised, streamSentences } from '../../test/alarms';
import runApp, { wait } from '../../test/runApp';

const NO_BOTTOM = 'SDDPT,,0';

let app;

const getEvents = () => app.state().alarms.events;

beforeEach(async () => {
    app = await runApp({ saved: { ...SUBSCRIBED, settings: { sourceType: 'nmea' } } });
});

describe('the shallow alarm', () => {
    beforeEach(() => armAlarm(app, 'shallow'));

    test('sounds and vibrates without a React tree', async () => {
        await streamSentences(app, 3, [createDepth(2.1)]);
        expect([app.sound.playTone, app.haptics.vibrate].every(({ mock }) => mock.calls.length > 0)).toBe(true);
    });

    test('ignores a spike', async () => {
        await streamSentences(app, 20, (second) => [createDepth(second === 5 ? 0.4 : 12)]);
        expect(getEvents()).toEqual([]);
    });

    test('is raised once while the depth hovers on the limit', async () => {
        await streamSentences(app, 120, (second) => [createDepth(second % 10 < 5 ? 2.9 : 3.1)]);
        expect(getEvents()).toHaveLength(1);
    });

    test('is raised in waves that lift every third sample above the limit', async () => {
        await streamSentences(app, 6, (second) => [createDepth([2.2, 2, 3.1][second % 3])]);
        expect(getRaised(app)).toEqual(['shallow limit']);
    });

    test.each([[6, []], [7, ['shallow limit']]])('%d samples of 0.3 m after 30 m raise %j', async (count, expected) => {
        await streamSentences(app, 1 + count, (second) => [createDepth(second === 0 ? 30 : 0.3)]);
        expect(getRaised(app)).toEqual(expected);
    });

    test.each([createDepth(60), NO_BOTTOM])('is raised although every other sample is %s', async (badSample) => {
        await streamSentences(app, 6, (second) => [second % 2 === 0 ? createDepth(2.1) : badSample]);
        expect(getRaised(app)).toEqual(['shallow limit']);
    });

    test('ignores two echoes with no bottom between them', async () => {
        await streamSentences(app, 8, (second) => [second % 6 === 0 ? createDepth(0.8) : NO_BOTTOM]);
        expect(getEvents()).toEqual([]);
    });

    test('ignores one echo while the bottom is lost in deep water', async () => {
        await streamSentences(app, 30, (second) => [{ 0: createDepth(120), 5: createDepth(8) }[second] ?? NO_BOTTOM]);
        expect(getEvents()).toEqual([]);
    });

    test('stays raised for a dead sounder when its limit is edited', async () => {
        await streamSentences(app, 15, (second) => [second < 3 ? createDepth(12) : COMPASS]);
        armAlarm(app, 'shallow', { limit: 4 });
        await streamSentences(app, 1, [COMPASS]);
        expect(getRaised(app)).toEqual(['shallow timeout']);
    });

    test('ends once the depth is beyond the margin', async () => {
        await streamSentences(app, 3, [createDepth(2.1)]);
        await streamSentences(app, 3, [createDepth(3.6)]);
        expect(getRaised(app)).toEqual([]);
    });

    test('logs the worst value', async () => {
        await streamSentences(app, 6, (second) => [createDepth([2.9, 2.5, 2.3, 1.8, 2.6, 9][second])]);
        expect(getEvents()).toMatchObject([{ cause: 'limit', worstValue: 1.8 }]);
    });

    test('keeps its physical limit after a change of units', async () => {
        app.dispatch(changeSettings({ depthUnit: 'ft' }));
        await streamSentences(app, 3, [createDepth(2.1)]);
        expect(getRaised(app)).toEqual(['shallow limit']);
    });

    test('is still armed after a restart', async () => {
        await wait(1000);
        app = await runApp({ stored: app.stored });
        await streamSentences(app, 3, [createDepth(2.1)]);
        expect(getRaised(app)).toEqual(['shallow limit']);
    });

    describe('once silenced', () => {
        beforeEach(async () => {
            await streamSentences(app, 3, [createDepth(2.1)]);
            app.alarms.silence();
            app.sound.playTone.mockClear();
        });

        test('is quiet for ten minutes', async () => {
            await streamSentences(app, 599, [createDepth(2.1)]);
            expect(app.sound.playTone).not.toHaveBeenCalled();
        });

        test('sounds again after ten minutes', async () => {
            await streamSentences(app, 601, [createDepth(2.1)]);
            expect(app.sound.playTone).toHaveBeenCalled();
        });

        test('stays quiet through one deeper sample', async () => {
            await streamSentences(app, 10, (second) => [createDepth(second === 2 ? 4.2 : 2.1)]);
            expect(app.sound.playTone).not.toHaveBeenCalled();
        });

        test('sounds again after a recovery', async () => {
            await streamSentences(app, 6, (second) => [createDepth(second < 3 ? 5 : 2.1)]);
            expect(app.sound.playTone).toHaveBeenCalled();
        });
    });

    test.each([
        ['the link is lost in deep water', 150, [], ['shallow timeout']],
        ['the sounder stops in 12 m', 12, [COMPASS], ['shallow timeout']],
        ['the sounder loses the bottom in 5 m', 5, [NO_BOTTOM], ['shallow timeout']],
        ['the sounder loses the bottom in 40 m', 40, [NO_BOTTOM], []],
        ['the sounder stops in 150 m', 150, [COMPASS], []],
    ])('when %s', async (_, lastDepth, laterBodies, expected) => {
        await streamSentences(app, 3, [createDepth(lastDepth)]);
        await (laterBodies.length > 0 ? streamSentences(app, 11, laterBodies) : wait(11_000));
        expect(getRaised(app)).toEqual(expected);
    });

    test('is not raised by a dropout of 8 s', async () => {
        await streamSentences(app, 3, [createDepth(12)]);
        await wait(8000);
        await streamSentences(app, 3, [createDepth(12)]);
        expect(getEvents()).toEqual([]);
    });

    test('is not raised by the time for which the app was frozen', async () => {
        await streamSentences(app, 3, [createDepth(12)]);
        app.clock.sleep(600_000);
        await wait(2000);
        expect(getEvents()).toEqual([]);
    });
});
