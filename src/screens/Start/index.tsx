import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { color } from '@/components/Colors';
import useLive from '@/hooks/useLive';
import type { Size } from '@/hooks/useSize';
import { STAGE_QUERY } from '@/instruments/start/figures';
import { useAppSelector } from '@/store';
import { selectMayHaveSwappedEnds } from '@/store/start/selectors';
import Controls from './components/Controls';
import LinePanel from './components/LinePanel';
import Panel from './components/Panel';
import { BurnReadout, DistanceReadout, SpeedReadout, TimerReadout } from './components/readouts';
import ResultPanel from './components/ResultPanel';

/** Under this page height, the four buttons share one row. */
const TWO_ROW_HEIGHT = 620;
const MIN_WIDE_WIDTH = 480;

const Group = styled.View<{ $weight: number; $isRow?: boolean }>`
    flex: ${({ $weight }) => $weight} 1 0px;
    flex-direction: ${({ $isRow }) => ($isRow ? 'row' : 'column')};
    gap: 1px;
    background-color: ${color('hairline')};
`;

export default function StartPage({ width, height }: Size): ReactElement {
    const isPageLocked = useAppSelector((state) => state.settings.pageLock);
    const { isOver, isAfterGun, result } = useLive(STAGE_QUERY);
    const isReversed = useAppSelector(selectMayHaveSwappedEnds);
    const isWide = width > height && width >= MIN_WIDE_WIDTH;

    // Which side of a reversed line is the course side is not known yet.
    const figures = !isReversed && (
        <Group $weight={2.6} $isRow>
            {isAfterGun ? <SpeedReadout /> : <BurnReadout />}
            {isOver ? <SpeedReadout /> : <DistanceReadout />}
        </Group>
    );
    const resultPanel = result && <ResultPanel result={result} weight={3} />;
    const announcement = !isReversed && (isOver ? <DistanceReadout isOver weight={4} /> : resultPanel);
    const line = <Panel $weight={announcement ? 4 : 5}><LinePanel isReversed={isReversed} /></Panel>;

    return (
        <Group $weight={1} testID="start-page">
            {isWide ? (
                <Group $weight={1} $isRow>
                    <Group $weight={1.1}><TimerReadout weight={3} />{figures}</Group>
                    <Group $weight={1}>{announcement}{line}</Group>
                </Group>
            ) : (
                <Group $weight={1}><TimerReadout weight={3} />{announcement}{figures}{line}</Group>
            )}
            {!isPageLocked && <Controls isOneRow={isWide || height < TWO_ROW_HEIGHT} />}
        </Group>
    );
}
