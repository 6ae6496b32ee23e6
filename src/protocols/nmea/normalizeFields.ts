/** Navico plotters write -1.8 as "-1.-8" and -0.7 as "0.-7". */
const NAVICO_NEGATIVE = /,-?(\d+)\.-(\d+)/g;

/** A space after a digit is kept, because it is one flipped bit away from a zero. */
function removePadding(text: string): string {
    return text.replace(/, +/g, ',').replace(/([A-Z]) +(?=,|$)/g, '$1');
}

/** Rewrites comma-separated fields in their standard form. */
export default function normalizeFields(rawText: string): string {
    let text = rawText.toUpperCase();
    if (text.includes(' ')) text = removePadding(text);
    if (text.includes('.-')) text = text.replace(NAVICO_NEGATIVE, ',-$1.$2');
    return text;
}
