import { BUILT_IN_CHANNELS } from '@/channels/catalogue';
import Pipeline from '@/instruments/Pipeline';
import { exp, nmea } from './lines';

export const getChannelId = (label) => BUILT_IN_CHANNELS.find((one) => one.label === label).id;

/** A pipeline that is fed text and read by channel label. */
export default function createPipeline(sourceType, north = sourceType === 'nmea' ? 'true' : 'magnetic') {
    const pipeline = new Pipeline({ sourceType });
    pipeline.readings.setNorth(north);
    const frameBody = sourceType === 'nmea' ? nmea : exp;
    const getReading = (label) => pipeline.readings.get(getChannelId(label));
    const receiveText = (text, at = 0, from = {}) => (
        pipeline.processPacket({ address: '127.0.0.2', port: 4000, ...from, text, at })
    );
    let streamTime = 0;

    return Object.assign(pipeline, {
        statistics: pipeline.decoder.statistics,
        getReading,
        getValue: (label) => getReading(label)?.value ?? null,
        receiveText,
        /** Sends one packet a second. `bodies` is a list, or a function of the elapsed seconds. */
        streamLines(seconds, bodies, from) {
            for (let second = 0; second < seconds; second++) {
                const lines = typeof bodies === 'function' ? bodies(second) : bodies;
                if (lines.length > 0) receiveText(lines.map(frameBody).join(''), streamTime, from);
                streamTime += 1000;
            }
        },
    });
}

/** Compares values by label. Null is no value. */
export function expectValues(pipeline, expected, tolerance = 0.05) {
    const digits = -Math.log10(2 * tolerance);
    const mapValues = (map) => Object.fromEntries(Object.entries(expected).map(
        ([label, value]) => [label, map(label, value)],
    ));
    expect(mapValues((label) => pipeline.getValue(label)))
        .toEqual(mapValues((_, value) => (value === null ? null : expect.closeTo(value, digits))));
}
