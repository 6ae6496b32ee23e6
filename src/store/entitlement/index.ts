import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { type Entitlement, PRODUCT_ID } from '@/services';
import type { SliceFormat } from '../persistence/format';

const EntitlementSchema = v.object({
    active: v.boolean(),
    productId: v.string(),
    expiresAt: v.nullable(v.number()),
    lastCheckedAt: v.number(),
});

export const ENTITLEMENT_FORMAT: SliceFormat<Entitlement> = {
    schema: EntitlementSchema,
    migrations: [],
};

const initialState: Entitlement = { active: false, productId: PRODUCT_ID, expiresAt: null, lastCheckedAt: 0 };

const entitlement = createSlice({
    name: 'entitlement',
    initialState,
    reducers: {
        setEntitlement: (_, { payload }: PayloadAction<Entitlement>) => payload,
    },
});

export const { setEntitlement } = entitlement.actions;

export default entitlement;
