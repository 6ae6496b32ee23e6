import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import Button from './Button';
import { color, type Tone } from './Colors';
import Icon from './Icon';
import { Fill, Row } from './Layout';
import { Caption } from './Typography';

export interface NoticeProps {
    icon: LucideIcon;
    tone?: Tone;
    message: string;
    actions?: { title: string; onPress(): void }[];
}

const Box = styled(Row)`
    flex-wrap: wrap;
    justify-content: flex-end;
    border-radius: 8px;
    background-color: ${color('control')};
`;

const Message = styled(Row)`
    flex: 1 1 220px;
    padding: 10px 12px;
`;

/** Says what is wrong, or in the way, and offers what to do about it. */
export default function Notice({ icon, tone = 'amber', message, actions = [] }: NoticeProps): ReactElement {
    return (
        <Box $gap={0} role="alert">
            <Message $gap={10}>
                <Icon glyph={icon} tone={tone} />
                <Fill><Caption $tone="text">{message}</Caption></Fill>
            </Message>
            <Row $gap={0}>
                {actions.map(({ title, onPress }) => (
                    <Button key={title} variant="plain" title={title} onPress={onPress} />
                ))}
            </Row>
        </Box>
    );
}
