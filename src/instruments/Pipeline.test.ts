import fc from 'fast-check';
import isPossibleValue from '@/channels/bounds';
import { isFresh } from '@/live/freshness';
import parseDatagrams from '../../dev/parseDatagrams';
import { datagrams as fuzzedDatagrams, fuzzing } from '../../test/arbitraries';
import expeditionCases from '../../test/cases/expedition.json';
import fieldCases from '../../test/cases/nmea-in-the-field.json';
import nmeaCases from '../../test/cases/nmea.json';
import polarCases from '../../test/cases/polars.json';
import createPipeline, { expectValues } from '../../test/pipeline';
import { createBoat } from '../../test/polars';

const CASES = [
    ...expeditionCases.map((testCase) => ({ ...testCase, sourceType: 'navigation' })),
    ...[...nmeaCases, ...fieldCases, ...polarCases].map((testCase) => ({ ...testCase, sourceType: 'nmea' })),
];

function runCase({ sourceType, datagrams, polar }) {
    const pipeline = createPipeline(sourceType);
    pipeline.setBoat(createBoat({ file: polar }));
    const packets = parseDatagrams(datagrams);
    packets.forEach((packet) => pipeline.processPacket(packet));
    pipeline.flush(packets.at(-1).at);
    return pipeline;
}

test.each(CASES)('$sourceType $name gives the expected values', (testCase) => {
    expectValues(runCase(testCase), testCase.expect, testCase.within);
});

test.each(CASES.filter((testCase) => 'dropped' in testCase))(
    '$sourceType $name drops $dropped lines',
    (testCase) => expect(runCase(testCase).statistics.droppedCount).toBe(testCase.dropped),
);

test.each(CASES.filter(({ stale }) => stale))('$sourceType $name greys $stale', (testCase) => {
    const pipeline = runCase(testCase);
    const endAt = parseDatagrams(testCase.datagrams).at(-1).at;
    const staleLabels = Object.keys(testCase.expect)
        .filter((label) => !isFresh(pipeline.getReading(label), endAt));
    expect(staleLabels).toEqual(testCase.stale);
});

test.each(['nmea', 'navigation'])('no %s input throws or gives an impossible value', (sourceType) => {
    fc.assert(fc.property(fuzzedDatagrams, (texts) => {
        const { readings, receiveText } = createPipeline(sourceType);
        texts.forEach((text, index) => receiveText(text, index * 900));
        return readings.getChannelIds().every((id) => isPossibleValue(id, readings.get(id).value));
    }), fuzzing);
});
