import { noteChannels } from '@/store/channels';
import type { Runtime } from './types';

/** Saves the ids and names of the real boat's channels. New ids are batched for each tick. */
export default function saveChannels({ store, instruments, commander }: Runtime): void {
    const addedIds = new Set<number>();

    instruments.readings.channelAdded.subscribe((channelId) => {
        if (!store.getState().settings.demo) addedIds.add(channelId);
    });
    instruments.ticks.subscribe(() => {
        if (addedIds.size === 0) return;
        store.dispatch(noteChannels([...addedIds].map((id) => ({ id, heard: true }))));
        addedIds.clear();
    });
    commander.channelNames.subscribe(({ channelId, name }) => {
        store.dispatch(noteChannels([{ id: channelId, sentName: name }]));
    });
}
