import type { Entitlement } from '@/services';
import { setEntitlement } from '@/store/entitlement';
import { selectHasFeature, selectRecordedChannels } from '@/store/entitlement/selectors';
import { setFreeMode } from '@/store/pages';
import { selectCommandSettings, selectInstrumentSettings } from '@/store/settings/selectors';
import detectReversedLine from './detectReversedLine';
import keepPhoneStart from './keepPhoneStart';
import observeStore from './observeStore';
import playStartSignals from './playStartSignals';
import saveChannels from './saveChannels';
import seedDemoStart from './seedDemoStart';
import trackMobFixes from './trackMobFixes';
import type { Runtime } from './types';
import watchAlarms from './watchAlarms';

function syncEntitlement({ store, services }: Runtime): void {
    const saveEntitlement = (entitlement: Entitlement | null): void => {
        if (entitlement) store.dispatch(setEntitlement(entitlement));
    };
    // An unreachable app store is normal offshore, and leaves the stored entitlement unchanged.
    services.entitlement.getEntitlement().then(saveEntitlement, () => {});
    services.entitlement.onChange(saveEntitlement);
    observeStore(store, (state) => selectHasFeature(state, 'pages'), (hasPages) => {
        store.dispatch(setFreeMode(!hasPages));
    });
}

function observeLifecycle({ services, instruments, commander, persistor }: Runtime): void {
    services.system.onForegroundChange((inForeground) => {
        if (inForeground) {
            instruments.ticks.emit();
            return;
        }
        commander.interrupt();
        persistor.flush();
    });
}

/** Connects the store to the instruments, the command sender and the services. */
export default function startRuntime(runtime: Runtime): void {
    const { store, instruments, commander } = runtime;

    syncEntitlement(runtime);
    saveChannels(runtime);
    trackMobFixes(runtime);
    observeLifecycle(runtime);

    observeStore(store, selectRecordedChannels, (channels) => {
        instruments.history.setRecordedChannels(channels);
    });
    // The commander must see Demo first, or it would query the real boat for Demo's channels.
    observeStore(store, selectCommandSettings, (settings) => commander.configure(settings));
    observeStore(store, selectInstrumentSettings, (settings) => instruments.configure(settings));
    // These feed the pipeline that `configure` has just created, so they must observe after it.
    seedDemoStart(runtime);
    detectReversedLine(runtime);
    keepPhoneStart(runtime);
    playStartSignals(runtime);
    watchAlarms(runtime);

    runtime.raceFollower.start();
    instruments.start();
    commander.start();
}
