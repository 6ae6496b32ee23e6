import { getChannel } from '@/channels/catalogue';
import { BARO, HDG, TWA } from '@/channels/ids';
import { saveAlarmRule } from '@/store/alarms';
import { changeSettings } from '@/store/settings';
import { SUBSCRIBED } from '../../dev/scenes';
import { nmea } from '../../test/lines';
import runApp, { wait } from '../../test/runApp';
import { createRule } from './rules';

const COMPASS = 'IIHDT,90,T';
const NO_BOTTOM = 'SDDPT,,0';
const createDepth = (metres) => `SDDPT,${metres},0`;
const createWind = (direction) => `WIMWD,${direction},T,,M,12,N,,M`;
const createPressure = (hectopascals) => `WIXDR,P,${hectopascals / 1000},B,Barometer`;

let app;

const getRaised = () => app.alarms.raised.get().map(({ rule, cause }) => `${rule.id} ${cause}`);
const getEvents = () => app.state().alarms.events;

function arm(id, changes = {}) {
    app.dispatch(saveAlarmRule({ ...app.state().alarms.rules.entities[id], isArmed: true, ...changes }));
}

function armCustom(channelId, kind, limit) {
    arm('custom', { ...createRule(getChannel(channelId)), id: 'custom', kind, limit, isArmed: true });
}

/** Sends one packet a second. `bodies` is a list, or a function of the elapsed seconds. */
async function stream(seconds, bodies) {
    for (let second = 0; second < seconds; second++) {
        app.receivePacket((typeof bodies === 'function' ? bodies(second) : bodies).map(nmea).join(''));
        await wait(1000);
    }
}

beforeEach(async () => {
    app = await runApp({ saved: { ...SUBSCRIBED, settings: { sourceType: 'nmea' } } });
});

