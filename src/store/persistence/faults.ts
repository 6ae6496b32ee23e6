import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SavedPart =
    | 'settings' | 'pages' | 'boat' | 'start' | 'alarms' | 'channels' | 'history' | 'mob' | 'entitlement';

/**
 * `unreadable` and `newer`: what is stored is left alone, and changes are not saved. `damaged`: it was set aside, and
 * there was no good copy to fall back on. `unsaved`: a write failed and is being tried again.
 */
export type StorageFault = 'unreadable' | 'newer' | 'damaged' | 'unsaved';

export interface StorageProblem {
    part: SavedPart;
    fault: StorageFault;
}

/** What the user must be told about their saved data. Not itself saved. */
const storageProblems = createSlice({
    name: 'storageProblems',
    initialState: [] as StorageProblem[],
    reducers: {
        reportStorage(problems, { payload: { part, fault } }: PayloadAction<{ part: SavedPart; fault: StorageFault | null }>) {
            const others = problems.filter((problem) => problem.part !== part);
            return fault ? [...others, { part, fault }] : others;
        },
        dismissStorageFault: (problems, { payload }: PayloadAction<StorageFault>) => problems.filter(({ fault }) => fault !== payload),
    },
});

export const { reportStorage, dismissStorageFault } = storageProblems.actions;

export default storageProblems;
