import { changeStart } from '@/store/start';
import { needsConfirmation, selectKeptStart } from '@/store/start/selectors';
import type { KeptStart, Ping } from '@/store/start/types';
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
    if (Math.abs(gunTimestamp - timer.gunTimestamp) > MAX_CLOCK_DRIFT_MS) saveTimer(runtime, { ...timer, gunTimestamp });
}

/** Feeds the stored line and timer to the instruments. */
export default function keepPhoneStart(runtime: Runtime): void {
    const { store, instruments, services } = runtime;

    const getUsableEnd = (ping: Ping | null): Ping | null => (
        ping && needsConfirmation(ping, services.clock.wall()) ? null : ping
    );
    const publishStart = (): void => {
        const start = selectKeptStart(store.getState());
        if (!start) return;
        const ends = { port: getUsableEnd(start.port), starboard: getUsableEnd(start.starboard) };
        instruments.setPhoneStart({ ends, gunAt: start.timer && start.timer.gunAt });
    };

    restoreTimer(runtime);
    observeStore(store, selectKeptStart, publishStart);
    instruments.ticks.subscribe(() => followClockChange(runtime));
    // The day may have changed, or the connection, which replaces the pipeline.
    instruments.ticks.subscribe(publishStart);
}
