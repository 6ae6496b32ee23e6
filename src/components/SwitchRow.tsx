import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { t } from '@/localisation';
import Icon from './Icon';
import ListRow, { type ListRowProps } from './ListRow';

interface Props extends Pick<ListRowProps, 'title' | 'detail' | 'icon'> {
    value: boolean;
    isLocked?: boolean;
    onChange(value: boolean): void;
}

// Drawn here, since the platform's switch keeps colours of its own that the Night palette cannot have.
const Track = styled.View<{ $isOn: boolean }>`
    width: 52px;
    padding: 4px;
    border-radius: 16px;
    align-items: ${({ $isOn }) => ($isOn ? 'flex-end' : 'flex-start')};
    background-color: ${({ theme, $isOn }) => ($isOn ? theme.accent : theme.pressed)};
`;

const Thumb = styled.View<{ $isOn: boolean }>`
    width: 22px;
    height: 22px;
    border-radius: 11px;
    background-color: ${({ theme, $isOn }) => ($isOn ? theme.ground : theme.secondary)};
`;

export default function SwitchRow({ value, isLocked, onChange, ...props }: Props): ReactElement {
    const isOn = value && !isLocked;
    const name = isLocked ? t('locked-name', { name: props.title }) : props.title;
    return (
        <ListRow {...props} role="switch" aria-label={name} aria-checked={isOn} onPress={() => onChange(!isOn)}>
            {isLocked && <Icon glyph={Lock} size={16} />}
            <Track $isOn={isOn}><Thumb $isOn={isOn} /></Track>
        </ListRow>
    );
}
