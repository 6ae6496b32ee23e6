import Papa from 'papaparse';
import Row from './Row';

const COMMENT = /(!|#|\/\/).*/;

/** A degree sign in a Windows code page is decoded as U+FFFD. */
const UNIT = /(\d) ?(?:Â?[°º˚\uFFFD]|(?:deg(?:rees)?|k(?:nots?|ts?|n))\b\.?)/gi;

const STARTS_WITH_NUMBER = /^[\s"';,|]*\d/;
const NUMBERS_WITH_SPACES = /\d"? +"?\d/;

function cleanLine(line: string): string {
    return line.replace(COMMENT, '').replace(/[^\S\t]/g, ' ').replace(UNIT, '$1');
}

/** A comma is the delimiter only if nothing else is, because it may be the decimal separator. */
function detectDelimiter(lines: string[]): string {
    const numericLines = lines.filter((line) => STARTS_WITH_NUMBER.test(line));
    const isCommon = (pattern: RegExp): boolean => (
        numericLines.filter((line) => pattern.test(line)).length > numericLines.length / 2
    );
    if (isCommon(/;/)) return ';';
    if (isCommon(/\|/)) return '|';
    if (isCommon(NUMBERS_WITH_SPACES)) return ' ';
    return isCommon(/\t/) ? '\t' : ',';
}

/** The rows of `text` that have content, without comments and units. */
export default function splitRows(text: string): Row[] {
    const lines = text.split(/\r{0,3}\n|\r/).map(cleanLine);
    const delimiter = detectDelimiter(lines);

    // Each line is parsed alone, so that a stray quote in a title cannot join the lines after it.
    return lines.flatMap((line, index) => {
        if (!/[^\s"';,|:=_-]/.test(line)) return [];
        const input = delimiter === ' ' ? line.trim().replace(/\s+/g, ' ') : line;
        const [cells] = Papa.parse<string[]>(input, { delimiter }).data;
        return [new Row(index + 1, cells.map((cell) => cell.trim()))];
    });
}
