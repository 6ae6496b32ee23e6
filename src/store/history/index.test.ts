import runWithTarget from '../../../test/commands';
import { exp } from '../../../test/lines';
import { wait } from '../../../test/runApp';
import history, { clearHistory, recordSend } from '.';
import { sendCommand } from './actions';

const SEND = { sentAt: 1.8e12, state: 'failed', note: 'sendError', cause: 'x'.repeat(100) };

function createRecord(number, earlierSends = []) {
    const id = String(number).padStart(10, '0');
    return { id, type: 'timerSync', argSec: 3600, attempts: 2, ...SEND, earlierSends };
}

describe('a full history', () => {
    const full = { records: Array.from({ length: 5000 }, (_, index) => createRecord(5000 - index)) };

    test('is well under 2 MB', () => {
        expect(JSON.stringify(full).length).toBeLessThan(1.4e6);
    });

    test('drops its oldest command for a new one', () => {
        const { records } = history.reducer(full, recordSend(createRecord(5001)));
        expect(records).toEqual([createRecord(5001), ...full.records.slice(0, -1)]);
    });

    test('counts a resend towards its limit', () => {
        const { records } = history.reducer(full, recordSend(createRecord(5000, [SEND])));
        expect(records).toHaveLength(4999);
    });
});

test('a resent row keeps the time and result of every send', async () => {
    const app = await runWithTarget();
    const firstSentAt = Date.now();
    await app.press('pingPort');
    await wait(3000);
    app.dispatch(sendCommand(app.state().history.records[0], () => {}));
    app.receivePacket(exp('ACK,13'));

    expect(app.state().history.records).toMatchObject([{
        sentAt: firstSentAt + 3000,
        state: 'acked',
        earlierSends: [{ sentAt: firstSentAt, state: 'failed' }],
    }]);
});

test('a waiting command does not return to a cleared history', async () => {
    const app = await runWithTarget();
    await app.press('pingPort');
    app.dispatch(clearHistory());
    await wait(5000);
    expect(app.outcomes()).toEqual([]);
});
