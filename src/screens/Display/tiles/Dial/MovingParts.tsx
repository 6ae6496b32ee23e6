import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { EstimateMark } from '@/components/Lettering';
import useLive from '@/hooks/useLive';
import { CARD_BEARINGS_QUERY, createBowAnglesQuery } from '@/instruments/figure/dial';
import { MIN_LABEL_SIZE } from '../sizes';
import CompassCard from './CompassCard';
import Needle from './Needle';
import Rotation from './Rotation';

interface Props {
    dampingSec: number;
    diameter: number;
}

const styles = StyleSheet.create({
    estimateMark: { position: 'absolute', alignSelf: 'center', bottom: '26%' },
});

function Compass({ diameter }: Pick<Props, 'diameter'>): ReactElement {
    const { otherTack, current, mark } = useLive(CARD_BEARINGS_QUERY);
    return (
        <>
            <CompassCard diameter={diameter} />
            <Needle name="otherTack" degrees={otherTack} diameter={diameter} />
            <Needle name="current" degrees={current} diameter={diameter} />
            <Needle name="mark" degrees={mark} diameter={diameter} />
        </>
    );
}

/** The compass card and the needles. Each shows only while it has a fresh value. */
export default function MovingParts({ dampingSec, diameter }: Props): ReactElement {
    const query = useMemo(() => createBowAnglesQuery(dampingSec), [dampingSec]);
    const { north, target, apparentWind, trueWind, isEstimate } = useLive(query);
    const compass = useMemo(() => <Compass diameter={diameter} />, [diameter]);

    return (
        <>
            {north !== null && <Rotation degrees={north} testID="dial-card">{compass}</Rotation>}
            <Needle name="target" degrees={target} diameter={diameter} />
            <Needle name="apparentWind" degrees={apparentWind} diameter={diameter} />
            <Needle name="trueWind" degrees={trueWind} diameter={diameter} />
            {isEstimate && (
                <View style={styles.estimateMark}>
                    <EstimateMark size={Math.max(MIN_LABEL_SIZE, diameter / 20)} />
                </View>
            )}
        </>
    );
}
