import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect, useState } from 'react';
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

interface StartGateProps {
    start(): Unsubscribe;
    loading: ReactNode;
}

/** Calls `start` before the first render of `children`, so that the socket binds while the screens are being built. */
function StartGate({ start, loading, children }: PropsWithChildren<StartGateProps>): ReactNode {
    const [isStarted, setStarted] = useState(false);
    useEffect(() => {
        setStarted(true);
        return start();
    }, [start]);
    return isStarted ? children : loading;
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
                    <StartGate start={app.start} loading={loading}>{children}</StartGate>
                </PersistGate>
            </Provider>
        </RuntimeContext>
    );
}
