import { combineReducers, configureStore, type Reducer, type Slice, type Store } from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { persistReducer } from 'redux-persist';
import alarms from './alarms';
import boat from './boat';
import channels from './channels';
import dimmer from './dimmer';
import entitlement from './entitlement';
import SLICE_FORMATS from './formats';
import history from './history';
import lastCommands from './lastCommands';
import mob from './mob';
import pages from './pages';
import storageProblems, { reportStorage, type SavedPart } from './persistence/faults';
import SliceStorage, { KEY_PREFIX } from './persistence/SliceStorage';
import settings from './settings';
import start from './start';
import type { AppDispatch, AppState, ThunkContext } from './types';

export type AppStore = Store<AppState> & { dispatch: AppDispatch };

export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppStore = useStore.withTypes<AppStore>();

// SliceStorage does the serializing. With a timeout, a slow read would count as an empty one.
const PERSIST_OPTIONS = { keyPrefix: KEY_PREFIX, serialize: false, deserialize: false, timeout: 0 };

type PersistedSlice<Name extends SavedPart> =
    Pick<Slice<AppState[Name]>, 'reducer' | 'getInitialState'> & { name: Name };

export function createAppStore(context: ThunkContext): AppStore {
    /** Each slice has its own key, so that a damaged key affects no other slice. */
    function persistSlice<Name extends SavedPart>(
        slice: PersistedSlice<Name>,
    ): Reducer<AppState[Name]> {
        const storage = new SliceStorage<AppState[Name]>({
            storage: context.services.storage,
            format: SLICE_FORMATS[slice.name],
            initialState: slice.getInitialState(),
            onFault: (fault) => store.dispatch(reportStorage({ part: slice.name, fault })),
        });
        const config = { ...PERSIST_OPTIONS, key: slice.name, storage };
        return persistReducer(config, slice.reducer) as Reducer;
    }

    const store = configureStore({
        reducer: combineReducers({
            settings: persistSlice(settings),
            pages: persistSlice(pages),
            boat: persistSlice(boat),
            start: persistSlice(start),
            alarms: persistSlice(alarms),
            channels: persistSlice(channels),
            history: persistSlice(history),
            mob: persistSlice(mob),
            entitlement: persistSlice(entitlement),
            dimmer: dimmer.reducer,
            lastCommands: lastCommands.reducer,
            storageProblems: storageProblems.reducer,
        }),
        middleware: (getDefaultMiddleware) => getDefaultMiddleware({
            thunk: { extraArgument: context },
            serializableCheck: false,
            immutableCheck: false,
        }),
    });
    return store;
}
