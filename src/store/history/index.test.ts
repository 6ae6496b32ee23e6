import history, { recordCommand } from '.';

test('the history keeps the newest 5,000, in well under 2 MB', () => {
    const record = (id) => ({
        id: String(id).padStart(10, '0'), type: 'timerSync', argSec: 3600, sentAt: 1.8e12, state: 'failed', attempts: 2, note: 'sendError', cause: 'x'.repeat(100),
    });
    const full = { records: Array.from({ length: 5000 }, (_, index) => record(5000 - index)) };
    const { records } = history.reducer(full, recordCommand(record(5001)));
    expect([records.length, Number(records[0].id), Number(records.at(-1).id)]).toEqual([5000, 5001, 2]);
    expect(JSON.stringify(records).length).toBeLessThan(1.3e6);
});
