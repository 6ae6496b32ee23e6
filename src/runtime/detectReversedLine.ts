import { createStartLine } from '@/calculations/start/line';
import { createLineWindReader } from '@/instruments/start/readLine';
import { changeStart } from '@/store/start';
import { selectKeptStart, selectStartOwner } from '@/store/start/selectors';
import observeStore from './observeStore';
import type { Runtime } from './types';

/** Stores whether the wind is from behind the phone's line, so that the result holds while the wind is unknown. */
export default function detectReversedLine({ store, instruments }: Runtime): void {
    const readWind = createLineWindReader();

    const checkLine = (): void => {
        const owner = selectStartOwner(store.getState());
        if (!owner) return;

        const start = store.getState().start[owner];
        const line = start.port && start.starboard && createStartLine(start.port, start.starboard);
        const wind = line && readWind(line, instruments, instruments.clock.now());
        if (!wind) return;

        const isReversed = wind.kind === 'reversed';
        if (isReversed !== start.isReversed) store.dispatch(changeStart({ owner, changes: { isReversed } }));
    };

    observeStore(store, selectKeptStart, checkLine);
    instruments.ticks.subscribe(checkLine);
}
