import runWithTarget from '../../../test/commands';
import { ack } from '../../../test/lines';
import { wait } from '../../../test/runApp';
import { selectUnresolvedCommand } from './selectors';

async function failThenSucceed(failedType, laterType) {
    const app = await runWithTarget();
    await app.press(failedType, 300);
    await wait(10_000);
    app.socket.onSend = (text) => app.socket.reply(ack(text));
    await app.press(laterType, 240);
    return selectUnresolvedCommand(app.state(), failedType);
}

test.each([
    ['pingPort', 'timerSet'], ['pingPort', 'pingStbd'], ['timerSet', 'timerSync'],
])('a failed %s stays unresolved after a successful %s', async (failedType, laterType) => {
    expect(await failThenSucceed(failedType, laterType)).toMatchObject({ state: 'failed' });
});

test.each([
    ['pingPort', 'pingPort'], ['timerSync', 'timerSet'], ['markNext', 'markPrev'],
])('a failed %s is corrected by a successful %s', async (failedType, laterType) => {
    expect(await failThenSucceed(failedType, laterType)).toBeNull();
});
