import { exp } from '../../test/lines';
import createPipeline from '../../test/pipeline';

/** Sends one value a minute. Null sends nothing. */
function record(channelId, minuteCount, getValue) {
    const pipeline = createPipeline('navigation');
    for (let minute = 0; minute <= minuteCount; minute++) {
        const value = getValue(minute);
        if (value !== null) pipeline.receiveText(exp(`0,${channelId},${value}`), minute * 60_000);
    }
    return pipeline;
}

test.each([
    ['is empty before three hours', 179, (minute) => 1010 - minute / 60, null],
    ['is the change in three hours', 240, (minute) => 1010 - minute / 60, -3],
    ['is empty if nothing was recorded around three hours ago', 240, (minute) => (minute > 5 && minute < 120 ? null : 1010), null],
])('Baro 3 h %s', (_, minuteCount, getPressure, expected) => {
    expect(record(16, minuteCount, getPressure).getValue('Baro 3 h')).toBe(expected);
});

test.each([[190, 35], [195, 28]])('the top gust after %d minutes is %d kn', (minuteCount, expected) => {
    const getSpeed = (minute) => ({ 10: 35, 11: 35, 100: 28, 101: 28 })[minute] ?? 15;
    expect(record(5, minuteCount, getSpeed).getValue('Top Gust 3 h')).toBe(expected);
});

test('one bad sample is not the top gust', () => {
    expect(record(5, 9, (minute) => (minute === 4 ? 88 : 12)).getValue('Top Gust 3 h')).toBe(12);
});
