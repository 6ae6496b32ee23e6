import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type BoatSettings, DEFAULT_BOAT_SETTINGS } from '@/calculations/boat';
import { sortByWind } from '@/calculations/polar';
import type { TargetRow } from '@/calculations/polar/types';
import type { BoatState, ImportedPolar } from './types';

const initialState: BoatState = { settings: DEFAULT_BOAT_SETTINGS, importedPolar: null, typedTargets: [] };

const boat = createSlice({
    name: 'boat',
    initialState,
    reducers: {
        changeBoatSettings(state, { payload }: PayloadAction<Partial<BoatSettings>>) {
            Object.assign(state.settings, payload);
        },
        setImportedPolar(state, { payload }: PayloadAction<ImportedPolar | null>) {
            state.importedPolar = payload;
        },
        /** Replaces any row with the same wind speed. */
        saveTypedTarget(state, { payload: row }: PayloadAction<TargetRow>) {
            const otherRows = state.typedTargets.filter(({ tws }) => tws !== row.tws);
            state.typedTargets = sortByWind([...otherRows, row]);
        },
        removeTypedTarget(state, { payload: tws }: PayloadAction<number>) {
            state.typedTargets = state.typedTargets.filter((row) => row.tws !== tws);
        },
        replaceBoat(state, { payload }: PayloadAction<Partial<BoatState>>) {
            Object.assign(state, payload);
        },
    },
});

export const {
    changeBoatSettings, setImportedPolar, saveTypedTarget, removeTypedTarget, replaceBoat,
} = boat.actions;

export default boat;
