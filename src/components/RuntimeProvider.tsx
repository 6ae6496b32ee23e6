import type { PropsWithChildren, ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { RuntimeContext } from '@/hooks/useRuntime';
import { t } from '@/localisation';
import type { Runtime } from '@/runtime';
import { palettes } from './Colors';

type Props = PropsWithChildren<{ runtime: Runtime }>;

// The stored palette is not known while loading, so the indicator uses the Night palette.
const { ground, stale } = palettes.night;
const styles = StyleSheet.create({ loading: { flex: 1, backgroundColor: ground } });

/** Provides the runtime and its store, and renders `children` once the stored state has loaded. */
export default function RuntimeProvider({ runtime, children }: Props): ReactElement {
    const loading = (
        <ActivityIndicator style={styles.loading} color={stale} aria-label={t('loading')} />
    );

    return (
        <RuntimeContext value={runtime}>
            <Provider store={runtime.store}>
                <PersistGate persistor={runtime.persistor} loading={loading}>
                    {children}
                </PersistGate>
            </Provider>
        </RuntimeContext>
    );
}
