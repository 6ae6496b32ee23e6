import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import styled from 'styled-components/native';
import { PRESET_MINUTES } from '@/commands/parseTimer';
import { type Command, COMMAND_TYPES, type CommandType } from '@/commands/types';
import type { ButtonProps } from '@/components/Button';
import { Caption, TIGHT_FONT_SCALE } from '@/components/Typography';
import useObservable from '@/hooks/useObservable';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import type { CommandBlock } from '@/store/entitlement/selectors';
import { selectUnresolvedCommand } from '@/store/lastCommands/selectors';
import { describeCommand } from '../words';
import CommandButton from './CommandButton';

interface Props {
    block: CommandBlock | null;
    /** Omits the headings that carry no data. */
    isCompact: boolean;
    onSend(command: Command): void;
    onCustom(): void;
}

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

/** Every timer setting that is not a preset belongs to Custom. */
function getButtonId({ type, argSec }: Command): string {
    const isPreset = argSec !== null && PRESET_MINUTES.includes(argSec / 60);
    return isPreset ? `${type}-${argSec}` : type;
}

export default function CommandPad({ block, isCompact, onSend, onCustom }: Props): ReactElement {
    const mark = useObservable(useRuntime().commander.marks.activeMark);
    const unresolvedRecords = useAppSelector(
        (state) => COMMAND_TYPES.flatMap((type) => selectUnresolvedCommand(state, type) ?? []),
        shallowEqual,
    );

    const renderButton = (
        type: CommandType,
        props: ButtonProps = {},
        argSec: number | null = null,
    ): ReactElement => {
        const command = { type, argSec };
        const id = getButtonId(command);
        return (
            <CommandButton
                key={id}
                title={describeCommand(command)}
                aria-label={describeCommand(command)}
                disabled={block === 'nmea'}
                unresolvedRecord={unresolvedRecords.find((one) => getButtonId(one) === id) ?? null}
                onPress={() => onSend(command)}
                {...props}
            />
        );
    };
    const customProps = {
        'title': t('custom'), 'aria-label': t('custom'), ...(!block && { onPress: onCustom }),
    };

    return (
        <Pad $isDimmed={block === 'free' || block === 'dataLock'}>
            {!isCompact && <Heading>{t('start-line')}</Heading>}
            <Keys>
                {renderButton('pingPort', { tone: 'red' })}
                {renderButton('pingStbd', { tone: 'green' })}
            </Keys>
            {!isCompact && <Heading>{t('timer-minutes')}</Heading>}
            <Keys>
                {PRESET_MINUTES.map((minutes) => (
                    renderButton('timerSet', { title: String(minutes) }, minutes * 60)
                ))}
            </Keys>
            <Keys>
                {renderButton('timerSet', customProps)}
                {renderButton('timerSync')}
                <Gap />
                {renderButton('timerKill')}
            </Keys>
            <Heading>{mark?.name ? t('mark-named', { name: mark.name }) : t('mark')}</Heading>
            <Keys>
                {renderButton('markPrev')}
                <Gap />
                {renderButton('markPing')}
                <Gap />
                {renderButton('markNext')}
            </Keys>
        </Pad>
    );
}
