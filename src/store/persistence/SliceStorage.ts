import type { StorageService } from '@/services';
import sameFields from '@/utility/sameFields';
import { pause } from '@/utility/timers';
import type { StorageFault } from './faults';
import { serializeState, type SliceFormat } from './format';
import loadState, { getCopyKey } from './loadState';

export const KEY_PREFIX = 'luffline.';

const WRITE_RETRY_MS = 3000;

type PersistedState<State> = State & { _persist: unknown };

interface Options<State> {
    storage: StorageService;
    format: SliceFormat<State>;
    initialState: State;
    /** Called with null when a failed write has succeeded on a retry. */
    onFault(fault: StorageFault | null): void;
}

/**
 * The redux-persist storage engine of one slice. redux-persist writes the initial state over
 * stored data after any failed read, so this class blocks writes until a read has succeeded.
 */
export default class SliceStorage<State extends object> {
    private readonly options: Options<State>;
    private latestState: object;
    private savedState: object;
    private isWritable = false;
    private isWriting = false;

    constructor(options: Options<State>) {
        this.options = options;
        this.latestState = options.initialState;
        this.savedState = options.initialState;
    }

    async getItem(key: string): Promise<object> {
        const { storage, format, onFault } = this.options;
        const result = await loadState(storage, key, format);
        if (typeof result === 'object') {
            this.latestState = result;
            this.savedState = result;
        } else if (result !== 'missing') {
            onFault(result);
        }
        this.isWritable = result !== 'unreadable' && result !== 'newer';
        return this.latestState;
    }

    async setItem(key: string, { _persist, ...state }: PersistedState<State>): Promise<void> {
        this.latestState = state;
        if (!this.isWritable || this.isWriting) return;

        this.isWriting = true;
        let hasFailed = false;
        while (!sameFields(this.latestState, this.savedState)) {
            try {
                await this.writeState(key, this.latestState);
            } catch {
                if (!hasFailed) this.options.onFault('unsaved');
                hasFailed = true;
                // One of the two keys may have been written, so a revert must be saved too.
                this.savedState = {};
                await pause(WRITE_RETRY_MS);
            }
        }
        this.isWriting = false;
        if (hasFailed) this.options.onFault(null);
    }

    removeItem(key: string): Promise<void> {
        return this.options.storage.removeItem(key);
    }

    private async writeState(key: string, state: object): Promise<void> {
        const { storage, format } = this.options;
        const text = serializeState(state, format);
        await storage.setItem(key, text);
        await storage.setItem(getCopyKey(key), text);
        this.savedState = state;
    }
}
