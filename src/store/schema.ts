import * as v from 'valibot';

export interface Limits {
    min: number;
    max: number;
}

export function boundedNumber({ min, max }: Limits): v.GenericSchema<number> {
    return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export function wholeNumber(limits: Limits): v.GenericSchema<number> {
    return v.pipe(boundedNumber(limits), v.integer());
}

export const ChannelIdSchema = wholeNumber({ min: 0, max: Number.MAX_SAFE_INTEGER });

/** The state of an entity adapter, in which every id has its entity. */
export function entities<Entity extends { id: string | number }>(
    entity: v.GenericSchema<unknown, Entity>,
): v.GenericSchema<unknown, { ids: Entity['id'][]; entities: Record<string, Entity> }> {
    return v.pipe(
        v.object({ ids: v.array(v.union([v.string(), v.number()])), entities: v.record(v.string(), entity) }),
        v.check((state) => state.ids.length === Object.keys(state.entities).length && state.ids.every((id) => id in state.entities)),
    );
}
