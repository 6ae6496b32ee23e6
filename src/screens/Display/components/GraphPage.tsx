import ChartLine from 'lucide-react-native/icons/chart-line';
import { memo, type ReactNode, useMemo } from 'react';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import { selectGraphedChannels } from '@/store/pages/selectors';
import type { PageProps } from '../types';
import Graph from './Graph';
import arrangePlots from './Graph/arrangePlots';
import layOutGraph from './Graph/layOutGraph';
import useScaleWidth from './Graph/useScaleWidth';
import PageCell from './PageCell';

export default memo(function GraphPage({ page, width, height, onEdit }: PageProps): ReactNode {
    const channelIds = useAppSelector((state) => selectGraphedChannels(state, page.id));
    // One width for every scale keeps the plots aligned on the time axis.
    const [scaleWidth, handleScaleWidth] = useScaleWidth(channelIds.join());
    const cells = useMemo(() => (
        arrangePlots(channelIds.length, page.orientation, { width, height })
            .map(({ box, ...axes }) => ({ box, layout: layOutGraph(box, { ...axes, scaleWidth }) }))
    ), [channelIds.length, page.orientation, width, height, scaleWidth]);

    if (channelIds.length === 0) {
        return (
            <EmptyState icon={ChartLine} message={t('graph-empty')}>
                <Button title={t('graph-choose')} onPress={() => onEdit()} />
            </EmptyState>
        );
    }

    return cells.map(({ box, layout }, index) => (
        <PageCell
            key={channelIds[index]}
            box={box}
            testID={`graph-${index}`}
            channelId={channelIds[index]}
            onPress={() => onEdit()}
        >
            <Graph
                channelId={channelIds[index]}
                options={page}
                layout={layout}
                onScaleWidth={handleScaleWidth}
            />
        </PageCell>
    ));
});
