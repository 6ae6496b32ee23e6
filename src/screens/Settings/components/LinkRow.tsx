import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import Icon from '@/components/Icon';
import ListRow, { type ListRowProps } from '@/components/ListRow';

/** A row that leads to another screen. */
export default function LinkRow(props: ListRowProps): ReactElement {
    return <ListRow {...props}><Icon glyph={ChevronRight} /></ListRow>;
}
