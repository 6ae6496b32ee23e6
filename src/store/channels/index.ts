import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { CATALOGUE, MAX_CHANNELS } from '@/channels/catalogue';
import { NameSchema } from '../pages/options';
import { keepState, type SliceFormat } from '../persistence/format';
import { ChannelIdSchema, entities } from '../schema';

export const MAX_UNIT_LENGTH = 8;

/** A channel that has been heard or named. Its values are never stored. Empty text is "not set". */
export const KnownChannelSchema = v.object({
    id: ChannelIdSchema,
    heard: v.optional(v.boolean(), false),
    /** The sailor's own, which wins over the name that Expedition sent. */
    name: v.optional(NameSchema, ''),
    sentName: v.optional(NameSchema, ''),
    unit: v.optional(v.pipe(v.string(), v.maxLength(MAX_UNIT_LENGTH)), ''),
});

export const ChannelsSchema = entities(KnownChannelSchema);

export const CHANNELS_FORMAT: SliceFormat<v.InferOutput<typeof ChannelsSchema>> = {
    schema: ChannelsSchema,
    // Version 2 allows the ids of the phone's own channels.
    migrations: [keepState],
};

export type KnownChannel = v.InferOutput<typeof KnownChannelSchema>;
export type ChannelNote = v.InferInput<typeof KnownChannelSchema>;

export const channelAdapter = createEntityAdapter<KnownChannel>();

const channels = createSlice({
    name: 'channels',
    initialState: channelAdapter.getInitialState(),
    reducers: {
        /** Notes that say nothing new leave the state as it is, so that they cause no write. */
        noteChannels(state, { payload }: PayloadAction<ChannelNote[]>) {
            payload.forEach((note) => {
                const known = state.entities[note.id];
                const hasRoom = state.ids.length < MAX_CHANNELS || note.id < CATALOGUE.length || note.name || note.unit;
                const hasNews = note.heard || note.name || note.sentName || note.unit;
                if (known) Object.assign(known, note);
                else if (hasRoom && hasNews) channelAdapter.addOne(state, v.parse(KnownChannelSchema, note));
            });
        },
    },
});

export const { noteChannels } = channels.actions;

export default channels;
