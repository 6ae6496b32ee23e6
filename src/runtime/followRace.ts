import { selectVisiblePages } from '@/store/entitlement/selectors';
import { showPage } from '@/store/pages';
import observeStore from './observeStore';
import type { Runtime } from './types';

/** Shows the page of each new race phase. A manual swipe holds until the next phase. */
export default function followRace({ store, instruments }: Runtime): void {
    const showPhasePage = (): void => {
        const state = store.getState();
        const phase = instruments.race.phase.get();
        if (!phase || !state.settings.followRace) return;

        const phasePage = selectVisiblePages(state).find((page) => page.phase === phase);
        if (phasePage) store.dispatch(showPage(phasePage.id));
    };
    instruments.race.phase.subscribe(showPhasePage);
    observeStore(store, (state) => state.settings.followRace, showPhasePage);
}
