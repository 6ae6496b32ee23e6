// Hostile input for the framing, both parsers and layout import. `FUZZ_RUNS` sets how much of it.
import fc from 'fast-check';
import { exp, nmea } from './lines';

export const fuzzing = { seed: 20_270_107, numRuns: Number(process.env.FUZZ_RUNS ?? 300) };

export const bytes = fc.string({ unit: fc.integer({ min: 0, max: 255 }).map((code) => String.fromCharCode(code)), maxLength: 60 });

const field = fc.oneof(
    { weight: 6, arbitrary: fc.integer({ min: -40_000, max: 40_000 }).map((hundredths) => String(hundredths / 100)) },
    { weight: 6, arbitrary: fc.constantFrom('', ...'ABCDEFKLMNPRSTVW', 'HEEL', 'BARO', 'AIRTEMP') },
    fc.constantFrom('NaN', 'Infinity', '1e999', '0x10', '-', '.', ' ', '-1.-8', '9'.repeat(30), '9'.repeat(400), '__proto__', 'constructor'),
    bytes,
);

const SENTENCES =
    'MWV VWR VWT MWD MTW MDA MMB MTA HDG HDT HDM VHW VBW VLW VPW ROT RMC VTG GGA GLL DPT DBK DBT DBS RSA XDR VDR RMB BWC XTE';

const nmeaLine = fc.tuple(fc.constantFrom('II', 'GP', 'WI'), fc.constantFrom(...SENTENCES.split(' ')), fc.array(field, { maxLength: 20 }))
    .map(([talker, type, fields]) => nmea(`${talker}${type},${fields}`));

const expeditionLine = fc.oneof(
    fc.array(fc.tuple(fc.nat(430), field), { maxLength: 4 }).map((pairs) => exp(`0,${pairs}`)),
    fc.tuple(fc.constantFrom('ACK', 'M,ACTIVE', 'S,CHANNELNAME', 'S,A', 'S'), fc.array(field)).map((parts) => exp(String(parts))),
);

/** Datagrams cut anywhere from a stream of framed lines and noise. */
export const datagrams = fc
    .tuple(fc.array(fc.oneof(nmeaLine, expeditionLine, bytes), { maxLength: 6 }), fc.integer({ min: 5, max: 400 }))
    .map(([lines, size]) => lines.join('').match(new RegExp(`[^]{1,${size}}`, 'g')) ?? []);

/** Samples from -60 to 60, at uneven times, with gaps. */
export const unevenSamples = fc
    .array(fc.record({
        intervalMs: fc.constantFrom(100, 100, 200, 500, 1000, 5000, 5100, 40_000),
        value: fc.integer({ min: -60, max: 60 }),
    }), { minLength: 1, size: 'medium' })
    .map((steps) => {
        let at = 0;
        return steps.map(({ intervalMs, value }) => {
            at += intervalMs;
            return { at, value };
        });
    });
