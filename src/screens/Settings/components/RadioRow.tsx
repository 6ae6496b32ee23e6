import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import Icon from '@/components/Icon';
import ListRow, { type ListRowProps } from '@/components/ListRow';

type Props = ListRowProps & { isChecked: boolean };

export default function RadioRow({ isChecked, children, ...props }: Props): ReactElement {
    const glyph = isChecked ? CircleCheck : Circle;
    return (
        <ListRow {...props} role="radio" aria-checked={isChecked}>
            {children}
            <Icon glyph={glyph} tone={isChecked ? 'accent' : 'secondary'} size={24} />
        </ListRow>
    );
}
