import { getChannel } from '@/channels/catalogue';
import { BARO, HDG, TWA } from '@/channels/ids';
import { changeSettings } from '@/store/settings';
import { SUBSCRIBED } from '../../dev/scenes';
import { armAlarm, COMPASS, createDepth, getRaised, streamSentences } from '../../test/alarms';
import runApp, { wait } from '../../test/runApp';
import { createRule } from './rules';

const createWind = (direction) => `WIMWD,${direction},T,,M,12,N,,M`;
const createPressure = (hectopascals) => `WIXDR,P,${hectopascals / 1000},B,Barometer`;

let app;

const getEvents = () => app.state().alarms.events;

function armCustom(channelId, kind, limit) {
    armAlarm(app, 'custom', { ...createRule(getChannel(channelId)), id: 'custom', kind, limit, isArmed: true });
}

beforeEach(async () => {
    app = await runApp({ saved: { ...SUBSCRIBED, settings: { sourceType: 'nmea' } } });
});

test('nothing is raised before any data has come', async () => {
    ['shallow', 'strongWind', 'windShift', 'pressureFall', 'dataLost'].forEach((id) => armAlarm(app, id));
    await wait(600_000);
    expect(getEvents()).toEqual([]);
});

test('leaving Demo is not a loss of data', async () => {
    armAlarm(app, 'dataLost');
    app.dispatch(changeSettings({ demo: true }));
    await wait(2000);
    app.dispatch(changeSettings({ demo: false }));
    await wait(30_000);
    expect(getRaised(app)).toEqual([]);
});

test('data lost is raised after 10 s without a packet', async () => {
    armAlarm(app, 'dataLost');
    await streamSentences(app, 1, [COMPASS]);
    await wait(10_000);
    expect(getRaised(app)).toEqual(['dataLost limit']);
});

describe('the wind shift alarm, from 350°', () => {
    beforeEach(async () => {
        armAlarm(app, 'windShift');
        await streamSentences(app, 30, [createWind(350)]);
    });

    test.each([[5, []], [20, ['windShift limit']], [320, ['windShift limit']]])('at %d°', async (direction, expected) => {
        await streamSentences(app, 40, [createWind(direction)]);
        expect(getRaised(app)).toEqual(expected);
    });

    test('takes the new wind as its reference when it is silenced', async () => {
        await streamSentences(app, 40, [createWind(20)]);
        app.alarms.silence();
        await streamSentences(app, 700, [createWind(20)]);
        expect(getRaised(app)).toEqual([]);
    });
});

describe('with a barometer that sends once a minute', () => {
    const streamPressure = (minutes, fallPerMinute) => streamSentences(app, minutes * 60, (second) => (
        second % 60 === 0 ? [createPressure(1010 - second / 60 * fallPerMinute)] : [COMPASS]
    ));

    test('a fast fall is raised before there are three hours of data', async () => {
        armAlarm(app, 'pressureFall');
        await streamPressure(12, 0.5);
        expect(getRaised(app)).toEqual(['pressureFall limit']);
    });

    test('a fall from before the alarm was armed counts', async () => {
        await streamPressure(12, 0.5);
        armAlarm(app, 'pressureFall');
        await streamSentences(app, 100, [createPressure(1004)]);
        expect(getRaised(app)).toEqual(['pressureFall limit']);
    });

    test('its usual interval is no timeout', async () => {
        armCustom(BARO, 'low', 990);
        await streamPressure(4, 0);
        expect(getEvents()).toEqual([]);
    });

    test('three missed intervals are a timeout', async () => {
        armCustom(BARO, 'low', 990);
        await streamPressure(3, 0);
        await streamSentences(app, 122, [COMPASS]);
        expect(getRaised(app)).toEqual(['custom timeout']);
    });
});

test('a limit on a wind angle applies on port tack too', async () => {
    armCustom(TWA, 'high', 160);
    await streamSentences(app, 5, ['IIMWV,190,T,12,N,A']);
    expect(getRaised(app)).toEqual(['custom limit']);
});

test('a heading passes its limit across north', async () => {
    armCustom(HDG, 'high', 355);
    await streamSentences(app, 5, ['IIHDT,5,T']);
    expect(getRaised(app)).toEqual(['custom limit']);
});

test('a magnetic limit is not moved by switching the display to true', async () => {
    armCustom(HDG, 'high', 100);
    armAlarm(app, 'custom', { north: 'magnetic' });
    app.dispatch(changeSettings({ north: 'true' }));
    await streamSentences(app, 5, ['IIHDG,90,,,20,E']);
    expect(getRaised(app)).toEqual([]);
});

test('data lost comes before the timeouts that it causes', async () => {
    ['shallow', 'dataLost'].forEach((id) => armAlarm(app, id));
    await streamSentences(app, 2, [createDepth(12)]);
    await wait(11_000);
    expect(getRaised(app)).toEqual(['dataLost limit', 'shallow timeout']);
});
