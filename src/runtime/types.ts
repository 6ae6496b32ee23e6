import type { Persistor } from 'redux-persist';
import type { AppStore } from '@/store';
import type { ThunkContext } from '@/store/types';
import type FrameScheduler from '@/utility/FrameScheduler';
import type ObservableValue from '@/utility/ObservableValue';

/** The part of the app that lives as long as the process. React only renders it. */
export interface Runtime extends ThunkContext {
    store: AppStore;
    persistor: Persistor;
    frameScheduler: FrameScheduler;
    /** False while React Native is paused. Packets are processed in either state. */
    isVisible: ObservableValue<boolean>;
}
