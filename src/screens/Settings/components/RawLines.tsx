import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Stack } from '@/components/Layout';
import { Caption, fonts } from '@/components/Typography';

const RawLine = styled(Caption)`
    font-family: ${fonts.figure};
    font-size: 12px;
    line-height: 16px;
`;

export default function RawLines({ lines }: { lines: string[] }): ReactElement {
    return (
        <Stack $gap={4}>
            {lines.map((line, index) => <RawLine key={index} numberOfLines={2}>{line}</RawLine>)}
        </Stack>
    );
}
