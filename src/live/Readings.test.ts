import { BSP, TWS } from '@/channels/ids';
import { getErrorCount } from '@/utility/errors';
import allowErrors from '../../test/allowErrors';
import createPipeline from '../../test/pipeline';

let pipeline;

beforeEach(() => {
    pipeline = createPipeline('navigation');
});

test('a reading is not changed by the next value', () => {
    pipeline.streamLines(1, ['0,1,7']);
    const reading = pipeline.readings.get(BSP);
    pipeline.streamLines(1, ['0,1,8']);
    expect(reading.value).toBe(7);
});

test('a subscriber is notified once, after the whole packet', () => {
    const seenWindSpeeds = [];
    pipeline.readings.subscribe(BSP, () => seenWindSpeeds.push(pipeline.readings.get(TWS)?.value));
    pipeline.streamLines(1, ['0,1,7', '0,1,8', '0,5,12']);
    expect(seenWindSpeeds).toEqual([12]);
});

describe('a subscriber that throws', () => {
    beforeEach(() => {
        allowErrors();
        pipeline.readings.subscribe(BSP, () => {
            throw new Error('Subscriber failure');
        });
    });

    test('does not stop the others', () => {
        const listener = jest.fn();
        pipeline.readings.subscribe(BSP, listener);
        pipeline.streamLines(1, ['0,1,7']);
        expect(listener).toHaveBeenCalledTimes(1);
    });

    test('is counted', () => {
        const initialCount = getErrorCount();
        pipeline.streamLines(2, ['0,1,7']);
        expect(getErrorCount()).toBe(initialCount + 2);
    });
});