describe('the shallow alarm', () => {
    beforeEach(() => arm('shallow'));

    test('sounds and vibrates without a React tree', async () => {
        await stream(3, [createDepth(2.1)]);
        expect([app.sound.playTone, app.haptics.vibrate].every(({ mock }) => mock.calls.length > 0)).toBe(true);
    });

    test('ignores a spike', async () => {
        await stream(20, (second) => [createDepth(second === 5 ? 0.4 : 12)]);
        expect(getEvents()).toEqual([]);
    });

    test('is raised once while the depth hovers on the limit', async () => {
        await stream(120, (second) => [createDepth(second % 10 < 5 ? 2.9 : 3.1)]);
        expect(getEvents()).toHaveLength(1);
    });

    test('is raised in waves that lift every third sample above the limit', async () => {
        await stream(6, (second) => [createDepth([2.2, 2, 3.1][second % 3])]);
        expect(getRaised()).toEqual(['shallow limit']);
    });

    test.each([[6, []], [7, ['shallow limit']]])('%d samples of 0.3 m after 30 m raise %j', async (count, expected) => {
        await stream(1 + count, (second) => [createDepth(second === 0 ? 30 : 0.3)]);
        expect(getRaised()).toEqual(expected);
    });

    test.each([createDepth(60), NO_BOTTOM])('is raised although every other sample is %s', async (badSample) => {
        await stream(6, (second) => [second % 2 === 0 ? createDepth(2.1) : badSample]);
        expect(getRaised()).toEqual(['shallow limit']);
    });

    test('ignores two echoes with no bottom between them', async () => {
        await stream(8, (second) => [second % 6 === 0 ? createDepth(0.8) : NO_BOTTOM]);
        expect(getEvents()).toEqual([]);
    });

    test('ignores one echo while the bottom is lost in deep water', async () => {
        await stream(30, (second) => [{ 0: createDepth(120), 5: createDepth(8) }[second] ?? NO_BOTTOM]);
        expect(getEvents()).toEqual([]);
    });

    test('stays raised for a dead sounder when its limit is edited', async () => {
        await stream(15, (second) => [second < 3 ? createDepth(12) : COMPASS]);
        arm('shallow', { limit: 4 });
        await stream(1, [COMPASS]);
        expect(getRaised()).toEqual(['shallow timeout']);
    });

    test('ends once the depth is beyond the margin', async () => {
        await stream(3, [createDepth(2.1)]);
        await stream(3, [createDepth(3.6)]);
        expect(getRaised()).toEqual([]);
    });

    test('logs the worst value', async () => {
        await stream(6, (second) => [createDepth([2.9, 2.5, 2.3, 1.8, 2.6, 9][second])]);
        expect(getEvents()).toMatchObject([{ cause: 'limit', worstValue: 1.8 }]);
    });

    test('keeps its physical limit after a change of units', async () => {
        app.dispatch(changeSettings({ depthUnit: 'ft' }));
        await stream(3, [createDepth(2.1)]);
        expect(getRaised()).toEqual(['shallow limit']);
    });

    test('is still armed after a restart', async () => {
        await wait(1000);
        app = await runApp({ stored: app.stored });
        await stream(3, [createDepth(2.1)]);
        expect(getRaised()).toEqual(['shallow limit']);
    });

    describe('once silenced', () => {
        beforeEach(async () => {
            await stream(3, [createDepth(2.1)]);
            app.alarms.silence();
            app.sound.playTone.mockClear();
        });

        test('is quiet for ten minutes', async () => {
            await stream(599, [createDepth(2.1)]);
            expect(app.sound.playTone).not.toHaveBeenCalled();
        });

        test('sounds again after ten minutes', async () => {
            await stream(601, [createDepth(2.1)]);
            expect(app.sound.playTone).toHaveBeenCalled();
        });

        test('stays quiet through one deeper sample', async () => {
            await stream(10, (second) => [createDepth(second === 2 ? 4.2 : 2.1)]);
            expect(app.sound.playTone).not.toHaveBeenCalled();
        });

        test('sounds again after a recovery', async () => {
            await stream(6, (second) => [createDepth(second < 3 ? 5 : 2.1)]);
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
        await stream(3, [createDepth(lastDepth)]);
        await (laterBodies.length > 0 ? stream(11, laterBodies) : wait(11_000));
        expect(getRaised()).toEqual(expected);
    });

    test('is not raised by a dropout of 8 s', async () => {
        await stream(3, [createDepth(12)]);
        await wait(8000);
        await stream(3, [createDepth(12)]);
        expect(getEvents()).toEqual([]);
    });

    test('is not raised by the time for which the app was frozen', async () => {
        await stream(3, [createDepth(12)]);
        app.clock.sleep(600_000);
        await wait(2000);
        expect(getEvents()).toEqual([]);
    });
});

test('nothing is raised before any data has come', async () => {
    ['shallow', 'strongWind', 'windShift', 'pressureFall', 'dataLost'].forEach((id) => arm(id));
    await wait(600_000);
    expect(getEvents()).toEqual([]);
});

test('leaving Demo is not a loss of data', async () => {
    arm('dataLost');
    app.dispatch(changeSettings({ demo: true }));
    await wait(2000);
    app.dispatch(changeSettings({ demo: false }));
    await wait(30_000);
    expect(getRaised()).toEqual([]);
});

test('data lost is raised after 10 s without a packet', async () => {
    arm('dataLost');
    await stream(1, [COMPASS]);
    await wait(10_000);
    expect(getRaised()).toEqual(['dataLost limit']);
});

describe('the wind shift alarm, from 350°', () => {
    beforeEach(async () => {
        arm('windShift');
        await stream(30, [createWind(350)]);
    });

    test.each([[5, []], [20, ['windShift limit']], [320, ['windShift limit']]])('at %d°', async (direction, expected) => {
        await stream(40, [createWind(direction)]);
        expect(getRaised()).toEqual(expected);
    });

    test('takes the new wind as its reference when it is silenced', async () => {
        await stream(40, [createWind(20)]);
        app.alarms.silence();
        await stream(700, [createWind(20)]);
        expect(getRaised()).toEqual([]);
    });
});

describe('with a barometer that sends once a minute', () => {
    const streamPressure = (minutes, fallPerMinute) => stream(minutes * 60, (second) => (
        second % 60 === 0 ? [createPressure(1010 - second / 60 * fallPerMinute)] : [COMPASS]
    ));

    test('a fast fall is raised before there are three hours of data', async () => {
        arm('pressureFall');
        await streamPressure(12, 0.5);
        expect(getRaised()).toEqual(['pressureFall limit']);
    });

    test('a fall from before the alarm was armed counts', async () => {
        await streamPressure(12, 0.5);
        arm('pressureFall');
        await stream(100, [createPressure(1004)]);
        expect(getRaised()).toEqual(['pressureFall limit']);
    });

    test('its usual interval is no timeout', async () => {
        armCustom(BARO, 'low', 990);
        await streamPressure(4, 0);
        expect(getEvents()).toEqual([]);
    });

    test('three missed intervals are a timeout', async () => {
        armCustom(BARO, 'low', 990);
        await streamPressure(3, 0);
        await stream(122, [COMPASS]);
        expect(getRaised()).toEqual(['custom timeout']);
    });
});

test('a limit on a wind angle applies on port tack too', async () => {
    armCustom(TWA, 'high', 160);
    await stream(5, ['IIMWV,190,T,12,N,A']);
    expect(getRaised()).toEqual(['custom limit']);
});

test('a heading passes its limit across north', async () => {
    armCustom(HDG, 'high', 355);
    await stream(5, ['IIHDT,5,T']);
    expect(getRaised()).toEqual(['custom limit']);
});

test('a magnetic limit is not moved by switching the display to true', async () => {
    armCustom(HDG, 'high', 100);
    arm('custom', { north: 'magnetic' });
    app.dispatch(changeSettings({ north: 'true' }));
    await stream(5, ['IIHDG,90,,,20,E']);
    expect(getRaised()).toEqual([]);
});

test('data lost comes before the timeouts that it causes', async () => {
    ['shallow', 'dataLost'].forEach((id) => arm(id));
    await stream(2, [createDepth(12)]);
    await wait(11_000);
    expect(getRaised()).toEqual(['dataLost limit', 'shallow timeout']);
});
