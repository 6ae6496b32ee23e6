import { watch } from '../test/doubles/watch';
import sound from './sound';

test('a tone reaches the module with its pitch and duration', () => {
    sound.playTone({ pitch: 'high', durationMs: 120 });
    expect(watch.tones).toEqual([{ isHigh: true, durationMs: 120 }]);
});

test.each([[false, 0.5], [true, 0]])('with total silence %s, the alarm volume is %d', (isTotalSilenceOn, expected) => {
    Object.assign(watch, { alarmVolume: 0.5, isTotalSilenceOn });
    expect(sound.getAlarmVolume()).toBe(expected);
});
