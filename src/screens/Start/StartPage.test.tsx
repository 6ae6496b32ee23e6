import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text as SvgText } from 'react-native-svg';
import { movePosition } from '@/channels/geo';
import { palettes } from '@/components/Colors';
import { changeBoatSettings } from '@/store/boat';
import { draftFromTemplate } from '@/store/pages/templates';
import { changeSettings } from '@/store/settings';
import { changeStartOptions } from '@/store/start';
import { setLineEnd, setTimer } from '@/store/start/actions';
import { layoutOf, SUBSCRIBED } from '../../../dev/scenes';
import { nmea } from '../../../test/lines';
import { launch, layOut, press, wait } from '../../../test/renderApp';
import { createFixLines, PIN } from '../../../test/start';

const PORT = 10_110;

let app;

const getReadout = (name) => screen.getByTestId(`start-${name}`);

function dispatch(action) {
    act(() => {
        app.runtime.store.dispatch(action);
    });
}

/** Sends one packet from a boat that heads north, `belowMetres` south of the middle of the line. */
async function sendFix({ belowMetres = 50, knots = 0, twd = 354 } = {}) {
    const wind = nmea(`WIMWD,${twd},T,,M,12,N,,M`) + nmea('IIMWV,40,T,12,N,A');
    act(() => app.socket.receive(PORT, createFixLines({ x: -belowMetres, y: 100 }, { knots }) + wind));
    await wait(500);
    await layOut();
}

async function sailThroughGun(belowMetres) {
    dispatch(setTimer(3));
    for (let count = 0; count < 25; count++) await sendFix({ belowMetres });
}

beforeEach(async () => {
    app = await launch({
        ...SUBSCRIBED,
        settings: { sourceType: 'nmea', listenPort: PORT, followRace: false },
        pages: layoutOf(draftFromTemplate('start', 'Start'), { name: 'Beat', phase: 'upwind' }),
    });
    dispatch(setLineEnd('port', PIN));
    dispatch(setLineEnd('starboard', movePosition(PIN, { x: 0, y: 200 })));
});

describe('the distance', () => {
    test.each([[2000, /m50$/], [3000, /—$/]])('after a dropout of %d ms is %s', async (dropoutMs, expected) => {
        await sendFix({ belowMetres: 50 });
        await wait(dropoutMs);
        expect(getReadout('distance')).toHaveTextContent(expected);
    });

    test('can be shown in boat lengths', async () => {
        dispatch(changeBoatSettings({ lengthMetres: 12 }));
        dispatch(changeStartOptions({ distanceUnit: 'lengths' }));
        await sendFix({ belowMetres: 30 });
        expect(getReadout('distance')).toHaveTextContent(/lengths2\.5$/);
    });

    test('is not rounded to zero while the boat is over', async () => {
        dispatch(setTimer(60));
        await sendFix({ belowMetres: -0.3 });
        expect(getReadout('distance')).toHaveTextContent('OVERm1');
    });

    test('does not say OVER after the gun', async () => {
        await sailThroughGun(4);
        await sendFix({ belowMetres: -20 });
        expect(getReadout('distance')).toHaveTextContent('Above linem20');
    });
});

test.each([[90, /EARLY/], [30, /LATE/]])('a minute from the line with %d s to go is %s', async (seconds, expected) => {
    dispatch(setTimer(seconds));
    await sendFix({ belowMetres: 185, knots: 6 });
    expect(getReadout('burn')).toHaveTextContent(expected);
});

test.each([
    [0, 'Square line'],
    [44, 'BOAT +13.9 lengths'],
    [46, 'Reaching start'],
])('a wind from %d° on an east-west line gives "%s"', async (twd, expected) => {
    await sendFix({ twd });
    expect(getReadout('bias')).toHaveTextContent(expected);
});

test.each([[70, 'red'], [50, 'amber']])(
    'a minute from the line with %d s to go, the position at the gun is %s',
    async (seconds, tone) => {
        dispatch(setTimer(seconds));
        await sendFix({ belowMetres: 185, knots: 6 });
        expect(screen.UNSAFE_getByType(SvgText).props).toMatchObject({
            children: 'at the gun',
            fill: palettes.dark[tone],
        });
    },
);

test('a ping sets the end at the bow, not at the antenna', async () => {
    dispatch(changeBoatSettings({ bowOffsetMetres: 8 }));
    await sendFix({ belowMetres: 8 });
    await press('Ping Stbd');
    expect(app.runtime.store.getState().start.boat.starboard).toMatchObject({
        lat: expect.closeTo(PIN.lat, 5),
        lon: expect.closeTo(movePosition(PIN, { x: 0, y: 100 }).lon, 5),
    });
});

test.each(['Ping Port', 'Swap ends'])('page lock removes the %s button', async (name) => {
    await sendFix({ twd: 180 });
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    dispatch(changeSettings({ pageLock: true }));
    expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen();
});

test('a line from an earlier day is questioned for its age before its direction', async () => {
    jest.setSystemTime(Date.now() + 48 * 3_600_000);
    await sendFix({ twd: 180 });
    expect(screen.getByRole('button', { name: 'Use it' })).toBeOnTheScreen();
});

describe('the timer dialog', () => {
    const getGunTimestamp = () => app.runtime.store.getState().start.boat.timer?.gunTimestamp;

    test.each([['+1 min', 60_000], ['−1 min', -60_000]])('%s moves the gun by %d ms', async (name, offsetMs) => {
        dispatch(setTimer(300));
        const expected = getGunTimestamp() + offsetMs;
        await press('Timer', name);
        expect(getGunTimestamp()).toBe(expected);
    });

    test('−1 min is disabled in the last minute', async () => {
        dispatch(setTimer(50));
        await press('Timer');
        expect(screen.getByRole('button', { name: '−1 min' })).toBeDisabled();
    });

    test('Gun at sets the gun by the phone\'s clock', async () => {
        jest.setSystemTime(new Date(2027, 5, 5, 14, 0));
        await press('Timer', 'Gun at…');
        fireEvent.changeText(screen.getByLabelText('Time of the gun'), '14:05');
        fireEvent(screen.getByLabelText('Time of the gun'), 'submitEditing');
        await wait(0);
        expect(new Date(getGunTimestamp())).toEqual(new Date(2027, 5, 5, 14, 5));
    });
});

describe('when Follow the race has left the page at the gun', () => {
    beforeEach(async () => {
        dispatch(changeSettings({ followRace: true }));
        await sailThroughGun(4);
    });

    test('a banner shows the result', () => {
        expect(screen.getByText('Start: 4 m below')).toBeOnTheScreen();
    });

    test('turning Follow the race off removes the banner', () => {
        dispatch(changeSettings({ followRace: false }));
        expect(screen.queryByText(/^Start: /)).not.toBeOnTheScreen();
    });
});
