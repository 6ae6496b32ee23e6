import { legBetween } from '@/channels/geo';
import createPipeline from '../../test/pipeline';
import { createFixLines, PIN } from '../../test/start';
import { locateBow } from './bow';

function locate(bowOffsetMetres, fixAgeMs) {
    const pipeline = createPipeline('nmea', 'magnetic');
    pipeline.receiveText(createFixLines({ x: 0, y: 0 }, { course: 90, knots: 7.2 }));
    return locateBow(pipeline.readings, bowOffsetMetres, fixAgeMs);
}

test('the bow is ahead of the antenna, along the true heading', () => {
    expect(legBetween(PIN, locate(10, 0).position))
        .toEqual({ metres: expect.closeTo(10, 1), bearing: expect.closeTo(90, 1) });
});

test('a fix is carried forward to the moment of the ping', () => {
    expect(legBetween(PIN, locate(0, 2000).position).metres).toBeCloseTo(7.408, 2);
});

test('a fix over 3 s old gives no position', () => {
    expect(locate(0, 3001)).toBeNull();
});
