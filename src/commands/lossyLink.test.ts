import fc from 'fast-check';
import runWithTarget from '../../test/commands';
import { ack, activeMark } from '../../test/lines';
import { wait } from '../../test/runApp';
import { COMMAND_TYPES } from './types';

const COMMAND_COUNT = 400;
const REPLY_LIFETIME_MS = 3000;
const MARK_STEPS = { markNext: 1, markPrev: -1 };

/** Steps and the 5-minute timer are the most frequent, since Prev Mark shares its checksum. */
const pressArbitrary = fc.record({
    type: fc.constantFrom(...COMMAND_TYPES, 'markNext', 'markNext', 'markPrev', 'markPrev', 'timerSet'),
    pauseMs: fc.constantFrom(100, 600, 1200, 2000, 3500, 7000, 12_000),
});

/** Sends random commands over a lossy link, and returns each with its outcome and executions. */
async function sendCommands({ seed, lossRate, maxDelayMs, answersQueries }) {
    const app = await runWithTarget();
    const randomValues = fc.sample(fc.noBias(fc.nat(999)), { seed, numRuns: 30_000 });
    const getRandom = () => randomValues.pop() / 1000;
    const transmit = (deliver) => getRandom() >= lossRate && setTimeout(deliver, getRandom() * maxDelayMs);
    const reply = (text) => transmit(() => app.receivePacket(text));
    const commands = [];
    let attemptingCommand;
    let markNumber = 1000;

    app.socket.onSend = (text) => {
        const command = text.includes('QUERY') ? null : attemptingCommand;
        transmit(() => {
            command?.executedAt.push(Date.now());
            markNumber += MARK_STEPS[command?.type] ?? 0;
            if (command?.type === 'mob') markNumber += 100;
            if (command || answersQueries) reply(ack(text));
            if (answersQueries && text.startsWith('#M')) reply(activeMark(markNumber));
        });
    };
    app.commander.watchMark();

    for (const { type, pauseMs } of fc.sample(fc.noBias(pressArbitrary), { seed, numRuns: COMMAND_COUNT })) {
        const command = { type, pressedAt: Date.now(), executedAt: [] };
        commands.push(command);
        app.commander.send({ type, argSec: type === 'timerSet' ? 300 : null }, (outcome) => {
            attemptingCommand = Object.assign(command, outcome);
        });
        await wait(pauseMs);
    }
    await wait(20_000);
    return commands;
}

/** Whether `command` repeats a command that was reported as failed, but had just been executed. */
function repeatsExecutedFailure(command, commands) {
    return commands.some(({ type, note, pressedAt, executedAt }) => (
        type === command.type && note === 'noReply' && pressedAt < command.pressedAt
        && executedAt.some((at) => at > command.pressedAt - REPLY_LIFETIME_MS)
    ));
}

describe.each([
    { seed: 1, lossRate: 0.1, maxDelayMs: 100, answersQueries: true },
    { seed: 2, lossRate: 0.3, maxDelayMs: 700, answersQueries: true },
    { seed: 3, lossRate: 0.3, maxDelayMs: 1500, answersQueries: true },
    { seed: 4, lossRate: 0.3, maxDelayMs: 1500, answersQueries: false },
])('with loss $lossRate and up to $maxDelayMs ms each way (mark replies: $answersQueries)', (link) => {
    let commands;

    beforeAll(async () => {
        jest.useFakeTimers();
        commands = await sendCommands(link);
    }, 60_000);

    test('every acked command was executed', () => {
        const acked = commands.filter(({ state }) => state === 'acked');
        const unexecuted = acked.filter(({ executedAt }) => executedAt.length === 0);
        expect(acked.length).toBeGreaterThan(COMMAND_COUNT / 3);
        expect(unexecuted.filter((command) => !repeatsExecutedFailure(command, commands))).toEqual([]);
    });

    test('a step is executed twice only without mark replies, and then with a warning', () => {
        const repeated = commands.filter(({ type, executedAt }) => MARK_STEPS[type] && executedAt.length > 1);
        const allowedNotes = link.answersQueries ? [] : ['stepRetried', 'checkMark'];
        expect(repeated.filter(({ note }) => !allowedNotes.includes(note))).toEqual([]);
    });
});
