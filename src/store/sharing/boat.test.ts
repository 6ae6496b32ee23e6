import parsePolar from '@/calculations/polar/parser';
import { createModelPolarText } from '@/sources/demo/polar';
import { readCurves } from '../../../test/polars';
import boatSlice from '../boat';
import { planBoat } from './boat';
import { decodeLayout, encodeLayout } from './codec';

const NEW_BOAT = boatSlice.getInitialState();
const OWN_POLAR = { name: 'own', curves: readCurves('expedition.txt') };
const SHARED_POLAR = { name: 'shared', curves: readCurves('orc-certificate.txt') };
const SHARED_SETTINGS = { ...NEW_BOAT.settings, bowOffsetMetres: 9 };

test('a shared polar needs a choice only where it would replace one', () => {
    const sharedBoat = { ...NEW_BOAT, importedPolar: SHARED_POLAR, settings: SHARED_SETTINGS };
    expect(planBoat({ ...NEW_BOAT, importedPolar: OWN_POLAR }, sharedBoat)).toEqual({
        changes: { importedPolar: SHARED_POLAR, settings: SHARED_SETTINGS },
        additions: { settings: SHARED_SETTINGS },
        replacedParts: ['importedPolar'],
    });
});

test('a sender without a polar removes none', () => {
    const plan = planBoat({ ...NEW_BOAT, importedPolar: OWN_POLAR }, { ...NEW_BOAT, settings: SHARED_SETTINGS });
    expect(plan.changes).toEqual({ settings: SHARED_SETTINGS });
});

test('the largest polar survives a message', () => {
    const listIntegers = (count) => Array.from({ length: count }, (_, index) => index + 1);
    const curves = parsePolar(createModelPolarText(listIntegers(100), listIntegers(180)));
    const boat = { ...NEW_BOAT, importedPolar: { name: 'large', curves } };
    expect(decodeLayout(encodeLayout({ pages: [{ name: 'Bow' }], channels: [], boat })).boat).toEqual(boat);
});
