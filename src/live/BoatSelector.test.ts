import { BSP, TWS } from '@/channels/ids';
import { chooseBoat } from '@/store/settings';
import { exp } from '../../test/lines';
import runApp, { wait } from '../../test/runApp';

const OUR_BOAT = { address: '127.0.0.2', port: 5000, text: exp('0,1,7,5,12') };
const OTHER_BOAT = { address: '127.0.0.3', port: 5000, text: exp('0,1,11') };

let app;
const getBoatSpeed = () => app.instruments.readings.get(BSP).value;

async function streamBoats(seconds, ...boats) {
    for (let second = 0; second < seconds; second++) {
        boats.forEach((boat) => app.receivePacket(boat.text, boat));
        await wait(1000);
    }
}

beforeEach(async () => {
    app = await runApp();
});

describe('when two boats send together and ours then pauses', () => {
    beforeEach(async () => {
        await streamBoats(3, OUR_BOAT, OTHER_BOAT);
        await streamBoats(60, OTHER_BOAT);
    });

    test('the display stays on ours', () => {
        expect(getBoatSpeed()).toBe(7);
    });

    test('the link is lost', () => {
        expect(app.instruments.link.status.get().health).toBe('lost');
    });

    test('the other boat is offered', () => {
        expect(app.instruments.link.boatChoice.get().otherAddress).toBe(OTHER_BOAT.address);
    });

    test('choosing the other boat shows its figures and none of ours', async () => {
        app.dispatch(chooseBoat(OTHER_BOAT.address));
        await streamBoats(3, OTHER_BOAT, OUR_BOAT);
        expect(getBoatSpeed()).toBe(11);
        expect(app.instruments.readings.get(TWS)).toBeUndefined();
    });

    test('choosing the other boat clears our history', async () => {
        app.dispatch(chooseBoat(OTHER_BOAT.address));
        await streamBoats(1, OTHER_BOAT);
        expect(app.instruments.history.getBuckets(BSP, 0)).toMatchObject([{ min: 11 }]);
    });
});

test('a chosen boat is selected after a restart, though the other is received first', async () => {
    app.dispatch(chooseBoat(OUR_BOAT.address));
    await wait(100);
    app = await runApp({ stored: app.stored });
    await streamBoats(2, OTHER_BOAT, OUR_BOAT);
    expect(getBoatSpeed()).toBe(7);
});

test.each([0, 30])('an address that appears %d s after the old one stopped is followed', async (gapSec) => {
    await streamBoats(3, OUR_BOAT);
    await wait(gapSec * 1000);
    await streamBoats(6, OTHER_BOAT);
    expect(getBoatSpeed()).toBe(11);
});
