import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import Icon from './Icon';
import { Fill } from './Layout';
import Touchable, { type TouchableProps } from './Touchable';
import { Caption, Label } from './Typography';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
    title: string;
    detail?: string;
    icon?: LucideIcon;
    /** Stands in place of the icon. */
    image?: ReactNode;
    isChosen?: boolean;
    titleLines?: number;
    /** What stands at the end of the row. */
    children?: ReactNode;
}

const Body = styled(Touchable)<{ $isChosen?: boolean }>`
    min-height: 56px;
    padding: 8px 12px;
    flex-direction: row;
    align-items: center;
    gap: 12px;
    border-radius: 8px;
    background-color: ${({ theme, $isChosen }) => ($isChosen ? theme.accentGround : 'transparent')};
`;

/** Lines the words of its rows up with the text around them. */
export const List = styled.View`
    margin: 0 -12px;
`;

export default function ListRow({
    title, detail, icon, image, isChosen, titleLines, children, ...props
}: ListRowProps): ReactElement {
    return (
        <Body $isChosen={isChosen} {...props}>
            {icon ? <Icon glyph={icon} size={22} /> : image}
            <Fill>
                <Label $tone={isChosen ? 'accent' : 'text'} numberOfLines={titleLines}>{title}</Label>
                {detail ? <Caption>{detail}</Caption> : null}
            </Fill>
            {children}
        </Body>
    );
}
