// Renders the app on React Native's Android code, which compiles styles differently from a browser.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import App from '@/App';
import { BOUNCE_INTERVAL_MS } from '@/hooks/useBounceDetector';
import createRuntime from '@/runtime';
import { asStored } from '../dev/scenes';
import createServices from './services';

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

let consoleErrors;

export async function layOut() {
    await wait(100);
    screen.UNSAFE_root.findAll(({ type, props }) => typeof type === 'string' && props.onLayout).forEach((view) => {
        fireEvent(view, 'layout', { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 400, height: 800 } } });
    });
    await wait(100);
}

export async function launch(saved = {}) {
    const services = createServices({ stored: asStored(saved) });
    const runtime = createRuntime(services);
    render(<App runtime={runtime} />);
    await layOut();
    return { ...services, runtime };
}

export async function press(...names) {
    for (const name of names) {
        fireEvent.press(screen.getAllByRole('button', { name }).at(-1), { nativeEvent: {} });
        await layOut();
        await wait(BOUNCE_INTERVAL_MS);
    }
}

jest.setTimeout(120_000);

// Reanimated warns about how the bottom sheet calls it.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

beforeEach(() => {
    consoleErrors = [];
    ['warn', 'error'].forEach((level) =>
        jest.spyOn(console, level).mockImplementation((...words) => consoleErrors.push(words.join(' '))),
    );
});

afterEach(() => {
    expect(consoleErrors).toEqual([]);
});
