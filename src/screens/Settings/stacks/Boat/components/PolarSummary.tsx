import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import type Polar from '@/calculations/polar';
import findGaps from '@/calculations/polar/findGaps';
import { Columns, Stack } from '@/components/Layout';
import Notice from '@/components/Notice';
import { Caption, Label } from '@/components/Typography';
import { describeGap, describeRange } from '../describePolar';
import TargetTable from './TargetTable';

interface Props {
    name: string;
    polar: Polar;
    chart: ReactNode;
}

const WrappingColumns = styled(Columns)`
    flex-wrap: wrap;
`;

const Column = styled.View`
    flex: 1 1 280px;
`;

/** A polar's name, range, gaps, chart and targets. */
export default function PolarSummary({ name, polar, chart }: Props): ReactElement {
    const gaps = findGaps(polar);
    return (
        <Stack $gap={12}>
            <Stack $gap={2}>
                <Label numberOfLines={1}>{name}</Label>
                {polar.curves.length > 0 && <Caption>{describeRange(polar.curves)}</Caption>}
            </Stack>
            {gaps.length > 0 && <Notice icon={TriangleAlert} message={gaps.map(describeGap).join('\n')} />}
            <WrappingColumns $gap={16}>
                <Column>{chart}</Column>
                {polar.hasTargets() && <Column><TargetTable rows={polar.listTargets()} /></Column>}
            </WrappingColumns>
        </Stack>
    );
}
