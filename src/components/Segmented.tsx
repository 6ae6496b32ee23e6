import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { t } from '@/localisation';
import Button from './Button';
import { Row, Stack } from './Layout';
import { Caption } from './Typography';

interface Props<Choice> {
    label: string;
    choices: readonly Choice[];
    value: Choice;
    describe?(choice: Choice): string;
    /** Marks every other choice with a lock. */
    isLocked?: boolean;
    onChange(choice: Choice): void;
}

const MAX_ROW_LENGTH = 5;

const Choices = styled(Row)`
    flex-wrap: wrap;
`;

/** As wide as its title needs, plus an equal share of the rest. */
const ChoiceButton = styled(Button)<{ $isInTwoRows: boolean }>`
    flex-grow: 1;
    flex-basis: ${({ $isInTwoRows }) => ($isInTwoRows ? '30%' : 'auto')};
    padding: 0 2px;
`;

/** A few short choices in a row. */
export default function Segmented<Choice>({ label, choices, value, describe = String, isLocked, onChange }: Props<Choice>): ReactElement {
    return (
        <Stack $gap={6}>
            <Caption>{label}</Caption>
            <Choices $gap={6} role="radiogroup" aria-label={label}>
                {choices.map((choice) => {
                    const title = describe(choice);
                    const isChosen = choice === value;
                    const hasLock = isLocked && !isChosen;
                    return (
                        <ChoiceButton
                            key={title}
                            $isInTwoRows={choices.length > MAX_ROW_LENGTH}
                            role="radio"
                            aria-checked={isChosen}
                            aria-label={hasLock ? t('locked-name', { name: title }) : title}
                            title={title}
                            icon={hasLock ? Lock : undefined}
                            tone={hasLock ? 'secondary' : 'accent'}
                            variant={isChosen ? 'filled' : 'normal'}
                            onPress={() => isChosen || onChange(choice)}
                        />
                    );
                })}
            </Choices>
        </Stack>
    );
}
