import styled from 'styled-components/native';

export const Fill = styled.View`
    flex: 1;
`;

export const Centred = styled(Fill)`
    align-items: center;
    justify-content: center;
    gap: 4px;
`;

export const Row = styled.View<{ $gap?: number }>`
    flex-direction: row;
    align-items: center;
    gap: ${({ $gap = 8 }) => $gap}px;
`;

/** Side by side, level at the top. */
export const Columns = styled(Row)`
    align-items: flex-start;
`;

/** The wider of several columns. */
export const Wide = styled.View`
    flex: 1.6;
`;

export const Stack = styled.View<{ $gap?: number }>`
    gap: ${({ $gap = 8 }) => $gap}px;
`;
