import * as v from 'valibot';

/** Converts a slice's stored state from one version to the next. */
export type Migration = (state: unknown) => unknown;

/** For a version that only allows new values, which an older release must not read as damage. */
export const keepState: Migration = (state) => state;

/** How one slice is stored. */
export interface SliceFormat<State> {
    schema: v.GenericSchema<unknown, State>;
    /** `migrations[0]` converts version 1 to version 2, and so on. */
    migrations: readonly Migration[];
}

const EnvelopeSchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ version: v.pipe(v.number(), v.integer(), v.minValue(1)), state: v.unknown() }),
);

function getVersion(format: SliceFormat<unknown>): number {
    return format.migrations.length + 1;
}

export function serializeState(state: object, format: SliceFormat<unknown>): string {
    return JSON.stringify({ version: getVersion(format), state });
}

/** Parses, migrates and validates `text`. */
export function deserializeState<State>(
    text: string,
    format: SliceFormat<State>,
): State | 'newer' | 'damaged' {
    try {
        const { version, state } = v.parse(EnvelopeSchema, text);
        if (version > getVersion(format)) return 'newer';

        const migratedState = format.migrations
            .slice(version - 1)
            .reduce((current, migrate) => migrate(current), state);
        return v.parse(format.schema, migratedState);
    } catch {
        return 'damaged';
    }
}
