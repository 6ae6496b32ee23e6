import type { PropsWithChildren, ReactElement } from 'react';
import { type Role, View } from 'react-native';
import { List } from '@/components/ListRow';
import { Caption } from '@/components/Typography';

/** Rows under a small heading. */
export default function Section({ title, role, children }: PropsWithChildren<{ title: string; role?: Role }>): ReactElement {
    return (
        <View>
            <Caption role="heading">{title}</Caption>
            <List role={role} aria-label={role && title}>{children}</List>
        </View>
    );
}
