import type { Decoded } from './types';

type Decoder = (line: string) => Decoded;

const MAX_CACHE_SIZE = 1024;
const MAX_CACHED_LINE_LENGTH = 128;

/** Wraps a pure decoder in a bounded cache. About half of the lines in real NMEA logs repeat a recent line exactly. */
export default function memoizeDecoder(decode: Decoder): Decoder {
    const cache = new Map<string, Decoded>();
    return (line) => {
        if (line.length > MAX_CACHED_LINE_LENGTH) return decode(line);
        const cached = cache.get(line);
        if (cached) return cached;

        const decoded = decode(line);
        if (cache.size === MAX_CACHE_SIZE) cache.clear();
        cache.set(line, decoded);
        return decoded;
    };
}
