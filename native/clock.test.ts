import { device, phone, wait } from '../test/doubles/phone';
import clock from './clock';

it('counts through deep sleep, before any event or timer has run', () => {
    const before = clock.now();
    phone.sleep(600000);
    expect(clock.now() - before).toBe(600000);
});

it.each([3600000, -3600000])('ignores the phone\'s clock being moved by %d ms', async (shift) => {
    const before = { now: clock.now(), wall: clock.wall() };
    jest.setSystemTime(Date.now() + shift);
    await wait(20);
    expect(clock.now() - before.now).toBe(20);
    expect(clock.wall() - before.wall).toBe(shift + 20);
});

it('asks Android once a millisecond at most', () => {
    const read = jest.spyOn(device, 'elapsedRealtime');
    Array.from({ length: 100 }, () => clock.now());
    expect(read).toHaveBeenCalledTimes(1);
});
