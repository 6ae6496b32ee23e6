import { phone, settle, wait } from '../../test/doubles/phone';
import { BOAT, udp } from '../../test/doubles/udp';
import UdpService from '.';

let service: UdpService;

const send = (text = 'ping') => settle(service.send(text, BOAT));
const networks = () => udp.sent.map(({ network }) => network);

beforeEach(() => {
    service = new UdpService();
});

describe('routing', () => {
    it('sends in order from one socket tied to Wi-Fi, and hears the replies', async () => {
        const onReply = jest.fn();
        service.onReply(onReply);
        await settle(Promise.all([service.send('one', BOAT), service.send('two', BOAT)]));
        udp.receive(0, 'ack');
        expect(udp.sent).toEqual([{ ...BOAT, text: 'one', network: 100 }, { ...BOAT, text: 'two', network: 100 }]);
        expect(onReply.mock.calls).toMatchObject([[{ ...BOAT, text: 'ack' }]]);
        expect([udp.binds, phone.processNetwork]).toEqual([1, null]);
    });

    it('follows Wi-Fi as it drops and returns, with an ordinary socket while there is none', async () => {
        for (const wifi of [100, 101, null, 102]) {
            phone.wifi = wifi;
            await send();
        }
        expect(networks()).toEqual([100, 101, null, 102]);
        expect(udp.openPorts()).toEqual([0]);
    });

    it('moves to Wi-Fi once a VPN is turned off', async () => {
        phone.vpn = true;
        await send();
        phone.vpn = false;
        await send();
        expect(networks()).toEqual([null, 100]);
    });

    it('never ties a listener to a network', async () => {
        udp.delays.bind = 20;
        const sending = service.send('ping', BOAT);
        await wait(1);
        expect(phone.processNetwork).toBe(100);
        udp.delays.bind = 1;
        await settle(Promise.all([sending, service.listen(5001, () => {})]));
        expect([...udp.clients.values()]).toMatchObject([{ port: 0, network: 100 }, { port: 5001, network: null }]);
    });
});

describe('failures', () => {
    it('frees the process and the socket when the bind fails', async () => {
        udp.bindErrors.set(0, 'socket failed: ENONET (Machine is not on the network)');
        await expect(send()).rejects.toMatchObject({ fault: 'failed' });
        expect([phone.processNetwork, udp.clients.size]).toEqual([null, 0]);
    });

    it('gives the cause of a failed send, and uses a new socket for the next', async () => {
        udp.sendError = 'sendto failed: EPERM (Operation not permitted)';
        await expect(send()).rejects.toMatchObject({ fault: 'notPermitted', message: udp.sendError });
        udp.sendError = null;
        await send();
        expect([udp.sent.length, udp.binds]).toEqual([1, 2]);
    });
});

describe('a command never leaves late', () => {
    async function expectDropped(sending: Promise<void>) {
        await expect(settle(sending, 10000)).rejects.toMatchObject({ fault: 'failed' });
        udp.delays = { bind: 1, send: 1, close: 1 };
        await send('next');
        expect(udp.sent).toMatchObject([{ text: 'next' }]);
    }

    it.each(['bind', 'send'] as const)('when its %s times out', async (step) => {
        udp.delays[step] = 1500;
        await expectDropped(service.send('late', BOAT));
    });

    it.each(['bind', 'send'] as const)('when the app pauses, however briefly, during its %s', async (step) => {
        udp.delays[step] = 200;
        const sending = service.send('late', BOAT);
        await wait(20);
        phone.pause();
        phone.resume();
        await expectDropped(sending);
    });

    it('when the phone sleeps before any timer or event can run', async () => {
        const sending = service.send('late', BOAT);
        phone.sleep(600000);
        await expectDropped(sending);
    });
});
