import type { StorageService } from '@/services';
import { pause } from '@/utility/timers';
import { deserializeState, type SliceFormat } from './format';

export type LoadFailure = 'missing' | 'unreadable' | 'newer' | 'damaged';

const READ_ATTEMPT_COUNT = 3;
const READ_RETRY_MS = 200;

export function getCopyKey(key: string): string {
    return `${key}.copy`;
}

async function readText(storage: StorageService, key: string): Promise<string | null> {
    for (let attempt = 1; attempt < READ_ATTEMPT_COUNT; attempt++) {
        try {
            return await storage.getItem(key);
        } catch {
            await pause(READ_RETRY_MS);
        }
    }
    return storage.getItem(key);
}

/** Damaged text that cannot be backed up counts as unreadable, so that it is not overwritten. */
async function loadKey<State>(
    storage: StorageService,
    key: string,
    format: SliceFormat<State>,
): Promise<State | LoadFailure> {
    try {
        const text = await readText(storage, key);
        if (text === null) return 'missing';

        const result = deserializeState(text, format);
        if (result === 'damaged') await storage.setItem(`${key}.damaged`, text);
        return result;
    } catch {
        return 'unreadable';
    }
}

/** Loads the state under `key`, or its copy if `key` is missing, unreadable or damaged. */
export default async function loadState<State extends object>(
    storage: StorageService,
    key: string,
    format: SliceFormat<State>,
): Promise<State | LoadFailure> {
    const main = await loadKey(storage, key, format);
    if (typeof main === 'object' || main === 'newer') return main;

    const copy = await loadKey(storage, getCopyKey(key), format);
    if (typeof copy === 'object') return copy;
    return main === 'unreadable' || copy === 'missing' ? main : copy;
}
