import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { type Entitlement, PRODUCT_ID } from '@/services';
import type { SliceFormat } from '../persistence/format';

const EntitlementSchema = v.object({
    active: v.boolean(),
    productId: v.string(),
    expiresAt: v.nullable(v.number()),
    lastCheckedAt: v.number(),
    wasActive: v.optional(v.boolean(), false),
    isLapseNoticeDismissed: v.optional(v.boolean(), false),
    /** From the first purchase until the racing set is declined. */
    isNewSubscriber: v.optional(v.boolean(), false),
});

export type EntitlementState = v.InferOutput<typeof EntitlementSchema>;

export const ENTITLEMENT_FORMAT: SliceFormat<EntitlementState> = {
    schema: EntitlementSchema,
    migrations: [],
};

const initialState = v.parse(EntitlementSchema, {
    active: false, productId: PRODUCT_ID, expiresAt: null, lastCheckedAt: 0,
});

const entitlement = createSlice({
    name: 'entitlement',
    initialState,
    reducers: {
        setEntitlement: (state, { payload }: PayloadAction<Entitlement>) => ({
            ...payload,
            wasActive: state.wasActive || state.active,
            isLapseNoticeDismissed: state.isLapseNoticeDismissed && !payload.active,
            isNewSubscriber: state.active || state.wasActive ? state.isNewSubscriber : payload.active,
        }),
        declineRacingSet(state) {
            state.isNewSubscriber = false;
        },
        dismissLapseNotice(state) {
            state.isLapseNoticeDismissed = true;
        },
    },
});

export const { setEntitlement, declineRacingSet, dismissLapseNotice } = entitlement.actions;

export default entitlement;
