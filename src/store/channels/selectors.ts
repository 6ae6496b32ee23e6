import { createSelector } from '@reduxjs/toolkit';
import { BUILT_IN_CHANNELS, getChannel } from '@/channels/catalogue';
import type { Channel } from '@/channels/types';
import type { AppState } from '../types';
import { channelAdapter, type KnownChannel } from '.';

function withNames(id: number, known: KnownChannel | undefined): Channel {
    const channel = getChannel(id);
    if (!known?.name && !known?.sentName && !known?.unit) return channel;
    return { ...channel, label: known.name || known.sentName || channel.label, unit: channel.unit || known.unit };
}

export const selectKnownChannels = channelAdapter.getSelectors((state: AppState) => state.channels).selectAll;

/** A channel under the name and unit that it has on this boat. */
export const selectChannel = createSelector(
    [(_: AppState, id: number) => id, (state: AppState, id: number) => state.channels.entities[id]],
    withNames,
);

/** The whole table, and any channel beyond it that has been heard. */
export const selectEveryChannel = createSelector(
    [(state: AppState) => state.channels],
    ({ ids, entities }): Channel[] => (
        [...new Set([...BUILT_IN_CHANNELS.map(({ id }) => id), ...ids])].map((id) => withNames(id, entities[id]))
    ),
);
