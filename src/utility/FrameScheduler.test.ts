import FrameScheduler from './FrameScheduler';

test('a task that is scheduled every millisecond runs once a frame', async () => {
    const scheduler = new FrameScheduler(Date.now);
    const startedAt = Date.now();
    const runTimes = [];
    const recordRun = () => runTimes.push(Date.now() - startedAt);
    for (let elapsedMs = 0; elapsedMs < 50; elapsedMs++) {
        scheduler.schedule(recordRun);
        await jest.advanceTimersByTimeAsync(1);
    }
    expect(runTimes).toEqual([0, 16, 32, 48]);
});
