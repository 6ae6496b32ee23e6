import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { Tone } from '@/components/Colors';
import { Lettering } from '@/components/Lettering';
import { fonts } from '@/components/Typography';
import { LINE_HEIGHT } from '../sizes';
import { DIAL_UNITS } from './geometry';

interface Props {
    text: string;
    tone: Tone;
    diameter: number;
    /** The font size and the distance of the text's middle from the centre, in dial units. */
    size: number;
    radius: number;
    degrees?: number;
}

const CentredText = styled(Lettering)`
    position: absolute;
    align-self: center;
    font-family: ${fonts.semiBold};
`;

export default function DialLabel(props: Props): ReactElement {
    const { text, tone, diameter, size, radius, degrees = 0 } = props;
    const scale = diameter / DIAL_UNITS;
    const fontSize = Math.max(1, size * scale);
    const top = (diameter - Math.round(fontSize * LINE_HEIGHT)) / 2;
    const transform = [{ rotate: `${degrees}deg` }, { translateY: -radius * scale }];
    return (
        <CentredText testID="dial-label" $size={fontSize} $tone={tone} style={{ top, transform }}>
            {text}
        </CentredText>
    );
}
