import type { Phase } from '@/race/PhaseTracker';
import type { AppStore } from '@/store';
import { selectCurrentPage, selectVisiblePages } from '@/store/entitlement/selectors';
import { showPage } from '@/store/pages';
import type { Unsubscribe } from '@/utility/Emitter';
import type { Observable } from '@/utility/ObservableValue';
import observeStore from './observeStore';

/** Shows the page of each new race phase. A manual swipe holds until the next phase. */
export default class RaceFollower {
    private readonly store: AppStore;
    private readonly phase: Observable<Phase | null>;
    private readonly holds = new Set<symbol>();
    private isTurnPending = false;
    private previousPhase: Phase | null = null;

    constructor(store: AppStore, phase: Observable<Phase | null>) {
        this.store = store;
        this.phase = phase;
    }

    start(): void {
        this.phase.subscribe(() => this.handlePhaseChange());
        observeStore(this.store, (state) => state.settings.followRace, this.requestTurn);
    }

    /** Defers page turns until the returned function is called. */
    holdTurns(): Unsubscribe {
        const hold = Symbol('hold');
        this.holds.add(hold);
        return () => {
            this.holds.delete(hold);
            if (this.isTurnPending) this.requestTurn();
        };
    }

    /** Shows the present phase's page, as soon as no hold remains. */
    requestTurn = (): void => {
        this.isTurnPending = this.holds.size > 0;
        const state = this.store.getState();
        const phase = this.phase.get();
        if (this.isTurnPending || !phase || !state.settings.followRace) return;

        const phasePage = selectVisiblePages(state).find((page) => page.phase === phase);
        if (phasePage) this.store.dispatch(showPage(phasePage.id));
    };

    /** A boat sails up and down to ping the line, so only the end of a countdown leaves the Start page. */
    private handlePhaseChange(): void {
        const isOnStartPage = selectCurrentPage(this.store.getState()).type === 'start';
        if (!isOnStartPage || this.previousPhase === 'prestart') this.requestTurn();
        this.previousPhase = this.phase.get();
    }
}
