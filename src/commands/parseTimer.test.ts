import parseTimer from './parseTimer';

test.each([['5:00', 300], ['05:00', 300], [' 2:30 ', 150], ['5', 300], ['0:10', 10], ['60:00', 3600], ['2 : 30', 150], ['2 30', 150], [':45', 45]])(
    '%j is %d s',
    (text, seconds) => expect(parseTimer(text)).toEqual({ seconds }),
);

test.each([['0:09', 'range'], ['60:01', 'range'], ['0', 'range'], ['230', 'range'], ['1:60', 'seconds'], ['', 'format'], ['2.5', 'format'], ['2:5', 'format'], ['-1', 'format'], ['1:00:00', 'format']])(
    '%j is refused for its %s',
    (text, fault) => expect(parseTimer(text)).toEqual({ fault }),
);
