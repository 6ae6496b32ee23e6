import { type Datagram, SocketError } from '@/services';
import { phone, settle, wait } from '../../test/doubles/phone';
import { BOAT, udp } from '../../test/doubles/udp';
import clock from '../clock';
import UdpService from '.';

const IN_USE = 'bind failed: EADDRINUSE (Address already in use)';

let service: UdpService;
let heard: Datagram[];

const hear = (datagram: Datagram) => heard.push(datagram);
const listen = (port = 5001) => settle(service.listen(port, hear));
const texts = () => heard.map(({ text }) => text);

beforeEach(() => {
    service = new UdpService();
    heard = [];
});

describe('listening', () => {
    it('delivers each byte as one character, with the sender and the time', async () => {
        await listen();
        udp.receive(5001, '12\xb0\x80\xff');
        expect(heard).toEqual([{ ...BOAT, text: '12\xb0\x80\xff', at: clock.now() }]);
    });

    it('holds the multicast lock until the last of several ports is left', async () => {
        const [leaveFirst, leaveSecond] = [await listen(5001), await listen(10110)];
        leaveFirst();
        udp.receive(5001, 'left');
        udp.receive(10110, 'open');
        expect(texts()).toEqual(['open']);
        expect(phone.multicastLock).toBe(true);

        leaveSecond();
        await wait();
        expect(phone.multicastLock).toBe(false);
        expect(udp.openPorts()).toEqual([]);
        expect(jest.getTimerCount()).toBe(0);
    });

    it('shares one socket between the callers on a port', async () => {
        const leave = await listen();
        await listen();
        udp.receive(5001, 'both');
        leave();
        leave();
        await wait();
        udp.receive(5001, 'one');
        expect(texts()).toEqual(['both', 'both', 'one']);
        expect(udp.binds).toBe(1);
    });

    it('lets a close finish before the port is bound again', async () => {
        (await listen())();
        await listen();
        expect(udp.doubleBinds).toBe(0);
        expect(udp.openPorts()).toEqual([5001]);
    });

    it.each([
        [IN_USE, 'inUse'],
        ['Address already in use', 'inUse'],
        ['bind failed: EACCES (Permission denied)', 'notPermitted'],
        ['socket failed: EPERM (Operation not permitted)', 'notPermitted'],
        ['socket failed: EMFILE (Too many open files)', 'failed'],
        [null, 'failed'],
    ])('reports %p as %s, and leaves nothing behind', async (message, fault) => {
        udp.bindErrors.set(5001, message);
        const error = await listen().catch((caught) => caught);
        expect(error).toBeInstanceOf(SocketError);
        expect(error.fault).toBe(fault);
        expect([udp.clients.size, jest.getTimerCount(), phone.multicastLock]).toEqual([0, 0, false]);
    });
});

describe('recovery', () => {
    it('hears again after a silent receive error, before values turn grey', async () => {
        await listen();
        udp.breakReceivers();
        udp.receive(5001, 'lost');
        await wait(6000);
        udp.receive(5001, 'back');
        expect(texts()).toEqual(['back']);
        expect(udp.openPorts()).toEqual([5001]);
    });

    it('leaves a slow but live port alone', async () => {
        await listen();
        setInterval(() => udp.receive(5001, 'slow'), 4000);
        await wait(60000);
        expect([heard.length, udp.binds]).toEqual([15, 1]);
    });

    it('keeps trying when a later bind fails', async () => {
        await listen();
        udp.bindErrors.set(5001, IN_USE);
        await wait(20000);
        udp.bindErrors.clear();
        await wait(6000);
        udp.receive(5001, 'back');
        expect(texts()).toEqual(['back']);
        expect(udp.openPorts()).toEqual([5001]);
    });

    it('gets past a bind that never answers and a close that fails', async () => {
        udp.delays.bind = 1e9;
        await expect(settle(service.listen(5001, hear), 3000)).rejects.toMatchObject({ fault: 'failed' });
        udp.delays.bind = 2;
        const leave = await listen();
        udp.clients.clear();
        leave();
        await listen();
        expect(udp.openPorts()).toEqual([5001]);
    });
});

describe('time of arrival', () => {
    it('is old for a packet that waited for JavaScript, whatever the phone\'s clock says', async () => {
        await listen();
        phone.sleep(600000);
        jest.setSystemTime(0);
        udp.receive(5001, 'old', 30000);
        expect(clock.now() - heard[0].at).toBe(30000);
    });

    it('is never in the future and never decreases', async () => {
        await listen(5001);
        await listen(10110);
        udp.receive(5001, 'ahead', -1);
        udp.receive(10110, 'overtaken', 3);
        expect(heard.map(({ at }) => at)).toEqual([clock.now(), clock.now()]);
    });
});

describe('in the background', () => {
    it('gives up the multicast lock, and still delivers an unbroken stream', async () => {
        await listen();
        phone.pause();
        setInterval(() => udp.receive(5001, 'live'), 1000);
        await wait(10000);
        expect([heard.length, phone.multicastLock]).toEqual([10, false]);
        phone.resume();
        expect(phone.multicastLock).toBe(true);
    });

    it('drops what piled up in the kernel while the app was frozen', async () => {
        await listen();
        phone.pause();
        phone.sleep(600000);
        udp.receive(5001, 'backlog');
        udp.receive(5001, 'more backlog');
        phone.resume();
        udp.receive(5001, 'the last of the backlog');
        await wait();
        udp.receive(5001, 'fresh');
        expect(texts()).toEqual(['fresh']);
    });
});
