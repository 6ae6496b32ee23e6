import type { PropsWithChildren, ReactElement } from 'react';
import { ThemeProvider } from 'styled-components/native';
import type { SystemBars } from '@/services';
import { useAppSelector } from '@/store';
import type { PaletteName } from '@/store/settings/types';

const dark = {
    ground: '#000000',
    sheet: '#111111',
    control: '#1c1c1c',
    pressed: '#333333',
    hairline: '#262626',
    scrim: '#000000a6',
    text: '#ffffff',
    secondary: '#a3a8ae',
    stale: '#74797f',
    trace: '#ffffff',
    accent: '#2ec5f0',
    accentGround: '#132a31',
    red: '#ff6259',
    green: '#30d272',
    amber: '#ffb224',
    alarm: '#a8110e',
    alarmHeld: '#e02b25',
    onAlarm: '#ffffff',
    alert: '#b3120f',
    onAlert: '#ffffff',
};

export type Palette = typeof dark;
export type Tone = keyof Palette;

export const SIDE_TONES = { port: 'red', starboard: 'green' } as const;

export const palettes: Record<PaletteName, Palette> = {
    dark,
    sunlight: {
        ground: '#ffffff',
        sheet: '#f6f6f6',
        control: '#e8e8e8',
        pressed: '#cccccc',
        hairline: '#c4c4c4',
        scrim: '#00000073',
        text: '#000000',
        secondary: '#43474c',
        stale: '#72767b',
        trace: '#000000',
        accent: '#0060a8',
        accentGround: '#d3ebf4',
        red: '#b00e0a',
        green: '#04612b',
        amber: '#7d4a00',
        alarm: '#b3120f',
        alarmHeld: '#5c0605',
        onAlarm: '#ffffff',
        alert: '#b3120f',
        onAlert: '#ffffff',
    },
    // Red light alone spares night vision, so no colour here has any green or blue in it.
    night: {
        ground: '#000000',
        sheet: '#0d0000',
        control: '#1f0000',
        pressed: '#400000',
        hairline: '#380000',
        scrim: '#000000bf',
        text: '#f00000',
        secondary: '#c80000',
        stale: '#800000',
        trace: '#b40000',
        accent: '#f00000',
        accentGround: '#330000',
        red: '#f00000',
        green: '#dc0000',
        amber: '#dc0000',
        alarm: '#3d0000',
        alarmHeld: '#750000',
        onAlarm: '#ff0000',
        alert: '#e60000',
        onAlert: '#000000',
    },
};

/** At night the system bars' icons are dark on black, since light ones would be white. */
export const barIcons: Record<PaletteName, SystemBars['icons']> = { dark: 'light', sunlight: 'dark', night: 'dark' };

/** A palette colour, for use in a styled part. */
export function color(tone: Tone): (props: { theme: Palette }) => string {
    return ({ theme }) => theme[tone];
}

export function PaletteProvider({ children }: PropsWithChildren): ReactElement {
    const name = useAppSelector((state) => state.settings.palette);
    return <ThemeProvider theme={palettes[name]}>{children}</ThemeProvider>;
}
