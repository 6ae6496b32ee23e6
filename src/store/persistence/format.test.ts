import * as v from 'valibot';
import { deserializeState, serializeState } from './format';

const FORMAT = {
    schema: v.object({ metres: v.number() }),
    migrations: [
        ({ fathoms }) => ({ feet: fathoms * 6 }),
        ({ feet }) => ({ metres: feet * 0.3048 }),
    ],
};

test.each([
    [1, { fathoms: 10 }],
    [2, { feet: 60 }],
    [3, { metres: 18.288 }],
])('version %d is migrated to the current version', (version, state) => {
    const text = JSON.stringify({ version, state });
    expect(deserializeState(text, FORMAT)).toEqual({ metres: expect.closeTo(18.288) });
});

test('state is serialized with the version after the last migration', () => {
    expect(JSON.parse(serializeState({ metres: 1 }, FORMAT)).version).toBe(3);
});

test('a version above the current one is reported as newer', () => {
    expect(deserializeState('{"version":4,"state":{}}', FORMAT)).toBe('newer');
});

test('a migration that throws is reported as damage', () => {
    expect(deserializeState('{"version":1,"state":null}', FORMAT)).toBe('damaged');
});
