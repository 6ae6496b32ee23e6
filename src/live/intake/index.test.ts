import openIntake, { expectValues } from '../../../test/intake';
import { exp, nmea } from '../../../test/lines';

let intake;
const say = (body, at, from) => intake.feed(nmea(body), at, from);

beforeEach(() => {
    intake = openIntake('nmea');
});

describe('sources', () => {
    test('a channel fails over after 5 s of silence, and goes back to a better sentence at once', () => {
        say('IIHDT,10,T', 0);
        say('IIVHW,20,T,,M,,N,,K', 5000);
        expect(intake.value('HDG')).toBe(10);
        say('IIVHW,21,T,,M,,N,,K', 5001);
        expect(intake.value('HDG')).toBe(21);
        say('IIHDT,11,T', 5002);
        expect(intake.value('HDG')).toBe(11);
    });

    test.each([{ address: '127.0.0.9' }, { port: 4001 }])('a second sender at %j does not make a figure flicker', (other) => {
        say('IIHDT,10,T', 0);
        say('IIHDT,11,T', 100);
        say('IIHDT,99,T', 200, other);
        expect(intake.value('HDG')).toBe(11);
    });

    test('a sender that takes a new port for every packet is still one sender', () => {
        for (let port = 1; port <= 100; port++) say(`IIHDT,${port},T`, port, { port });
        expect([intake.value('HDG'), intake.dropped]).toEqual([100, 0]);
    });

    test('depth keeps its datum when DBT takes over', () => {
        say('SDDPT,6.0,-1.5', 0);
        say('SDDBT,,f,5.0,M,,F', 6000);
        expect(intake.value('Depth')).toBe(3.5);
    });
});

describe('true wind', () => {
    test('is as old as its oldest input, and is not made from a silent one', () => {
        say('IIVHW,90,T,,M,6,N,,K', 0);
        say('IIMWV,0,R,16,N,A', 4000);
        expect(intake.reading('TWD')).toMatchObject({ value: 90, at: 0 });
        say('IIMWV,0,R,20,N,A', 6000);
        expect(intake.reading('TWS')).toMatchObject({ value: 10, at: 0 });
    });

    test('is worked out once the instruments stop sending it, until they start again', () => {
        say('IIMWV,0,T,12,N,A', 0);
        say('IIVHW,,T,,M,6,N,,K', 6000);
        say('IIMWV,0,R,16,N,A', 6000);
        expect(intake.value('TWS')).toBe(10);
        say('IIVWT,0,R,13,N,,,,', 6100);
        say('IIMWV,0,R,16,N,A', 6200);
        expect(intake.value('TWS')).toBe(13);
    });

    test('gives TWA from TWD only when the heading is from the same north', () => {
        say('IIHDM,10,M');
        say('WIMWD,330,T,,M,10,N,,M');
        expect(intake.value('TWA')).toBeNull();
        say('IIHDT,10,T');
        expect(intake.value('TWA')).toBe(-40);
    });
});

test('bearings tell their north, and are converted once the variation is known', () => {
    say('IIHDM,355,M');
    say('IIMWV,40,T,12,N,A');
    expect([intake.reading('HDG'), intake.reading('TWD')]).toMatchObject([{ value: 355, north: 'magnetic' }, { value: 35, north: 'magnetic' }]);
    say('GPRMC,,A,,,,,,,,10,E,A');
    expect([intake.reading('HDG'), intake.reading('TWD')]).toMatchObject([{ value: 5, north: 'true' }, { value: 45, north: 'true' }]);
});

describe('limits', () => {
    test('a 33rd sender is dropped and counted until another falls silent', () => {
        for (let host = 1; host <= 32; host++) say('IIHDT,10,T', 0, { address: `127.0.1.${host}` });
        say('IIMTW,15,C', 1000);
        expect([intake.value('Sea Temp'), intake.drops]).toEqual([null, { overLimit: 1 }]);
        say('IIMTW,15,C', 6000);
        expect(intake.value('Sea Temp')).toBe(15);
    });

    test('channels past 1,024 are dropped, and those already heard go on', () => {
        intake = openIntake('navigation');
        intake.feed(exp(`0,${Array.from({ length: 1100 }, (_, id) => [id, 1])}`));
        intake.feed(exp('0,1,7.5'));
        expect([intake.readings.channelIds().length, intake.drops]).toEqual([1024, { overLimit: 1 }]);
        expectValues(intake, { BSP: 7.5 });
    });
});
