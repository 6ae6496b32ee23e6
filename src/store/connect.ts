import type { Persistor } from 'redux-persist';
import { combine, type Unsubscribe } from '@/utility/Emitter';
import type { AppStore } from '.';
import { noteChannels } from './channels';
import { setEntitlement } from './entitlement';
import { selectRecordedChannels, selectVisiblePages } from './entitlement/selectors';
import { showPage } from './pages';
import { selectCommandSettings, selectSettings } from './settings/selectors';
import type { AppState, Runtime } from './types';

/** Calls back now, and whenever the selected value changes. */
function watch<Value>(store: AppStore, select: (state: AppState) => Value, onChange: (value: Value) => void): Unsubscribe {
    let current = select(store.getState());
    onChange(current);
    return store.subscribe(() => {
        const next = select(store.getState());
        if (next === current) return;
        current = next;
        onChange(next);
    });
}

/** Remembers the real boat's channels. They are gathered for a moment, since they come many at once. */
function rememberChannels(store: AppStore, { live }: Runtime): Unsubscribe {
    const sighted: number[] = [];
    return combine([
        live.readings.sightings.subscribe((id) => store.getState().settings.demo || sighted.push(id)),
        live.ticks.subscribe(() => {
            if (sighted.length > 0) store.dispatch(noteChannels(sighted.splice(0).map((id) => ({ id, heard: true }))));
        }),
    ]);
}

/** Turns the page only when the phase changes, so a manual swipe holds until then. */
function followRace(store: AppStore, { live }: Runtime): Unsubscribe {
    const turn = (): void => {
        const phase = live.race.phase.get();
        const page = phase && selectVisiblePages(store.getState()).find((one) => one.phase === phase);
        if (page && store.getState().settings.followRace) store.dispatch(showPage(page.id));
    };
    return combine([live.race.phase.subscribe(turn), watch(store, (state) => state.settings.followRace, turn)]);
}

/** Starts the listener and the command sender, tells them their settings, and records what they learn. */
export default function connect(store: AppStore, persistor: Persistor, runtime: Runtime): Unsubscribe {
    const { live, commander, services } = runtime;

    // A store that cannot be reached changes nothing: offshore, that is every day.
    services.entitlement.getEntitlement().then((answer) => answer && store.dispatch(setEntitlement(answer)), () => {});

    return combine([
        services.entitlement.onChange((entitlement) => store.dispatch(setEntitlement(entitlement))),
        rememberChannels(store, runtime),
        commander.channelNames.subscribe(({ channelId, name }) => store.dispatch(noteChannels([{ id: channelId, sentName: name }]))),
        watch(store, selectRecordedChannels, ({ graphed, damped }) => live.history.keep(graphed, damped)),
        // The sender hears of Demo first, or it would ask the real boat about Demo's channels.
        watch(store, selectCommandSettings, (settings) => commander.configure(settings)),
        watch(store, selectSettings, (settings) => live.configure(settings)),
        followRace(store, runtime),
        live.start(),
        commander.start(),
        services.system.onForegroundChange((inForeground) => {
            if (inForeground) return live.tick();
            commander.interrupt();
            persistor.flush();
        }),
    ]);
}
