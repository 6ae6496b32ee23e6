import { after, every, runOverdueTimers } from './timers';

/** Passes time in which only the background service's heartbeat runs. */
function runHeartbeat(durationMs) {
    const startAt = performance.now();
    const getTime = jest.spyOn(performance, 'now');
    for (let elapsedMs = 100; elapsedMs <= durationMs; elapsedMs += 100) {
        getTime.mockReturnValue(startAt + elapsedMs);
        runOverdueTimers();
    }
    getTime.mockRestore();
}

test('an interval keeps firing on the heartbeat alone', () => {
    const action = jest.fn();
    const cancel = every(500, action);
    runHeartbeat(3000);
    cancel();
    expect(action).toHaveBeenCalledTimes(5);
});

test('a timeout that the heartbeat fired does not fire again', () => {
    const action = jest.fn();
    after(500, action);
    runHeartbeat(3000);
    jest.advanceTimersByTime(3000);
    expect(action).toHaveBeenCalledTimes(1);
});
