import Fuse from 'fuse.js';
import { getChannel } from '@/channels/catalogue';
import * as ids from '@/channels/ids';
import type { Channel } from '@/channels/types';
import ALIASES from './aliases';

type Search = (query: string, receivedIds: ReadonlySet<number>) => Channel[];

interface Entry {
    channel: Channel;
    /** Its labels, name and aliases in lower case, each between two separators. */
    text: string;
    compactText: string;
}

/** Nothing that is sought is longer, and fuzzy matching slows with every letter. */
const MAX_QUERY_LENGTH = 32;
const MAX_CORRECTION_COUNT = 3;
const SEPARATOR = '\n';

const COMMON_IDS = new Set(Object.values(ids).flat());

function removeSpaces(text: string): string {
    return text.replace(/ /g, '');
}

function sortLetters(word: string): string {
    return [...word].sort().join('');
}

function createEntry(channel: Channel): Entry {
    const standardLabel = getChannel(channel.id).label;
    const names = [channel.label, standardLabel, channel.name, ...ALIASES[standardLabel] ?? []];
    const text = ['', ...names, ''].join(SEPARATOR).toLowerCase();
    return { channel, text, compactText: removeSpaces(text) };
}

/** Returns a function that gives the known words that a typed word may stand for, best first. */
function createSpellingCorrector(entries: Entry[]): (word: string) => string[] {
    const allText = entries.map(({ text }) => text).join('');
    const compactText = removeSpaces(allText);
    const vocabulary = [...new Set(allText.split(/[\s,()]+/))];
    const fuse = new Fuse(vocabulary, { threshold: 0.3 });

    return (word) => {
        if (compactText.includes(word)) return [word];
        // Fuse counts two swapped letters as two errors, which is too many for a short word.
        const letters = sortLetters(word);
        const anagrams = vocabulary
            .filter((known) => known.length === word.length && sortLetters(known) === letters);
        if (anagrams.length > 0) return anagrams;
        return fuse.search(word, { limit: MAX_CORRECTION_COUNT }).map(({ item }) => item);
    };
}

function rankEntry(entry: Entry, phrase: string, receivedIds: ReadonlySet<number>): number {
    const { channel: { id }, text, compactText } = entry;
    const criteria = [
        compactText.includes(SEPARATOR + removeSpaces(phrase) + SEPARATOR),
        text.includes(phrase),
        receivedIds.has(id),
        COMMON_IDS.has(id),
    ];
    return criteria.reduce((rank, isMet) => 2 * rank + Number(isMet), 0);
}

/**
 * Searches labels, names and aliases, forgiving typing errors. An exact match ranks first, then a
 * match of the whole phrase, then the channels that this boat sends, then the common ones.
 */
export default function createSearch(channels: Channel[]): Search {
    const entries = channels.map(createEntry);
    const correctSpelling = createSpellingCorrector(entries);

    return (query, receivedIds) => {
        const words = query.toLowerCase().trim().slice(0, MAX_QUERY_LENGTH).match(/\S+/g) ?? [];
        const spellings = words.map(correctSpelling);
        const phrase = spellings.map(([best]) => best).join(' ');

        const isSuggested = ({ channel: { id } }: Entry): boolean => receivedIds.has(id)
            || ids.FREE_CHANNELS.includes(id)
            || (receivedIds.size === 0 && COMMON_IDS.has(id));
        const isMatch = ({ text, compactText }: Entry): boolean => spellings.every((variants) => (
            variants.some((word) => text.includes(word) || (word.length > 4 && compactText.includes(word)))
        ));

        return entries
            .filter(words.length === 0 ? isSuggested : isMatch)
            .map((entry) => ({ ...entry, rank: rankEntry(entry, phrase, receivedIds) }))
            .sort((a, b) => b.rank - a.rank)
            .map(({ channel }) => channel);
    };
}
