// `(?:x|)` equals `(?:x)?`, and is faster on Hermes.
export const DECIMAL_PATTERN = '[-+]?(?:\\d{1,30}(?:\\.\\d*|)|\\.\\d+)';

// A trailing space is rejected, because it is one flipped bit away from a trailing zero.
const PADDED_DECIMAL = new RegExp(`^ *${DECIMAL_PATTERN}$`);

/** The number in `text`, or null unless the whole of `text` is a decimal number. */
export default function parseDecimal(text: string): number | null {
    return PADDED_DECIMAL.test(text) ? Number(text) : null;
}
