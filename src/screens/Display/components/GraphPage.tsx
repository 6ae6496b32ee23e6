import ChartLine from 'lucide-react-native/icons/chart-line';
import { memo, type ReactElement } from 'react';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import { selectGraphedChannels } from '@/store/pages/selectors';
import type { PageProps } from '../types';
import Cells from './Cells';
import Graph from './Graph';

export default memo(function GraphPage({ page, onEdit, ...size }: PageProps): ReactElement {
    const channelIds = useAppSelector((state) => selectGraphedChannels(state, page.id));
    const [cols, rows] = page.orientation === 'horizontal' ? [channelIds.length, 1] : [1, channelIds.length];

    if (channelIds.length === 0) {
        return (
            <EmptyState icon={ChartLine} message={t('graph-empty')}>
                <Button title={t('graph-choose')} onPress={() => onEdit()} />
            </EmptyState>
        );
    }

    return (
        <Cells cols={cols} rows={rows} {...size} name="graph" onPress={() => onEdit()}>
            {(index, cell) => <Graph page={page} channelId={channelIds[index]} {...cell} />}
        </Cells>
    );
});
