import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { TARGET_KINDS, type TargetRow } from '@/calculations/polar/types';
import { color } from '@/components/Colors';
import { Row, Stack } from '@/components/Layout';
import { Label } from '@/components/Typography';
import { t } from '@/localisation';
import { describeTarget } from '../describePolar';

const HeaderRow = styled(Row)`
    padding-bottom: 6px;
    border-bottom-width: 1px;
    border-color: ${color('hairline')};
`;

const WindCell = styled(Label)`
    flex: 2;
`;

const TargetCell = styled(Label)`
    flex: 3;
    text-align: right;
`;

export default function TargetTable({ rows }: { rows: TargetRow[] }): ReactElement {
    return (
        <Stack $gap={6} testID="target-table">
            <HeaderRow>
                <WindCell $tone="secondary">{t('target-wind')}</WindCell>
                {TARGET_KINDS.map((kind) => (
                    <TargetCell key={kind} $tone="secondary">{t(`phase-${kind}`)}</TargetCell>
                ))}
            </HeaderRow>
            {rows.map((row) => (
                <Row key={row.tws}>
                    <WindCell>{t('knots', { value: row.tws })}</WindCell>
                    {TARGET_KINDS.map((kind) => <TargetCell key={kind}>{describeTarget(row[kind])}</TargetCell>)}
                </Row>
            ))}
        </Stack>
    );
}
