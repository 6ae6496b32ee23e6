import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Columns, Fill, Stack } from '@/components/Layout';
import { fonts, Prose } from '@/components/Typography';

const Numeral = styled(Prose)`
    min-width: 18px;
    font-family: ${fonts.semiBold};
`;

/** Numbered steps, one for each line of the text. */
export default function Steps({ text }: { text: string }): ReactElement {
    return (
        <Stack $gap={10} role="list">
            {text.split('\n').map((step, index) => (
                <Columns key={step} role="listitem">
                    <Numeral $tone="accent">{index + 1}</Numeral>
                    <Fill><Prose $tone="text">{step}</Prose></Fill>
                </Columns>
            ))}
        </Stack>
    );
}
