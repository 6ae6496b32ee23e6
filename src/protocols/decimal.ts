// Padding in front is harmless. A space behind is refused: it is one flipped bit away from a final zero.
const DECIMAL = /^ *[-+]?(?:\d{1,30}(?:\.\d*)?|\.\d+)$/;

/** The number, or NaN unless the text is wholly a decimal number. */
export default function parseDecimal(text: string): number {
    return DECIMAL.test(text) ? +text : NaN;
}
