import { TIME_TO_GUN } from '@/channels/ids';
import { sendCommand } from '@/store/history/actions';
import { changeSettings } from '@/store/settings';
import runWithTarget from '../../test/commands';
import { ack, activeMark, exp } from '../../test/lines';
import runApp, { wait } from '../../test/runApp';

let app;

beforeEach(async () => {
    app = await runWithTarget();
});

test.each([
    ['pingPort', null, '#L,P*13'], ['pingStbd', null, '#L,S*10'], ['timerSet', 60, '#G,1.00*57'], ['timerSet', 600, '#G,10.00*67'],
    ['timerSet', 150, '#G,2.50*51'], ['timerSet', 10, '#G,0.17*50'], ['timerSync', null, '#G,SYNC*4F'], ['timerKill', null, '#G,-1.00*7A'],
    ['markPing', null, '#M,PINGACTIVE*5E'], ['markNext', null, '#M,NEXT*45'], ['markPrev', null, '#M,PREV*53'], ['mob', null, '#M,MOB*02'],
])('%s %s goes out as %s and is acknowledged', async (type, argSec, line) => {
    app.socket.onSend = (text) => app.socket.reply(ack(text));
    await app.press(type, argSec);
    await wait(10_000);
    expect(app.socket.sent).toEqual([{ address: '127.0.0.2', port: 5000, text: `${line}\r\n` }]);
    expect(app.outcomes()).toEqual(['acked 1']);
});

test('with no reply a timer is retried once, less the time that has passed, then fails; a resend adds to its attempts', async () => {
    await app.press('timerSet', 300);
    await wait(2999);
    expect(app.outcomes()).toEqual(['unacked 2']);
    await wait(1);
    expect(app.outcomes()).toEqual(['failed 2 noReply']);

    app.dispatch(sendCommand(app.state().history.records[0], () => {}));
    app.receivePacket('#ACK,53*40\r\n');
    expect([app.lines(), app.outcomes()]).toEqual([['G,5.00', 'G,4.97', 'G,5.00'], ['acked 3']]);
});

test.each([0, 1])('the checksum of attempt %d acknowledges a retried timer', async (attempt) => {
    await app.press('timerSet', 300);
    await wait(2000);
    app.receivePacket(ack(app.socket.sent[attempt].text));
    expect(app.outcomes()).toEqual(['acked 2']);
});

test('a ping that needed its retry says so', async () => {
    await app.press('pingPort');
    await wait(1600);
    app.receivePacket(exp('ACK,13'));
    expect(app.outcomes()).toEqual(['acked 2 late']);
});

test('data, our own echo, a wrong checksum, a stranger and an ACK after the end confirm nothing', async () => {
    await app.press('pingPort');
    [exp('0,1,7'), exp('L,P'), exp('ACK,10'), '#ACK,13*00\r\n'].forEach((text) => app.receivePacket(text));
    app.receivePacket(exp('ACK,13'), { address: '127.0.0.22', port: 5000 });
    await wait(3000);
    app.receivePacket(exp('ACK,13'));
    expect([app.outcomes(), app.instruments.readings.get(1).value]).toEqual([['failed 2 noReply'], 7]);
});

test('a duplicate ACK is not kept for the next command', async () => {
    await app.press('pingPort');
    app.receivePacket(exp('ACK,13'));
    app.socket.reply(exp('ACK,13'));
    await app.press('pingPort');
    expect(app.outcomes()).toEqual(['acked 1', 'unacked 1']);
});

test('the second ACK of a retried command confirms no other', async () => {
    await app.press('pingPort');
    await wait(1600);
    app.receivePacket(exp('ACK,13'));
    await app.press('pingPort');
    app.receivePacket(exp('ACK,13'));
    expect(app.outcomes()).toEqual(['acked 2 late', 'unacked 1']);
});

describe('when Set Timer 5 and Prev Mark, which share a checksum, both wait', () => {
    beforeEach(async () => {
        app.receivePacket(activeMark(2));
        await app.press('timerSet', 300);
        await app.press('markPrev');
        app.receivePacket(exp('ACK,53'));
    });

    test('one ACK confirms neither', () => {
        expect(app.outcomes()).toEqual(['unacked 1', 'unacked 1']);
    });

    test('a second ACK confirms both', () => {
        app.receivePacket(exp('ACK,53'));
        expect(app.outcomes()).toEqual(['acked 1', 'acked 1']);
    });

    test('a changed mark confirms the step, and the timer is retried', async () => {
        app.receivePacket(activeMark(1));
        await wait(1500);
        expect(app.outcomes()).toEqual(['unacked 2', 'acked 1']);
    });
});

test('one ACK for two pings of the same end confirms neither, and causes no retry', async () => {
    await app.press('pingPort');
    await app.press('pingPort');
    app.receivePacket(exp('ACK,13'));
    await wait(5000);
    expect(app.outcomes()).toEqual(['unacked 1 ambiguous', 'unacked 1 ambiguous']);
});

