import parseGunTime from './parseGunTime';

const TWO_PM = new Date(2027, 5, 5, 14).getTime();

test.each(['14:05', ' 14 : 05 ', '1405', '14.05', '14h05', '14:05:00', '2:05 PM'])('%j is five minutes after 14:00', (text) => {
    expect(parseGunTime(text, TWO_PM)).toEqual({ seconds: 300 });
});

test.each([['13:59', 'past'], ['2:05', 'past'], ['24:00', 'format'], ['14:60', 'format'], ['', 'format']])(
    '%j is refused as %s',
    (text, fault) => expect(parseGunTime(text, TWO_PM)).toEqual({ fault }),
);

test('a time just after midnight is tomorrow\'s', () => {
    expect(parseGunTime('00:10', new Date(2027, 5, 5, 23, 50).getTime())).toEqual({ seconds: 1200 });
});
