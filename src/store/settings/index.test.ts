import { AWA, AWS } from '@/channels/ids';
import { nmea } from '../../../test/lines';
import runApp, { wait } from '../../../test/runApp';
import { preferSensor } from '.';

const MASTHEAD = nmea('WIMWV,30,R,10,N,A');
const STERN = nmea('IIMWV,40,R,12,N,A');

describe('a preferred wind sensor', () => {
    let app;
    const getValue = (channelId) => app.instruments.readings.get(channelId).value;

    async function streamText(seconds, text) {
        for (let second = 0; second < seconds; second++) {
            await wait(1000);
            app.receivePacket(text);
        }
    }

    beforeEach(async () => {
        app = await runApp({ saved: { settings: { sourceType: 'nmea' } } });
        await streamText(1, MASTHEAD + STERN);
        app.dispatch(preferSensor({ channelId: AWA, originId: '127.0.0.2/IIMWV' }));
        await streamText(2, MASTHEAD + STERN);
    });

    test('gives both the angle and the speed', () => {
        expect({ angle: getValue(AWA), speed: getValue(AWS) }).toEqual({ angle: 40, speed: 12 });
    });

    test('fails over', async () => {
        await streamText(6, MASTHEAD);
        expect(getValue(AWA)).toBe(30);
    });

    test('takes back over', async () => {
        await streamText(6, MASTHEAD);
        await streamText(1, STERN + MASTHEAD);
        expect(getValue(AWA)).toBe(40);
    });

    test('is still preferred after a restart', async () => {
        app = await runApp({ stored: app.stored });
        await streamText(1, MASTHEAD + STERN);
        expect(getValue(AWA)).toBe(40);
    });
});
