import { createSelector } from '@reduxjs/toolkit';
import { type Boat, type BoatSettings, DEFAULT_BOAT } from '@/calculations/boat';
import Polar from '@/calculations/polar';
import type { TargetRow } from '@/calculations/polar/types';
import { selectHasFeature } from '../entitlement/selectors';
import type { AppState } from '../types';
import type { ImportedPolar } from './types';

export const selectBoatSettings = (state: AppState): BoatSettings => state.boat.settings;
export const selectImportedPolar = (state: AppState): ImportedPolar | null => state.boat.importedPolar;
export const selectTypedTargets = (state: AppState): TargetRow[] => state.boat.typedTargets;

export const selectPolar = createSelector(
    [selectImportedPolar, selectTypedTargets],
    (importedPolar, typedTargets) => new Polar(importedPolar?.curves ?? [], typedTargets),
);

/** The boat that the calculations use. */
export const selectBoat = createSelector(
    [selectBoatSettings, selectPolar, (state: AppState) => selectHasFeature(state, 'boat')],
    (settings, polar, hasFeature): Boat => (hasFeature ? { ...settings, polar } : DEFAULT_BOAT),
);
