import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { Tone } from '@/components/Colors';
import { Columns } from '@/components/Layout';
import { Prose } from '@/components/Typography';

interface Props {
    label: string;
    value: string | number;
    tone?: Tone;
    testID?: string;
}

const Value = styled(Prose)`
    flex: 1;
    text-align: right;
`;

export default function Fact({ label, value, tone = 'text', testID }: Props): ReactElement {
    return (
        <Columns>
            <Prose>{label}</Prose>
            <Value $tone={tone} testID={testID}>{value}</Value>
        </Columns>
    );
}
