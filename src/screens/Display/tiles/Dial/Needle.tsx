import { memo, type ReactElement, useMemo } from 'react';
import Svg, { Path, type PathProps } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Tone } from '@/components/Colors';
import { type LocaleKey, t } from '@/localisation';
import DialLabel from './DialLabel';
import { DIAL_UNITS } from './geometry';
import Rotation from './Rotation';

type NeedleName = 'trueWind' | 'apparentWind' | 'target' | 'otherTack' | 'mark' | 'current';

interface Props {
    name: NeedleName;
    /** Null hides the needle. */
    degrees: number | null;
    diameter: number;
}

interface Shape extends Pick<PathProps, 'd' | 'strokeWidth' | 'strokeDasharray'> {
    fill?: Tone;
    stroke: Tone;
    letter?: { key: LocaleKey; radius: number };
}

/** Each needle is a narrow strip through the centre, which keeps its bitmap small on Android. */
const STRIP_WIDTH = 28;
const VIEW_BOX = `${-STRIP_WIDTH / 2} ${-DIAL_UNITS / 2} ${STRIP_WIDTH} ${DIAL_UNITS}`;

// The shapes and letters differ, since the Night palette has one colour.
const SHAPES: Record<NeedleName, Shape> = {
    trueWind: {
        d: 'M-13 -99.5 H13 L0 -77 Z',
        fill: 'accent',
        stroke: 'ground',
        letter: { key: 'dial-true', radius: 92 },
    },
    apparentWind: {
        d: 'M0 -54 L10 -33 H-10 Z',
        fill: 'text',
        stroke: 'ground',
        letter: { key: 'dial-apparent', radius: 39.5 },
    },
    mark: {
        d: 'M0 -69.5 a8 8 0 1 0 0.01 0 Z',
        fill: 'amber',
        stroke: 'ground',
        letter: { key: 'dial-mark', radius: 61.5 },
    },
    target: { d: 'M0 -80 L6.5 -69 H-6.5 Z', fill: 'text', stroke: 'ground' },
    otherTack: { d: 'M0 -33 V-60', stroke: 'text', strokeWidth: 1.5, strokeDasharray: '2.5 4' },
    current: { d: 'M0 9 V-9 M-5 -3.5 L0 -9 L5 -3.5', stroke: 'accent', strokeWidth: 2.4 },
};

function NeedleShape({ name, diameter }: Omit<Props, 'degrees'>): ReactElement {
    const theme = useTheme();
    const { fill, stroke, letter, ...path } = SHAPES[name];
    return (
        <>
            <Svg width={diameter * STRIP_WIDTH / DIAL_UNITS} height={diameter} viewBox={VIEW_BOX}>
                <Path
                    strokeWidth={1.2}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                    {...path}
                    fill={fill ? theme[fill] : 'none'}
                    stroke={theme[stroke]}
                />
            </Svg>
            {letter && (
                <DialLabel
                    text={t(letter.key)}
                    tone="ground"
                    diameter={diameter}
                    size={11}
                    radius={letter.radius}
                />
            )}
        </>
    );
}

export default memo(function Needle({ name, degrees, diameter }: Props): ReactElement | null {
    const shape = useMemo(() => <NeedleShape name={name} diameter={diameter} />, [name, diameter]);
    if (degrees === null) return null;
    return <Rotation degrees={degrees} testID={`dial-${name}`}>{shape}</Rotation>;
});
