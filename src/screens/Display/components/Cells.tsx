import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { color } from '@/components/Colors';
import ErrorBoundary from '@/components/ErrorBoundary';
import Touchable from '@/components/Touchable';
import type { Size } from '@/hooks/useSize';

interface Props extends Size {
    cols: number;
    rows: number;
    /** What each cell is, for its test id. */
    name: string;
    children(index: number, size: Size): ReactNode;
    onPress(index: number): void;
}

// It does not dim under a touch, as other buttons do: a drop of water can be a touch that lasts.
const Cell = styled(Touchable).attrs({ dimsWhenPressed: false })`
    position: absolute;
    overflow: hidden;
    border-color: ${color('hairline')};
`;

/** Divides a page into equal cells with hairlines between them, numbered across the rows. */
export default function Cells({ cols, rows, width, height, name, children, onPress }: Props): ReactElement[] {
    const size = { width: width / cols, height: height / rows };
    return Array.from({ length: cols * rows }, (_, index) => {
        const [col, row] = [index % cols, Math.floor(index / cols)];
        const place = { left: col * size.width, top: row * size.height, borderLeftWidth: Math.sign(col), borderTopWidth: Math.sign(row) };
        return (
            <Cell key={index} testID={`${name}-${index}`} style={{ ...size, ...place }} onPress={() => onPress(index)}>
                <ErrorBoundary>{children(index, size)}</ErrorBoundary>
            </Cell>
        );
    });
}
