import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { RuntimeContext } from '@/hooks/useRuntime';
import { t } from '@/localisation';
import type { Services } from '@/services';
import createApp from '@/store/createApp';
import type { Unsubscribe } from '@/utility/Emitter';
import { palettes } from './Colors';

const styles = StyleSheet.create({ loading: { flex: 1, backgroundColor: palettes.night.ground } });

function Running({ start }: { start(): Unsubscribe }): null {
    useEffect(start, [start]);
    return null;
}

/** Builds the app on its services, and starts it once everything saved has been read. */
export default function RuntimeProvider({ services, children }: PropsWithChildren<{ services: Services }>): ReactElement {
    const [app] = useState(() => createApp(services));

    // The palette is not known yet, so this is drawn in colours that are safe at night.
    const loading = <ActivityIndicator style={styles.loading} color={palettes.night.stale} aria-label={t('loading')} />;

    return (
        <RuntimeContext value={app.runtime}>
            <Provider store={app.store}>
                <PersistGate persistor={app.persistor} loading={loading}>
                    <Running start={app.start} />
                    {children}
                </PersistGate>
            </Provider>
        </RuntimeContext>
    );
}
