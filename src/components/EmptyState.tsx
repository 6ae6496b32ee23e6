import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';
import Icon from './Icon';
import { Centred } from './Layout';
import { Prose } from './Typography';

const Message = styled(Prose)`
    max-width: 320px;
    padding: 12px 16px;
    text-align: center;
`;

export default function EmptyState({ icon, message, children }: PropsWithChildren<{ icon: LucideIcon; message: string }>): ReactElement {
    return (
        <Centred>
            <Icon glyph={icon} size={40} />
            <Message>{message}</Message>
            {children}
        </Centred>
    );
}
