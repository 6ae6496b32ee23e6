import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { SIDE_TONES } from '@/components/Colors';
import { Fill, Row } from '@/components/Layout';
import { Lettering, ShrinkingLettering } from '@/components/Lettering';
import useSize from '@/hooks/useSize';
import type { LineScene } from '@/instruments/start/createLineQuery';
import { t } from '@/localisation';
import clamp from '@/utility/clamp';
import useDistanceFormat from '../useDistanceFormat';
import { describeBias } from '../words';
import LinePicture from './LinePicture';

/** A longer line usually has one end from an earlier race. */
const LONG_LINE_METRES = 1500;

const Heading = styled(Row)`
    flex-wrap: wrap;
    justify-content: space-between;
    gap: 0 8px;
    padding: 4px 10px 0;
`;

const PictureArea = styled(Fill)`
    overflow: hidden;
`;

function describeLine({ wind, lengthMetres }: LineScene): string {
    const length = t('line-length', { metres: Math.round(lengthMetres) });
    return wind?.favouredEnd ? `${Math.round(Math.abs(wind.degrees))}° · ${length}` : length;
}

/** The favoured end in words, above the picture. */
export default function LineDiagram({ scene }: { scene: LineScene }): ReactElement {
    const [size, handleLayout] = useSize();
    const { boatLengthMetres } = useDistanceFormat();
    const { wind, boat } = scene;
    const needsAttention = !boat || scene.lengthMetres > LONG_LINE_METRES;
    const headingSize = Math.round(clamp((size?.width ?? 0) / 16, 19, 42));

    return (
        <>
            <Heading>
                <Lettering
                    testID="start-bias"
                    $size={headingSize}
                    $tone={wind?.favouredEnd ? SIDE_TONES[wind.favouredEnd] : 'secondary'}
                >
                    {describeBias(wind, boatLengthMetres)}
                </Lettering>
                <ShrinkingLettering
                    $size={Math.round(headingSize * (boat ? 0.62 : 0.8))}
                    $tone={needsAttention ? 'amber' : 'secondary'}
                >
                    {boat ? describeLine(scene) : t('no-fix')}
                </ShrinkingLettering>
            </Heading>
            <PictureArea role="img" aria-label={t('start-line')} onLayout={handleLayout}>
                {size && <LinePicture scene={scene} size={size} />}
            </PictureArea>
        </>
    );
}
