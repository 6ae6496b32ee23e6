import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { createVector, getDirection } from '@/channels/vector';
import type { Size } from '@/hooks/useSize';
import type { LineScene } from '@/instruments/start/createLineQuery';
import clamp from '@/utility/clamp';
import BoatMarker from './BoatMarker';
import createProjection from './createProjection';

/** It points down, from a wind at 0°. */
const WIND_ARROW_PATH = 'M0 -12V12M-6 5L0 12L6 5';

function createLaylinePath({ tracks }: LineScene, ends: { x: number; y: number }[], length: number): string {
    const offsets = Object.values(tracks ?? {}).map((track) => createVector(getDirection(track), length));
    return ends
        .flatMap((end) => offsets.map(({ x, y }) => `M${end.x} ${end.y}l${Math.round(-y)} ${Math.round(x)}`))
        .join('');
}

/** The line from the pre-start side, with its laylines, the wind and the boat. */
export default function LinePicture({ scene, size }: { scene: LineScene; size: Size }): ReactElement {
    const theme = useTheme();
    const scale = clamp(Math.min(size.width / 400, size.height / 220), 1, 1.8);
    const project = createProjection(scene, size, Math.min(32 * scale, size.height / 3));
    const ends = { port: project({ x: 0, y: 0 }), starboard: project({ x: 0, y: scene.lengthMetres }) };
    const { port, starboard } = ends;
    const { wind, boat } = scene;
    const favoured = wind?.favouredEnd && ends[wind.favouredEnd];
    const radius = 8 * scale;

    return (
        <Svg {...size}>
            <Path
                d={createLaylinePath(scene, [port, starboard], size.width + size.height)}
                stroke={theme.stale}
                strokeWidth={1.5}
                strokeDasharray="5 6"
            />
            <Path d={`M${port.x} ${port.y}H${starboard.x}`} stroke={theme.text} strokeWidth={2.5 * scale} />
            {favoured && (
                <Circle
                    cx={favoured.x}
                    cy={favoured.y}
                    r={radius * 2}
                    fill={theme.ground}
                    stroke={theme.text}
                    strokeWidth={2}
                />
            )}
            <Circle cx={port.x} cy={port.y} r={radius} fill={theme.red} />
            <Rect
                x={starboard.x - radius}
                y={starboard.y - radius}
                width={2 * radius}
                height={2 * radius}
                fill={theme.green}
            />
            {wind && (
                <Path
                    d={WIND_ARROW_PATH}
                    transform={`translate(${size.width / 2} ${15 * scale}) rotate(${Math.round(wind.degrees)}) scale(${scale})`}
                    fill="none"
                    stroke={theme.accent}
                    strokeWidth={2}
                />
            )}
            {boat && <BoatMarker boat={boat} project={project} scale={scale} pictureWidth={size.width} />}
        </Svg>
    );
}
