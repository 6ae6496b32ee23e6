import { act, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { layoutOf, SUBSCRIBED } from '../dev/scenes';
import { exp } from '../test/lines';
import { launch, press, wait } from '../test/renderApp';

test('a packet reaches its tile, and looks stale at once after the phone has slept', async () => {
    const { socket, clock, system } = await launch();
    act(() => socket.receive(5001, exp('0,1,7.42')));
    await wait(20);
    expect(screen.getByText('7.4')).toHaveStyle({ color: '#ffffff', fontFamily: 'ChivoMono-Bold' });

    clock.sleep(600_000);
    act(() => system.foreground.emit(true));
    expect(screen.getByText('7.4')).toHaveStyle({ color: '#74797f' });
    expect(screen.getByTestId('tile-3')).toHaveTextContent(/10 min old/);
});

test('keep screen on and fullscreen are applied again on return to the foreground', async () => {
    const services = await launch({ settings: { pageLock: true } });
    jest.clearAllMocks();
    act(() => services.system.foreground.emit(true));
    expect(services.screen.setKeepAwake.mock.calls).toEqual([[true]]);
    expect(services.screen.setSystemBars.mock.calls).toEqual([[{ hidden: true, icons: 'light' }]]);
});

test('under page lock each request keeps the toolbar for another 8 s', async () => {
    const { system } = await launch({ settings: { pageLock: true } });
    act(() => system.pressBack());
    await wait(6000);
    act(() => system.pressBack());
    await wait(7900);
    expect(screen.getByText('Page lock')).toBeOnTheScreen();
    await wait(100);
    expect(screen.queryByText('Page lock')).toBeNull();
});

describe('a MOB hold', () => {
    let services;
    const countMobDatagrams = () => services.socket.sent.filter(({ text }) => text.includes('MOB')).length;

    beforeEach(async () => {
        services = await launch({ ...SUBSCRIBED, settings: { targetIp: '127.0.0.2', ackEnabled: false } });
        act(() => createGestureController('mob-press').begin());
    });

    test('sends MOB after 1 s', async () => {
        await wait(999);
        expect(countMobDatagrams()).toBe(0);
        await wait(1);
        expect(countMobDatagrams()).toBe(1);
    });

    test('reports that there was no fix', async () => {
        await wait(1000);
        expect(screen.getByText('No position yet. Waiting for a fix.')).toBeOnTheScreen();
    });

    test('is cancelled when the app is paused', async () => {
        await wait(600);
        act(() => services.system.foreground.emit(false));
        await wait(5000);
        expect(countMobDatagrams()).toBe(0);
    });
});

test.each([
    [[/TWD/], 'Orientation'],
    [[/TWD/, 'Add channel'], 'Boat speed'],
    [[/TWD/, 'Add page', /^Helm/, /^TWA/], '0–180 P/S'],
    [[/TWD/, 'Add page', /^Tactician/, /^TWA/, 'Arrange'], 'Columns wide'],
    [[/^Wind, page 1/], 'Brightness'],
    [['Commands', 'Custom'], 'Custom timer'],
    [['Commands', 'Sync', 'History', 'Clear'], 'Clear the history?'],
    [['Settings', /^Connection/, 'Test'], 'Channels found'],
    [['Settings', /^Connection/, 'Find my boat'], 'Listening…'],
    [['Settings', /^Connection/, 'Setup guide'], 'If it does not work'],
    [[/TWD/, 'Add page', /^Start/, 'Timer'], 'Kill Timer'],
    [['Settings', /^Boat/, /^Polar/], 'Type targets'],
    [['Settings', /^Boat/, /^Polar/, 'Type targets'], 'Save this wind'],
    [['Settings', /^Alarms/, 'Edit Shallow'], 'Save and turn on'],
    [['Settings', 'Start options'], 'Countdown signals'],
    [['Settings', /^Units/], 'Bearings'],
    [['Settings', 'Share or import'], 'Share my pages'],
    [['Settings', /^Subscription/], 'Manage'],
    [['Settings', 'About', 'Privacy policy'], 'What we collect'],
])('%s leads to "%s", where every text caps the system font scale', async (path, words) => {
    await launch({ ...SUBSCRIBED, settings: { demo: true }, pages: layoutOf({ name: 'Wind', type: 'graph', trend: 'ma', series: [6] }) });
    await press(...path);
    expect(screen.getByText(words)).toBeOnTheScreen();
    const unbounded = screen.UNSAFE_root.findAll(({ type, props }) => (
        ['Text', 'TextInput'].includes(type) && props.allowFontScaling !== false && !(props.maxFontSizeMultiplier <= 1.5)
    ));
    expect(unbounded.map(({ props }) => props.children).filter((text) => !/^\W$/.test(text))).toEqual([]);
});
