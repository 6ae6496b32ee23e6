import type DataLine from '../DataLine';
import type Sentence from './Sentence';

/** What a decoder keeps between the sentences of one sender. */
export interface SenderState {
    /** The last offset that a DPT sentence gave, and that sentence's header. */
    depthOffset: { metres: number; sentence: string };
}

export interface SentenceType {
    shape: RegExp;
    /** A further check after `shape`. A sentence that fails it is dropped whole. */
    isValid?(sentence: Sentence): boolean;
    decode(sentence: Sentence, line: DataLine, state: SenderState): void;
}
