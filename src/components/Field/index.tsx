import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { t } from '@/localisation';
import { after } from '@/utility/timers';
import type { InputProps } from '../Input';
import { showToast } from '../Toasts';
import LabelledInput from './LabelledInput';
import type { Rule } from './rules';

interface Props<Value> extends Omit<InputProps, 'value'> {
    label: string;
    value: string | number;
    rule: Rule<Value>;
    hint?: string;
    onCommit(value: Value): void;
}

interface Draft {
    text: string;
    /** The text of the `value` prop when editing began. */
    initialText: string;
}

/** The idle time after a keystroke before a validation error is displayed. */
const VALIDATION_DELAY_MS = 700;

/** A labelled input that calls `onCommit` with valid values only: on submit, blur, keyboard dismissal and unmount. */
export default function Field<Value>({ label, value, rule, onCommit, onBlur, ...props }: Props<Value>): ReactElement {
    const [draft, setDraft] = useState<Draft | null>(null);
    const [validatedDraft, setValidatedDraft] = useState<Draft | null>(null);
    const result = draft && rule.parse(draft.text);
    const error = result && 'error' in result ? result.error : null;
    const visibleError = draft === validatedDraft ? error : null;

    // Another control has changed `value`, which replaces the draft.
    if (draft && !rule.isEager && String(value) !== draft.initialText) setDraft(null);

    const handleChange = (text: string): void => {
        const initialText = draft?.initialText ?? String(value);
        setDraft({ text, initialText });
        if (!rule.isEager) return;

        // Invalid text restores the initial value instead of keeping the last valid keystroke.
        let parsed = rule.parse(text);
        if ('error' in parsed) parsed = rule.parse(initialText);
        if ('value' in parsed) onCommit(parsed.value);
    };

    const commitDraft = (): void => {
        setValidatedDraft(draft);
        if (!result || 'error' in result) return;
        if (!rule.isEager) onCommit(result.value);
        setDraft(null);
    };

    const handleKeyboardHide = useEffectEvent(commitDraft);
    const handleUnmount = useEffectEvent(() => {
        if (error === null) commitDraft();
        else showToast('error', t('field-unchanged', { label, error }));
    });

    useEffect(() => after(VALIDATION_DELAY_MS, () => setValidatedDraft(draft)), [draft]);

    // Android's Back button hides the keyboard, or closes the screen, without a blur event.
    useEffect(() => {
        const subscription = Keyboard.addListener('keyboardDidHide', () => handleKeyboardHide());
        return () => {
            subscription.remove();
            handleUnmount();
        };
    }, []);

    return (
        <LabelledInput
            {...props}
            label={label}
            inputMode={rule.inputMode}
            value={draft?.text ?? String(value)}
            error={visibleError}
            onChangeText={handleChange}
            onSubmitEditing={commitDraft}
            onBlur={(event) => {
                commitDraft();
                onBlur?.(event);
            }}
        />
    );
}
