import type { ReactElement } from 'react';
import Input, { type InputProps } from '../Input';
import { Stack } from '../Layout';
import { Caption } from '../Typography';

interface Props extends InputProps {
    label: string;
    /** Replaces `hint`. */
    error: string | null;
    hint?: string;
}

export default function LabelledInput({ label, error, hint, ...props }: Props): ReactElement {
    return (
        <Stack $gap={6}>
            <Caption>{label}</Caption>
            <Input {...props} aria-label={label} isInvalid={error !== null} />
            {error !== null && <Caption $tone="red" role="alert">{error}</Caption>}
            {error === null && hint !== undefined && <Caption>{hint}</Caption>}
        </Stack>
    );
}
