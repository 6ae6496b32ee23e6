import * as v from 'valibot';
import type { StorageService } from '@/services';
import sameFields from '@/utility/sameFields';
import { pause } from '@/utility/timers';
import type { StorageFault } from './faults';

/** Raise it when stored data changes in a way that a schema's defaults do not cover, and migrate in `open`. */
const FORMAT_VERSION = 1;

export const KEY_PREFIX = 'luffline.';

const READ_ATTEMPTS = 3;
const READ_RETRY_MS = 200;
const WRITE_RETRY_MS = 3000;

const EnvelopeSchema = v.pipe(v.string(), v.parseJson(), v.object({ version: v.number(), state: v.unknown() }));

export function seal(state: object): string {
    return JSON.stringify({ version: FORMAT_VERSION, state });
}

/**
 * One slice's storage, as redux-persist sees it. Left to itself, redux-persist answers any trouble in reading by writing
 * the defaults over what was stored. This never lets it: see docs/architecture.md.
 */
export default class Vault<State extends object> {
    private readonly storage: StorageService;
    private readonly schema: v.GenericSchema<unknown, State>;
    private readonly report: (fault: StorageFault | null) => void;
    private latest: object;
    private saved: object;
    private isWritable = false;
    private isWriting = false;

    constructor(
        storage: StorageService,
        schema: v.GenericSchema<unknown, State>,
        defaults: State,
        report: (fault: StorageFault | null) => void,
    ) {
        this.storage = storage;
        this.schema = schema;
        this.report = report;
        this.latest = this.saved = defaults;
    }

    async getItem(key: string): Promise<object> {
        const found = await this.load(key).catch((): StorageFault => 'unreadable');
        if (typeof found === 'string') this.report(found);
        else if (found) this.latest = this.saved = found;
        this.isWritable = found !== 'unreadable' && found !== 'newer';
        return this.latest;
    }

    async setItem(key: string, { _persist, ...state }: State & { _persist: unknown }): Promise<void> {
        this.latest = state;
        if (!this.isWritable || this.isWriting) return;

        this.isWriting = true;
        let hasFailed = false;
        while (!sameFields(this.latest, this.saved)) {
            try {
                await this.write(key, this.latest);
            } catch {
                if (!hasFailed) this.report('unsaved');
                hasFailed = true;
                // Half of it may have been written, so even a change back must be saved.
                this.saved = {};
                await pause(WRITE_RETRY_MS);
            }
        }
        this.isWriting = false;
        if (hasFailed) this.report(null);
    }

    removeItem(key: string): Promise<void> {
        return this.storage.removeItem(key);
    }

    private async write(key: string, state: object): Promise<void> {
        const text = seal(state);
        await this.storage.setItem(key, text);
        await this.storage.setItem(`${key}.copy`, text);
        this.saved = state;
    }

    private async load(key: string): Promise<State | StorageFault | null> {
        const text = await this.read(key);
        const state = text === null ? null : this.open(text);
        if (text === null || state !== 'damaged') return state;

        await this.storage.setItem(`${key}.damaged`, text);
        return this.open(await this.read(`${key}.copy`));
    }

    private async read(key: string, attempt: number = 1): Promise<string | null> {
        try {
            return await this.storage.getItem(key);
        } catch (error) {
            if (attempt === READ_ATTEMPTS) throw error;
            await pause(READ_RETRY_MS);
            return this.read(key, attempt + 1);
        }
    }

    private open(text: string | null): State | StorageFault {
        const envelope = v.safeParse(EnvelopeSchema, text);
        if (!envelope.success) return 'damaged';
        if (envelope.output.version > FORMAT_VERSION) return 'newer';
        const state = v.safeParse(this.schema, envelope.output.state);
        return state.success ? state.output : 'damaged';
    }
}
