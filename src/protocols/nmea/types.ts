import type DataLine from '../DataLine';
import type Sentence from './Sentence';

/** What a decoder keeps between the sentences of one sender. */
export interface SenderState {
    /** The last offset that a DPT sentence gave, and that sentence's header. */
    depthOffset: { metres: number; sentence: string };
    /** The headers whose previous RMB sentence had a closing speed. */
    headersWithClosingSpeed: Set<string>;
}

/** `body` is the text between the start character and the checksum. Fields start at index 1. Null is a wrong shape. */
export type FieldParser = (body: string) => string[] | null;

export interface SentenceType {
    parseFields: FieldParser;
    decode(sentence: Sentence, line: DataLine, state: SenderState): void;
}
