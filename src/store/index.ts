import { combineReducers, configureStore, type Reducer, type Slice, type Store } from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { type Persistor, persistReducer, persistStore } from 'redux-persist';
import type * as v from 'valibot';
import channels, { ChannelsSchema } from './channels';
import entitlement, { EntitlementSchema } from './entitlement';
import history from './history';
import { HistorySchema } from './history/types';
import mob, { MobSchema } from './mob';
import pages from './pages';
import { LayoutSchema } from './pages/types';
import storageProblems, { reportStorage, type SavedPart } from './persistence/faults';
import Vault, { KEY_PREFIX } from './persistence/Vault';
import settings from './settings';
import { SettingsSchema } from './settings/types';
import type { AppDispatch, AppState, Runtime } from './types';

export type AppStore = Store<AppState> & { dispatch: AppDispatch };

export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppStore = useStore.withTypes<AppStore>();

export function createAppStore(runtime: Runtime): { store: AppStore; persistor: Persistor } {
    /** Each slice has its own key, so that one bad key does not cost the others. */
    function saved<State extends object>(
        { name: part, reducer, getInitialState }: Pick<Slice<State>, 'reducer' | 'getInitialState'> & { name: SavedPart },
        schema: v.GenericSchema<unknown, NoInfer<State>>,
    ): Reducer<State> {
        const storage = new Vault(runtime.services.storage, schema, getInitialState(), (fault) => {
            store.dispatch(reportStorage({ part, fault }));
        });
        // The vault turns state into text itself. With a timeout, a slow read would count as an empty one.
        const config = { key: part, keyPrefix: KEY_PREFIX, storage, serialize: false, deserialize: false, timeout: 0 };
        return persistReducer(config, reducer) as Reducer;
    }

    const store = configureStore({
        reducer: combineReducers({
            settings: saved(settings, SettingsSchema),
            pages: saved(pages, LayoutSchema),
            channels: saved(channels, ChannelsSchema),
            history: saved(history, HistorySchema),
            mob: saved(mob, MobSchema),
            entitlement: saved(entitlement, EntitlementSchema),
            storageProblems: storageProblems.reducer,
        }),
        middleware: (defaults) => defaults({ thunk: { extraArgument: runtime }, serializableCheck: false, immutableCheck: false }),
    });
    return { store, persistor: persistStore(store) };
}
