import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { Command, CommandType } from '@/commands/types';
import { type ButtonProps, RowButton } from '@/components/Button';
import { Caption, TIGHT_FONT_SCALE } from '@/components/Typography';
import useObservable from '@/hooks/useObservable';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import type { CommandBlock } from '@/store/entitlement/selectors';
import { describeCommand } from '../words';

interface Props {
    block: CommandBlock | null;
    onSend(command: Command): void;
    onCustom(): void;
}

const PRESET_MINUTES = [1, 4, 5, 10];

const Pad = styled.View<{ $isDimmed: boolean }>`
    flex-grow: 3;
    max-height: 560px;
    gap: 6px;
    opacity: ${({ $isDimmed }) => ($isDimmed ? 0.55 : 1)};
`;

const Heading = styled(Caption).attrs({ numberOfLines: 1, maxFontSizeMultiplier: TIGHT_FONT_SCALE })`
    margin: 2px 0 -2px;
`;

const Keys = styled.View`
    flex-grow: 1;
    flex-direction: row;
    gap: 6px;
`;

/** Sets a command that cannot be undone apart from its neighbours. */
const Gap = styled.View`
    width: 14px;
`;

export default function CommandPad({ block, onSend, onCustom }: Props): ReactElement {
    const mark = useObservable(useRuntime().commander.activeMark);

    const key = (type: CommandType, props: ButtonProps = {}, argSec: number | null = null): ReactElement => (
        <RowButton
            key={`${type}${argSec}`}
            variant="command"
            title={describeCommand({ type, argSec })}
            aria-label={describeCommand({ type, argSec })}
            disabled={block === 'nmea'}
            onPress={() => onSend({ type, argSec })}
            {...props}
        />
    );

    return (
        <Pad $isDimmed={block === 'free' || block === 'dataLock'}>
            <Heading>{t('start-line')}</Heading>
            <Keys>{key('pingPort', { tone: 'red' })}{key('pingStbd', { tone: 'green' })}</Keys>
            <Heading>{t('timer-minutes')}</Heading>
            <Keys>{PRESET_MINUTES.map((minutes) => key('timerSet', { title: String(minutes) }, minutes * 60))}</Keys>
            <Keys>
                {key('timerSet', { 'title': t('custom'), 'aria-label': t('custom'), ...(!block && { onPress: onCustom }) })}
                {key('timerSync')}
                <Gap />
                {key('timerKill')}
            </Keys>
            <Heading>{mark?.name ? t('mark-named', { name: mark.name }) : t('mark')}</Heading>
            <Keys>{key('markPrev')}<Gap />{key('markPing')}<Gap />{key('markNext')}</Keys>
        </Pad>
    );
}
