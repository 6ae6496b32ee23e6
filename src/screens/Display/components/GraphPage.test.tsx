import { act, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { BSP } from '@/channels/ids';
import { palettes } from '@/components/Colors';
import Plot from '@/history/plot';
import { layoutOf, SUBSCRIBED } from '../../../../dev/scenes';
import { launch, layOut, press, wait } from '../../../../test/renderApp';
import Pager from './Pager';

async function launchGraph(windowMin = 1) {
    const page = { name: 'Speed', type: 'graph', windowMin, trend: 'ma', series: [BSP] };
    await launch({ ...SUBSCRIBED, settings: { demo: true }, pages: layoutOf(page) });
    await layOut();
}

async function countRedraws(seconds) {
    const draw = jest.spyOn(Plot.prototype, 'draw').mockClear();
    // React batches the updates within one `wait`, so each tick has its own.
    for (let tick = 0; tick < seconds * 2; tick++) await wait(500);
    return draw.mock.calls.length;
}

async function startSwipe() {
    const [detector] = screen.UNSAFE_getByType(Pager).findAllByType(GestureDetector);
    const swipe = createGestureController(detector.props.gesture);
    act(() => {
        swipe.begin();
        swipe.activate();
    });
    await wait(50);
    return swipe;
}

test.each([['above', 'green'], ['below', 'red']])('the shading %s the trend is %s', async (testID, tone) => {
    await launchGraph();
    expect(screen.UNSAFE_getByProps({ testID }).props.fill).toBe(palettes.dark[tone]);
});

test.each([[1, 16], [5, 8], [30, 2], [1440, 2]])('a %d-minute graph redraws %d times in 8 s', async (windowMin, expected) => {
    await launchGraph(windowMin);
    expect(await countRedraws(8)).toBe(expected);
});

describe('a graph', () => {
    beforeEach(() => launchGraph());

    test('does not redraw during a swipe', async () => {
        await startSwipe();
        expect(await countRedraws(2)).toBe(0);
    });

    test('redraws again after a swipe', async () => {
        const swipe = await startSwipe();
        act(() => swipe.end({ translationX: 0, velocityX: 0 }));
        await wait(500);
        expect(await countRedraws(2)).toBe(4);
    });

    test('does not redraw under another screen', async () => {
        await press('Settings');
        expect(await countRedraws(2)).toBe(0);
    });

    test('does not redraw after it is unmounted', async () => {
        screen.unmount();
        expect(await countRedraws(2)).toBe(0);
    });
});
