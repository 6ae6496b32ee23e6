import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface DimmerState {
    /** From 0 to 1, or null for the phone's own brightness. */
    brightness: number | null;
}

export const BRIGHTNESS_CHOICES = [null, 0.01, 0.1, 0.4, 1];

const initialState: DimmerState = { brightness: null };

/** It is not stored: a screen left dimmed at night would look dead at the next launch in sunlight. */
const dimmer = createSlice({
    name: 'dimmer',
    initialState,
    reducers: {
        setBrightness(state, { payload }: PayloadAction<number | null>) {
            state.brightness = payload;
        },
    },
});

export const { setBrightness } = dimmer.actions;

export default dimmer;
