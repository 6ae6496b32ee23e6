import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { after } from '@/utility/timers';
import Input, { type InputProps } from '../Input';
import { Stack } from '../Layout';
import { Caption } from '../Typography';
import type { Rule } from './rules';

interface Props<Value> extends Omit<InputProps, 'value'> {
    label: string;
    value: string | number;
    rule: Rule<Value>;
    hint?: string;
    onCommit(value: Value): void;
}

/** How long a pause in typing must be before a fault is pointed out. */
const PATIENCE_MS = 700;

/** A labelled input that only ever hands on a valid value: when it is left, in whatever way. */
export default function Field<Value>({ label, value, rule, hint, onCommit, onBlur, ...props }: Props<Value>): ReactElement {
    const [draft, setDraft] = useState<string | null>(null);
    const [checked, setChecked] = useState<string | null>(null);
    const result = draft === null ? null : rule.parse(draft);
    const error = draft === checked && result && 'error' in result ? result.error : null;

    const handleChange = (text: string): void => {
        setDraft(text);
        const parsed = rule.parse(text);
        if (rule.isEager && 'value' in parsed) onCommit(parsed.value);
    };

    const handleDone = (): void => {
        setChecked(draft);
        if (!result || 'error' in result) return;
        if (!rule.isEager) onCommit(result.value);
        setDraft(null);
    };

    const handleLeave = useEffectEvent(handleDone);

    useEffect(() => after(PATIENCE_MS, () => setChecked(draft)), [draft]);

    // Android's Back hides the keyboard, or closes the screen, without taking the focus away.
    useEffect(() => {
        const hiding = Keyboard.addListener('keyboardDidHide', () => handleLeave());
        return () => {
            hiding.remove();
            handleLeave();
        };
    }, []);

    return (
        <Stack $gap={6}>
            <Caption>{label}</Caption>
            <Input
                {...props}
                aria-label={label}
                inputMode={rule.inputMode}
                value={draft ?? String(value)}
                isInvalid={error !== null}
                onChangeText={handleChange}
                onSubmitEditing={handleDone}
                onBlur={(event) => {
                    handleDone();
                    onBlur?.(event);
                }}
            />
            {error !== null && <Caption $tone="red" role="alert">{error}</Caption>}
            {error === null && hint !== undefined && <Caption>{hint}</Caption>}
        </Stack>
    );
}
