import * as v from 'valibot';
import boatSlice from '../boat';
import { type BoatState, BoatSchema } from '../boat/types';

const BOAT_PARTS = ['importedPolar', 'typedTargets', 'settings'] as const;
export type BoatPart = typeof BOAT_PARTS[number];

export interface BoatPlan {
    changes: Partial<BoatState>;
    /** The changes that overwrite nothing. */
    additions: Partial<BoatState>;
    /** The parts of `changes` that would overwrite something that the user has set. */
    replacedParts: BoatPart[];
}

/** Parsing puts the keys in one order. */
function isSamePart(first: BoatState, second: BoatState, part: BoatPart): boolean {
    const serializePart = (boat: BoatState): string => JSON.stringify(v.parse(BoatSchema.entries[part], boat[part]));
    return serializePart(first) === serializePart(second);
}

/** The parts that differ from those of a new installation. */
export function listSetParts(boat: BoatState): BoatPart[] {
    return BOAT_PARTS.filter((part) => !isSamePart(boat, boatSlice.getInitialState(), part));
}

/** A part that the sender never set changes nothing. */
export function planBoat(ownBoat: BoatState, sharedBoat: BoatState = boatSlice.getInitialState()): BoatPlan {
    const changedParts = listSetParts(sharedBoat).filter((part) => !isSamePart(sharedBoat, ownBoat, part));
    const replacedParts = listSetParts(ownBoat).filter((part) => changedParts.includes(part));
    const pickParts = (parts: BoatPart[]): Partial<BoatState> => (
        Object.fromEntries(parts.map((part) => [part, sharedBoat[part]]))
    );
    return {
        changes: pickParts(changedParts),
        additions: pickParts(changedParts.filter((part) => !replacedParts.includes(part))),
        replacedParts,
    };
}
