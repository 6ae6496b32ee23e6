import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Box } from '@/hooks/useSize';

const styles = StyleSheet.create({ region: { position: 'absolute' } });

/** A view at a fixed position and size, so that a change inside it lays out nothing else. */
export default function Region({ box, style, ...props }: ViewProps & { box: Box }): ReactElement {
    return <View {...props} style={[styles.region, box, style]} />;
}
