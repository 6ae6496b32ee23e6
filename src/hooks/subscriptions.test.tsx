import { act, screen } from '@testing-library/react-native';
import { BSP } from '@/channels/ids';
import { layoutOf, SUBSCRIBED } from '../../dev/scenes';
import { exp } from '../../test/lines';
import { launch, press, wait } from '../../test/renderApp';

/** The number of times that a figure reads the history while packets arrive. */
async function countFigureReads({ socket, runtime }, packetCount) {
    const getRevision = jest.spyOn(runtime.instruments.history, 'getRevision');
    for (let index = 0; index < packetCount; index++) act(() => socket.receive(5001, exp(`0,1,${index}`)));
    await wait(20);
    return getRevision.mock.calls.length;
}

describe('a damped tile', () => {
    let app;

    beforeEach(async () => {
        app = await launch({
            ...SUBSCRIBED,
            pages: layoutOf({ name: 'One', tiles: [{ slot: 0, channelId: BSP, decimals: 1, dampingSec: 1 }] }),
        });
    });

    test('is read once for a burst of packets within one frame', async () => {
        expect(await countFigureReads(app, 20)).toBe(1);
    });

    test('is not read under another screen', async () => {
        await press('Settings');
        expect(await countFigureReads(app, 20)).toBe(0);
    });

    test('is not read while the screen is off', async () => {
        act(() => app.system.foreground.emit(false));
        expect(await countFigureReads(app, 20)).toBe(0);
    });

    test('is not read after it is unmounted', async () => {
        screen.unmount();
        expect(await countFigureReads(app, 20)).toBe(0);
    });
});
