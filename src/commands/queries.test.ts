import { noteChannels } from '@/store/channels';
import { selectChannel } from '@/store/channels/selectors';
import { setEntitlement } from '@/store/entitlement';
import runWithTarget from '../../test/commands';
import { ack, activeMark, exp } from '../../test/lines';
import { wait } from '../../test/runApp';

let app;

beforeEach(async () => {
    app = await runWithTarget();
});

describe('Next Mark', () => {
    let mark;

    /** Each NEXT meets the next fate in turn: lost on the way, done with its answers lost, or done and answered. */
    function expedition(...fates) {
        mark = 1;
        app.socket.onSend = (text) => {
            const fate = text.startsWith('#M,NEXT') ? fates.shift() ?? 'done' : 'query';
            if (fate !== 'query' && fate !== 'lost') mark++;
            const answer = { query: ack(text) + activeMark(mark), done: ack(text) + activeMark(mark), ackOnly: ack(text) }[fate];
            if (answer) setTimeout(() => app.receivePacket(answer), 20);
        };
    }

    async function openScreen() {
        app.commander.watchMark();
        await wait(100);
    }

    test.each([['unanswered', 'acked 1'], ['lost', 'acked 2 stepRetried']])('moves one mark when it is %s', async (fate, outcome) => {
        expedition(fate);
        await openScreen();
        await app.press('markNext');
        await wait(9000);
        expect([mark, app.outcomes(), app.commander.marks.activeMark.get().name]).toEqual([2, [outcome], '2']);
    });

    test('is retried once, with a warning, if no mark query was ever answered', async () => {
        await app.press('markNext');
        await wait(9000);
        expect([app.lines(), app.outcomes()]).toEqual([['M,NEXT', 'M,QUERY', 'M,NEXT'], ['failed 2 checkMark']]);
    });

    test.each([
        [1600, 'acked 1'], [20_000, 'unacked 1 checkMark'],
    ])('moves one mark while replies are lost for %d ms', async (outageMs, outcome) => {
        expedition();
        await openScreen();
        const receivePacket = jest.spyOn(app, 'receivePacket').mockImplementation(() => {});
        await app.press('markNext');
        await wait(outageMs);
        receivePacket.mockRestore();
        await wait(9000);
        expect(mark).toBe(2);
        expect(app.outcomes()).toEqual([outcome]);
    });

    test('is not retried blind when the mark before it was never learnt', async () => {
        expedition('unanswered');
        await app.press('markNext');
        await wait(9000);
        expect([mark, app.outcomes()]).toEqual([2, ['unacked 1 checkMark']]);
    });

    test.each([['unanswered', 'lost', 2], ['unanswered', 'unanswered', 3], ['ackOnly', 'lost', 2]])(
        'pressed twice, %s then %s, neither skips a mark nor takes the first move for the second',
        async (first, second, reached) => {
            expedition(first, second);
            await openScreen();
            await app.press('markNext');
            await wait(700);
            await app.press('markNext');
            await wait(9000);
            expect([mark, app.outcomes()[1]]).toEqual([reached, 'unacked 1 checkMark']);
        },
    );
});

test('a sail keeps the commas in its name', () => {
    app.receivePacket(exp('0,1,7') + exp('S,A,J2, heavy'));
    expect(app.instruments.readings.get(269).text).toBe('J2, heavy');
});

describe('channel names', () => {
    const label = (id) => selectChannel(app.state(), id).label;

    test('come by themselves, give way to the sailor\'s own, and stay out of the history', async () => {
        const names = { 172: 'Jib Tack', 173: '', 174: 'Keel' };
        app.socket.onSend = (text) => {
            const id = /GETCHANNELNAME,(\d+)/.exec(text)?.[1];
            if (id) app.socket.reply(ack(text) + exp(`S,CHANNELNAME,${id},${names[id]},`));
        };
        app.dispatch(noteChannels([{ id: 174, name: 'Ram' }]));
        app.receivePacket(exp('0,172,1,173,1,174,1'));
        await wait(200_000);
        expect([172, 173, 174].map(label)).toEqual(['Jib Tack', 'User 1', 'Ram']);
        expect([app.lines().length, app.outcomes()]).toEqual([4, []]);
    });

    test('keep their commas', () => {
        app.receivePacket(exp('0,172,1') + exp('S,CHANNELNAME,172,Ram, port,Ram'));
        expect(label(172)).toBe('Ram, port');
    });

    test('never confirm a command whose checksum they share, and wait while it does', async () => {
        app.receivePacket(exp('0,177,1,178,1'));
        await wait(1000);
        expect(app.socket.sent.at(-1).text).toBe('#S,GETCHANNELNAME,177*53\r\n');
        await app.press('timerSet', 300);
        app.receivePacket(exp('ACK,53'));
        await wait(1400);
        expect([app.outcomes(), app.lines().at(-1)]).toEqual([['unacked 1'], 'G,5.00']);
    });

    test('are not asked for without a subscription', async () => {
        app.dispatch(setEntitlement({ ...app.state().entitlement, active: false }));
        app.receivePacket(exp('0,172,1'));
        await wait(5000);
        expect(app.lines()).toEqual([]);
    });
});
