import type { Persistor } from 'redux-persist';
import type Alarms from '@/alarms';
import type { AppStore } from '@/store';
import type { ThunkContext } from '@/store/types';
import type FrameScheduler from '@/utility/FrameScheduler';
import type ObservableValue from '@/utility/ObservableValue';
import type RaceFollower from './RaceFollower';

/** `failed`: Android refused the background service. `stopped`: the user stopped it from its notification. */
export type WatchState = 'normal' | 'failed' | 'stopped';

/** The part of the app that lives as long as the process. React only renders it. */
export interface Runtime extends ThunkContext {
    store: AppStore;
    persistor: Persistor;
    alarms: Alarms;
    raceFollower: RaceFollower;
    frameScheduler: FrameScheduler;
    /** False while React Native is paused. Packets are processed in either state. */
    isVisible: ObservableValue<boolean>;
    watchState: ObservableValue<WatchState>;
}
