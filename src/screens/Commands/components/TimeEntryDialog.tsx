import Delete from 'lucide-react-native/icons/delete';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import Button, { RowButton } from '@/components/Button';
import Dialog from '@/components/Dialog';
import Input from '@/components/Input';
import { Row } from '@/components/Layout';
import { Caption } from '@/components/Typography';
import { t } from '@/localisation';

export type TimeEntry = { seconds: number } | { error: string };

interface Props {
    title: string;
    label: string;
    placeholder: string;
    parse(text: string): TimeEntry;
    onSet(seconds: number): void;
    onClose(): void;
}

const Keypad = styled(Row)`
    flex-wrap: wrap;
`;

const Key = styled(Button).attrs({ variant: 'command', tone: 'text', isRepeatable: true })<{ $perRow: number }>`
    flex: 1 1 ${({ $perRow }) => 88 / $perRow}%;
`;

/** Takes a time. It has its own keys, since Android's number pad has no colon. */
export default function TimeEntryDialog({ title, label, placeholder, parse, onSet, onClose }: Props): ReactElement {
    const [text, setText] = useState('');
    const [error, setError] = useState<string | null>(null);
    const perRow = useWindowDimensions().height < 560 ? 6 : 3;

    const handleChange = (changed: string): void => {
        setText(changed);
        setError(null);
    };

    const handleSet = (): void => {
        const entry = parse(text);
        if ('seconds' in entry) onSet(entry.seconds);
        else setError(entry.error);
    };

    return (
        <Dialog title={title} onClose={onClose}>
            <Input
                autoFocus
                aria-label={label}
                placeholder={placeholder}
                showSoftInputOnFocus={false}
                value={text}
                isInvalid={error !== null}
                onChangeText={handleChange}
                onSubmitEditing={handleSet}
            />
            {error !== null && <Caption $tone="red" role="alert">{error}</Caption>}
            <Keypad $gap={6}>
                {[...'123456789:0'].map((key) => (
                    <Key key={key} $perRow={perRow} title={key} onPress={() => handleChange(text + key)} />
                ))}
                <Key
                    $perRow={perRow}
                    icon={Delete}
                    aria-label={t('backspace')}
                    onPress={() => handleChange(text.slice(0, -1))}
                />
            </Keypad>
            <Row>
                <RowButton isMultiTouch title={t('cancel')} onPress={onClose} />
                <RowButton isMultiTouch variant="filled" title={t('set-timer')} onPress={handleSet} />
            </Row>
        </Dialog>
    );
}
