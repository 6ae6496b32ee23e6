import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Label } from '@/components/Typography';
import useSize from '@/hooks/useSize';
import type { StartResult } from '@/race/StartRecorder';
import useDistanceFormat from '../useDistanceFormat';
import { describeResult } from '../words';
import Panel from './Panel';

const Sentence = styled(Label).attrs({ allowFontScaling: false })<{ $size: number }>`
    margin: auto;
    max-width: ${({ $size }) => $size * 10}px;
    font-size: ${({ $size }) => $size}px;
    line-height: ${({ $size }) => Math.round($size * 1.2)}px;
    text-align: center;
`;

/** Where the boat was at the gun, and how fast. */
export default function ResultPanel({ result, weight }: { result: StartResult; weight: number }): ReactElement {
    const [size, handleLayout] = useSize();
    const format = useDistanceFormat();
    const wasOver = result.belowMetres < 0;

    return (
        <Panel testID="start-result" role="alert" $weight={weight} $isAlert={wasOver} onLayout={handleLayout}>
            {size && (
                <Sentence
                    $size={Math.floor(Math.min(size.width / 10.5, size.height / 2.6))}
                    $tone={wasOver ? 'onAlert' : 'text'}
                >
                    {describeResult(result, format).replace(', ', ',\n')}
                </Sentence>
            )}
        </Panel>
    );
}
