import { activity, recreateActivity } from '../test/doubles/activity';
import { phone } from '../test/doubles/phone';
import screen from './screen';

it('keeps the screen on until told otherwise', () => {
    screen.setKeepAwake(true);
    expect(activity.keepScreenOn).toBe(true);
    screen.setKeepAwake(false);
    expect(activity.keepScreenOn).toBe(false);
});

it('hides, shows and colours both bars', () => {
    screen.setSystemBars({ hidden: true, icons: 'light' });
    expect(activity.statusBar).toEqual({ hidden: true, style: 'light-content' });
    expect(activity.navigationBar).toEqual(activity.statusBar);

    screen.setSystemBars({ hidden: false, icons: 'dark' });
    expect(activity.statusBar).toEqual({ hidden: false, style: 'dark-content' });
    expect(activity.navigationBar).toEqual(activity.statusBar);
});

it('applies the same bars again to a new Activity', () => {
    screen.setSystemBars({ hidden: true, icons: 'dark' });
    recreateActivity();
    screen.setSystemBars({ hidden: true, icons: 'dark' });
    expect(activity.navigationBar).toEqual({ hidden: true, style: 'dark-content' });
    expect(activity.statusBar).toEqual(activity.navigationBar);
});

it.each([[0.1, 0.1], [null, -1]])('sets brightness %p as %p on the window', (brightness, expected) => {
    screen.setBrightness(1);
    screen.setBrightness(brightness);
    expect(phone.brightness).toBe(expected);
});
