import { act, render, screen } from '@testing-library/react-native';
import App from '@/App';
import { BSP, TWS } from '@/channels/ids';
import { layoutOf, SUBSCRIBED } from '../../dev/scenes';
import allowErrors from '../../test/allowErrors';
import { exp } from '../../test/lines';
import { launch, layOut, press, wait } from '../../test/renderApp';

const WHITE = { color: '#ffffff' };
const GREY = { color: '#74797f' };

let app;

async function receiveBoatSpeed(knots) {
    act(() => app.socket.receive(5001, exp(`0,1,${knots},5,12`)));
    await wait(200);
}

describe('when the React root is unmounted and mounted again', () => {
    async function remountRoot(whileUnmounted) {
        screen.unmount();
        await whileUnmounted?.();
        render(<App runtime={app.runtime} />);
        await layOut();
    }

    beforeEach(async () => {
        app = await launch();
    });

    test('history has no gap', async () => {
        await receiveBoatSpeed(6);
        await remountRoot(() => receiveBoatSpeed(7));
        expect(app.runtime.instruments.history.getBuckets(BSP, 0)).toMatchObject([{ min: 6 }, { min: 7 }]);
    });

    test('the launch check of the subscription is not repeated', async () => {
        const getEntitlement = jest.spyOn(app.entitlement, 'getEntitlement');
        await remountRoot();
        expect(getEntitlement).not.toHaveBeenCalled();
    });

    test('the same screen is open', async () => {
        await press('Settings');
        await remountRoot();
        expect(screen.getByText('Keep screen on')).toBeOnTheScreen();
    });
});

describe('when React Native is paused', () => {
    beforeEach(async () => {
        app = await launch();
        await receiveBoatSpeed(7);
        act(() => app.system.foreground.emit(false));
    });

    test('figures turn grey before any timer runs', () => {
        expect(screen.getByText('7.0')).toHaveStyle(GREY);
    });

    test('the status shows no packet rate', () => {
        expect(screen.getByTestId('link-status')).toHaveTextContent(/^Paused/);
    });

    test('packets are not drawn until it resumes', async () => {
        await receiveBoatSpeed(8);
        expect(screen.queryByText('8.0')).toBeNull();
        act(() => app.system.foreground.emit(true));
        expect(screen.getByText('8.0')).toHaveStyle(WHITE);
    });
});

describe('when one tile throws', () => {
    let getBuckets;

    beforeEach(async () => {
        const tiles = [TWS, BSP].map((channelId, slot) => ({ slot, channelId, decimals: 1, dampingSec: 1 - slot }));
        app = await launch({ pages: layoutOf({ name: 'Two', tiles }) });
        allowErrors();
        getBuckets = jest.spyOn(app.runtime.instruments.history, 'getBuckets').mockImplementation(() => {
            throw new Error('Injected failure');
        });
        await receiveBoatSpeed(7);
    });

    test('it shows a notice, and its neighbour stays live', () => {
        expect(screen.getByTestId('tile-0')).toHaveTextContent('Cannot be shown');
        expect(screen.getByText('7.0')).toHaveStyle(WHITE);
    });

    test('it recovers by itself', async () => {
        getBuckets.mockRestore();
        await wait(5000);
        expect(screen.getByText('12.0')).toBeOnTheScreen();
    });
});

test('History opens with a stored time that is not a date', async () => {
    const record = {
        id: 'a',
        type: 'timerSet',
        argSec: 300,
        sentAt: 1.8e16,
        state: 'acked',
        attempts: 1,
        note: null,
        cause: null,
    };
    await launch({ ...SUBSCRIBED, history: { records: [record] } });
    await press('Commands', 'History');
    expect(screen.getByTestId('history-row')).toHaveTextContent(/Time unknown/);
});
