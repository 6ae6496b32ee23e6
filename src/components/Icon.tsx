import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Tone } from './Colors';

interface Props {
    glyph: LucideIcon;
    tone?: Tone;
    size?: number;
}

export default function Icon({ glyph: Glyph, tone = 'secondary', size = 20 }: Props): ReactElement {
    return <View aria-hidden><Glyph color={useTheme()[tone]} size={size} /></View>;
}
