import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import Region from '@/components/Region';
import type { Size } from '@/hooks/useSize';

interface Props {
    plot: Size;
    isVertical: boolean;
    /** From the plot's left or top edge. */
    offset: number;
}

export default function GridLine({ plot, isVertical, offset }: Props): ReactElement {
    const box = isVertical
        ? { left: offset, top: 0, width: 1, height: plot.height }
        : { left: 0, top: offset, width: plot.width, height: 1 };
    return <Region box={box} style={{ backgroundColor: useTheme().hairline }} />;
}