test('a command pressed before data lock went on is still retried', async () => {
    await app.press('pingPort');
    app.dispatch(changeSettings({ dataLock: true }));
    await wait(1500);
    expect(app.lines()).toEqual(['L,P', 'L,P']);
});

test('a probe sends nothing in Demo', async () => {
    app.dispatch(changeSettings({ demo: true }));
    app.commander.probe({ address: '127.0.0.2', port: 5000 });
    await wait(2000);
    expect(app.lines()).toEqual([]);
});

test.each([
    ['timerSet', 'timerKill'], ['timerSet', 'timerSync'], ['timerSync', 'timerSet'], ['timerKill', 'timerSet'],
    ['markPing', 'markNext'], ['markPing', 'mob'], ['markNext', 'mob'], ['markPrev', 'markPing'],
])('an unacknowledged %s is not retried after a later %s', async (firstType, secondType) => {
    await app.press(firstType, 300);
    await app.press(secondType, 300);
    await wait(9000);
    const [firstLine, ...laterLines] = app.lines();
    expect(laterLines).not.toContain(firstLine);
    expect(app.outcomes()[0]).toBe('unacked 1 superseded');
});

test.each([['mob', 'markNext'], ['pingPort', 'pingStbd']])('an unacknowledged %s is still retried after a later %s', async (firstType, secondType) => {
    await app.press(firstType);
    await app.press(secondType);
    await wait(9000);
    expect(app.outcomes()[0]).toBe('failed 2 noReply');
});

describe('Kill Timer', () => {
    const TIMER_PACKET = exp('0,204,0.002');

    beforeEach(() => app.receivePacket(TIMER_PACKET));

    test('clears the countdown when it is acknowledged', async () => {
        await app.press('timerKill');
        expect(app.instruments.readings.get(TIME_TO_GUN)).toBeDefined();
        app.receivePacket(exp('ACK,7A'));
        expect(app.instruments.readings.get(TIME_TO_GUN)).toBeUndefined();
    });

    test('clears the countdown when it is sent with ACK off', async () => {
        app.dispatch(changeSettings({ ackEnabled: false }));
        await app.press('timerKill');
        expect(app.instruments.readings.get(TIME_TO_GUN)).toBeUndefined();
    });

    test('clears a countdown that an in-flight packet restored', async () => {
        await app.press('timerKill');
        app.receivePacket(exp('ACK,7A') + TIMER_PACKET);
        await wait(2000);
        expect(app.instruments.readings.get(TIME_TO_GUN)).toBeUndefined();
    });

    test('keeps a countdown that is restarted afterwards', async () => {
        await app.press('timerKill');
        app.receivePacket(exp('ACK,7A'));
        await wait(1500);
        app.receivePacket(TIMER_PACKET);
        await wait(1000);
        expect(app.instruments.readings.get(TIME_TO_GUN)).toBeDefined();
    });
});

test('a host on its network answers for a broadcast target', async () => {
    app.dispatch(changeSettings({ targetIp: '127.0.0.255' }));
    await app.press('pingPort');
    app.receivePacket(exp('ACK,13'), { address: '127.0.1.2', port: 5000 });
    expect(app.outcomes()).toEqual(['unacked 1']);
    app.receivePacket(exp('ACK,13'));
    expect(app.outcomes()).toEqual(['acked 1']);
});

test.each([
    ['a pause', () => app.system.foreground.emit(false)],
    ['sleep without warning', () => app.clock.sleep(60_000)],
    ['a new target', () => app.dispatch(changeSettings({ targetPort: 6000 }))],
])('%s in mid-flight leaves it unacked for good', async (_, interrupt) => {
    await app.press('pingPort');
    interrupt();
    await wait(10_000);
    expect([app.lines(), app.outcomes()]).toEqual([['L,P'], ['unacked 1 interrupted']]);
});

test('a command waiting when the app is closed is unacked, and not sent again, at the next launch', async () => {
    await app.press('pingPort');
    await wait(100);
    const next = await runApp({ stored: { ...app.stored } });
    await wait(10_000);
    expect([next.socket.sent, next.state().history.records]).toMatchObject([[], [{ state: 'unacked', note: 'interrupted' }]]);
});

test.each([[{ ackEnabled: false }, ['L,P'], 'sent 1'], [{ demo: true }, [], 'sent 1 demo']])('with %j', async (settings, lines, outcome) => {
    app.dispatch(changeSettings(settings));
    await app.press('pingPort');
    expect(app.outcomes()).toEqual([outcome]);
    await wait(5000);
    expect(app.lines()).toEqual(lines);
});

test.each([true, false])('a send error fails with its cause (ACK %s)', async (ackEnabled) => {
    app.dispatch(changeSettings({ ackEnabled }));
    app.socket.onSend = () => {
        throw new Error('ENETUNREACH');
    };
    await app.press('mob');
    await wait(5000);
    expect(app.state().history.records).toMatchObject([{ state: 'failed', attempts: 1, cause: 'ENETUNREACH' }]);
});
