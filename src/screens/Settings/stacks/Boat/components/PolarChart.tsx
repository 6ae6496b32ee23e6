import { memo, type ReactElement, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type Polar from '@/calculations/polar';
import type { PolarPoint } from '@/calculations/polar/types';
import useSize from '@/hooks/useSize';
import { t } from '@/localisation';
import clamp from '@/utility/clamp';
import {
    type ChartCurve, type ChartScale, createChartScale, createPath, getMaxSpeed, sampleCurve, sampleCurves,
} from './chartGeometry';
import ChartGrid from './ChartGrid';

export interface PolarChartProps {
    polar: Polar;
    presentTws?: number | null;
    boatPoint?: PolarPoint | null;
}

interface CurveProps {
    curve: ChartCurve;
    scale: ChartScale;
    isPresent?: boolean;
}

const Curve = memo(({ curve, scale, isPresent }: CurveProps) => {
    const color = useTheme()[isPresent ? 'accent' : 'stale'];
    return (
        <>
            <Path d={createPath(curve.points, scale)} stroke={color} strokeWidth={isPresent ? 3 : 1.25} fill="none" />
            {curve.targets.map(scale.project).map(({ x, y }, index) => (
                <Circle key={index} cx={x} cy={y} r={isPresent ? 5 : 3} fill={color} />
            ))}
        </>
    );
});

export default function PolarChart({ polar, presentTws, boatPoint }: PolarChartProps): ReactElement {
    const theme = useTheme();
    const height = clamp(useWindowDimensions().height * 0.5, 270, 480);
    const [size, handleLayout] = useSize();
    const curves = useMemo(() => sampleCurves(polar), [polar]);
    const presentCurve = useMemo(() => (presentTws ? sampleCurve(polar, presentTws) : null), [polar, presentTws]);

    const maxSpeed = Math.ceil(getMaxSpeed(presentCurve ? [...curves, presentCurve] : curves));
    const scale = useMemo(() => size && createChartScale(size, maxSpeed), [size, maxSpeed]);
    const boat = boatPoint && scale?.project(boatPoint);

    return (
        <View role="img" aria-label={t('polar-chart')} style={{ height }} onLayout={handleLayout}>
            {scale && (
                <Svg width="100%" height={height}>
                    <ChartGrid scale={scale} />
                    {curves.map((curve) => <Curve key={curve.tws} curve={curve} scale={scale} />)}
                    {presentCurve && <Curve isPresent curve={presentCurve} scale={scale} />}
                    {boat && (
                        <Circle cx={boat.x} cy={boat.y} r={8} fill={theme.text} stroke={theme.ground} strokeWidth={2} />
                    )}
                </Svg>
            )}
        </View>
    );
}
