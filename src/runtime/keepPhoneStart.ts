import type { PhoneStart } from '@/race/PhoneStartFeed';
import { selectInstrumentSettings } from '@/store/settings/selectors';
import { changeStart } from '@/store/start';
import { needsConfirmation, selectKeptStart, selectMayHaveSwappedEnds } from '@/store/start/selectors';
import type { KeptStart, Ping } from '@/store/start/types';
import sameFields from '@/utility/sameFields';
import observeStore from './observeStore';
import type { Runtime } from './types';

/** At launch, a timer whose gun is older than this belongs to an earlier race. */
const MAX_ELAPSED_MS = 12 * 60 * 60_000;

/** A larger difference between the two clocks means that the phone's clock has been set. */
const MAX_CLOCK_DRIFT_MS = 200;

function saveTimer({ store }: Runtime, timer: KeptStart['timer']): void {
    store.dispatch(changeStart({ owner: 'boat', changes: { timer } }));
}

/** The monotonic clock restarts with the phone, so the gun is restored from its timestamp. */
function restoreTimer(runtime: Runtime): void {
    const { clock } = runtime.services;
    const { timer } = runtime.store.getState().start.boat;
    if (!timer) return;

    const remainingMs = timer.gunTimestamp - clock.wall();
    saveTimer(runtime, -remainingMs > MAX_ELAPSED_MS ? null : { ...timer, gunAt: clock.now() + remainingMs });
}

function followClockChange(runtime: Runtime): void {
    const { clock } = runtime.services;
    const { timer } = runtime.store.getState().start.boat;
    if (!timer) return;

    const gunTimestamp = clock.wall() + timer.gunAt - clock.now();
    const driftMs = Math.abs(gunTimestamp - timer.gunTimestamp);
    if (driftMs > MAX_CLOCK_DRIFT_MS) saveTimer(runtime, { ...timer, gunTimestamp });
}

/** Feeds the stored line and timer to the instruments. */
export default function keepPhoneStart(runtime: Runtime): void {
    const { store, instruments, services } = runtime;
    let publishedEnds: PhoneStart['ends'] | null = null;

    const getUsableEnd = (ping: Ping | null): Ping | null => (
        ping && needsConfirmation(ping, services.clock.wall()) ? null : ping
    );
    const getUsableEnds = (): PhoneStart['ends'] | null => {
        // Swapped ends would give every figure the wrong sign.
        if (selectMayHaveSwappedEnds(store.getState())) return { port: null, starboard: null };
        const start = selectKeptStart(store.getState());
        return start && { port: getUsableEnd(start.port), starboard: getUsableEnd(start.starboard) };
    };
    const publishStart = (): void => {
        const gunAt = selectKeptStart(store.getState())?.timer?.gunAt ?? null;
        publishedEnds = getUsableEnds();
        if (publishedEnds) instruments.setPhoneStart({ ends: publishedEnds, gunAt });
    };

    restoreTimer(runtime);
    observeStore(store, selectKeptStart, publishStart);
    // A change of connection replaces the pipeline.
    observeStore(store, selectInstrumentSettings, publishStart);
    instruments.ticks.subscribe(() => {
        followClockChange(runtime);
        const hasDayChanged = !sameFields(getUsableEnds(), publishedEnds);
        if (hasDayChanged) publishStart();
    });
}
