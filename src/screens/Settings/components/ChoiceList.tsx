import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import Icon from '@/components/Icon';
import ListRow from '@/components/ListRow';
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
                <ListRow key={choice} {...describe(choice)} role="radio" aria-checked={choice === value} onPress={() => onChange(choice)}>
                    {choice === value ? <Icon glyph={CircleCheck} tone="accent" size={24} /> : <Icon glyph={Circle} size={24} />}
                </ListRow>
            ))}
        </Section>
    );
}
