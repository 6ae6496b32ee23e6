import type { ReactElement } from 'react';
import RadioRow from './RadioRow';
import Section from './Section';

interface Props<Choice> {
    title: string;
    choices: readonly Choice[];
    value: Choice;
    describe(choice: Choice): { title: string; detail?: string };
    onChange(choice: Choice): void;
}

/** A radio list. */
export default function ChoiceList<Choice extends string>({ title, choices, value, describe, onChange }: Props<Choice>): ReactElement {
    return (
        <Section title={title} role="radiogroup">
            {choices.map((choice) => (
                <RadioRow
                    key={choice}
                    {...describe(choice)}
                    isChecked={choice === value}
                    onPress={() => onChange(choice)}
                />
            ))}
        </Section>
    );
}
