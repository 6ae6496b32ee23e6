import { wrap180 } from '@/channels/angles';
import { CATALOGUE } from '@/channels/catalogue';
import { expeditionLine, nmeaLines } from '../../../dev/boat/wire';
import createPipeline from '../../../test/pipeline';
import { valueOf } from './channels';
import situationAt from './situation';

const RACE = Array.from({ length: 400 }, (_, step) => situationAt(step * 3, step * 3000));

test('the boat tacks and runs, in a breeze that crosses north and a tide that could be real', () => {
    const sails = (low, high) => RACE.some(({ twa }) => twa > low && twa < high);
    expect([sails(35, 50), sails(-50, -35), sails(135, 155), sails(-155, -135)]).toEqual([true, true, true, true]);
    expect([RACE.some(({ twd }) => twd > 350), RACE.some(({ twd }) => twd < 10)]).toEqual([true, true]);
    expect(Math.max(...RACE.map(({ drift }) => drift))).toBeLessThan(1.5);
});

test('it starts just below the line', () => {
    expect(RACE.filter(({ race, belowLine }) => race.secondsToGun >= 0 && belowLine < 0).map(({ time }) => time)).toEqual([]);
    expect(situationAt(300, 0).belowLine).toBeLessThan(15);
});

test('every channel always has a value', () => {
    expect(CATALOGUE.filter((channel) => RACE.some((now) => !Number.isFinite(valueOf(channel, now))))).toEqual([]);
});

test('the true wind worked out from its NMEA is the true wind that it sends as Expedition', () => {
    RACE.forEach((now) => {
        const [navigation, nmea] = [createPipeline('navigation'), createPipeline('nmea', 'magnetic')];
        navigation.receiveText(expeditionLine(now));
        nmea.receiveText(nmeaLines(now));
        const apart = (label) => Math.abs(wrap180(navigation.getReading(label).value - nmea.getReading(label).value));
        expect(Math.max(...['TWS', 'TWA', 'TWD', 'HDG', 'COG', 'Lat', 'Lon'].map(apart))).toBeLessThan(0.25);
    });
});
