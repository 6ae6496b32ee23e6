import { phone, settle, wait } from '../../test/doubles/phone';
import { tcpModule } from '../../test/doubles/tcp';
import { NOTIFICATION, watch } from '../../test/doubles/watch';
import background, { runWatchTask } from '../background';
import createTcpService from '.';

const GATEWAY = { address: '127.0.0.1', port: 10_110 };

describe('with the service running and the screen off', () => {
    let texts;

    beforeEach(async () => {
        texts = [];
        watch.runTask = runWatchTask;
        await settle(createTcpService().connect(GATEWAY, (text) => texts.push(text)));
        await settle(background.start(NOTIFICATION));
        phone.pause();
    });

    test('data after a dropout is delivered', async () => {
        await wait(8000);
        tcpModule.receive('resumed');
        expect(texts).toEqual(['resumed']);
    });

    test('the connection stays open when the screen is turned on', async () => {
        phone.resume();
        await wait(600);
        expect(tcpModule.clients.size).toBe(1);
    });

    test('once the service has stopped, data that was buffered during sleep is discarded', () => {
        background.stop();
        phone.sleep(60_000);
        tcpModule.receive('old');
        expect(texts).toEqual([]);
    });
});
