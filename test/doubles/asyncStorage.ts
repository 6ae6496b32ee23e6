import { NativeModules } from 'react-native';

/** The native side of async-storage. Rows are keyed `database/key`. */
export const disk = { rows: new Map<string, string>(), broken: false };

async function transact<T>(job: () => T): Promise<T> {
    if (disk.broken) {
        throw Object.assign(new Error('disk I/O error'), { code: 'AsyncStorageError', userInfo: { type: 'SqliteException' } });
    }
    return job();
}

NativeModules.RNAsyncStorage = {
    getValues: (db: string, keys: string[]) => transact(() => (
        keys.map((key) => ({ key, value: disk.rows.get(`${db}/${key}`) ?? null }))
    )),
    setValues: (db: string, entries: { key: string; value: string }[]) => transact(() => {
        entries.forEach(({ key, value }) => disk.rows.set(`${db}/${key}`, value));
        return entries;
    }),
    removeValues: (db: string, keys: string[]) => transact(() => keys.forEach((key) => disk.rows.delete(`${db}/${key}`))),
};

beforeEach(() => {
    disk.rows.clear();
    disk.broken = false;
});
