import { LAT } from '@/channels/ids';
import { saveFixAfterMob } from '@/store/mob/actions';
import type { Runtime } from './types';

/** Saves the first fix that arrives after each MOB hold. */
export default function trackMobFixes({ store, instruments }: Runtime): void {
    instruments.readings.subscribe(LAT, () => {
        if (store.getState().mob.alarms.length > 0) store.dispatch(saveFixAfterMob());
    });
}
