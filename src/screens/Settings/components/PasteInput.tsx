import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Input, { type InputProps } from '@/components/Input';

const styles = StyleSheet.create({ input: { height: 96, paddingVertical: 12, textAlignVertical: 'top' } });

/** A box for several lines of pasted text. */
export default function PasteInput({ label, ...props }: InputProps & { label: string }): ReactElement {
    return (
        <Input multiline aria-label={label} placeholder={label} autoCapitalize="none" style={styles.input} {...props} />
    );
}
