import expeditionCases from '../../test/cases/expedition.json';
import nmeaCases from '../../test/cases/nmea.json';
import openIntake, { expectValues } from '../../test/intake';

describe.each([['navigation', expeditionCases], ['nmea', nmeaCases]])('%s', (sourceType, cases) => {
    test.each(cases)('$name', ({ datagrams, expect: values, dropped }) => {
        const intake = openIntake(sourceType);
        datagrams.forEach((text) => intake.feed(text));
        expectValues(intake, values);
        expect(intake.dropped).toBe(dropped);
    });
});
