import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { t } from '@/localisation';
import { RowButton } from './Button';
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

/** A few short choices in a row. */
export default function Segmented<Choice>({ label, choices, value, describe = String, isLocked, onChange }: Props<Choice>): ReactElement {
    return (
        <Stack $gap={6}>
            <Caption>{label}</Caption>
            <Row $gap={6} role="radiogroup" aria-label={label}>
                {choices.map((choice) => {
                    const title = describe(choice);
                    const isChosen = choice === value;
                    const hasLock = isLocked && !isChosen;
                    return (
                        <RowButton
                            key={title}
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
            </Row>
        </Stack>
    );
}
