import Fuse from 'fuse.js';
import * as ids from '@/channels/ids';
import type { Channel } from '@/channels/types';

/** Nothing that is sought is longer, and fuzzy matching slows with every letter. */
const MAX_QUERY_LENGTH = 32;

const EVERYDAY = new Set(Object.values(ids).flat());

function compactText(text: string): string {
    return text.toLowerCase().replace(/ /g, '');
}

/**
 * Searches labels and full names, forgiving slips. An exact label or name comes first, then whatever holds the words as
 * typed; within each, the channels that this boat sends, and the everyday ones, stand before the rest.
 */
export default function createSearch(channels: Channel[]): (query: string, heard: ReadonlySet<number>) => Channel[] {
    const fuse = new Fuse(channels, {
        keys: ['label', 'name'],
        threshold: 0.25,
        ignoreLocation: true,
        useTokenSearch: true,
        tokenMatch: 'all',
        tokenize: /\S+/g,
    });

    return (query, heard) => {
        const words = query.trim().replace(/\s+/g, ' ').toLowerCase().slice(0, MAX_QUERY_LENGTH);
        const compactQuery = compactText(words);
        const getRank = ({ id, label, name }: Channel): number => {
            const isExactMatch = [label, name].some((text) => compactText(text) === compactQuery);
            const isSubstringMatch = [label, name].some((text) => text.toLowerCase().includes(words));
            return Number(isExactMatch) * 8 + Number(isSubstringMatch) * 4 + Number(heard.has(id)) * 2 + Number(EVERYDAY.has(id));
        };
        const found = words === ''
            ? channels.filter(({ id }) => heard.has(id) || ids.FREE_CHANNELS.includes(id) || (heard.size === 0 && EVERYDAY.has(id)))
            : fuse.search(words).map(({ item }) => item);
        return found
            .map((channel) => ({ channel, rank: getRank(channel) }))
            .sort((a, b) => b.rank - a.rank)
            .map(({ channel }) => channel);
    };
}
