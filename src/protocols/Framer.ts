export const MAX_LINE_LENGTH = 16 * 1024;

/** Text that arrives later than this does not continue a partial line. */
const PARTIAL_LINE_TIMEOUT_MS = 5000;

const TERMINATED_LINE = /([^\r\n\0]*)[\r\n\0]+/y;
const CHECKSUM_SUFFIX = /\*X?[0-9A-F]{2}$/i;
const START_CHARACTERS = '$!#';

/** Part of a header or a tag block, or a logger's timestamp that comes before one. */
const PARTIAL_LINE = /[$!#] *\w*(,|$)|^\\|^[\d\s:.;,TZ/+-]*$/;

export interface FramedText {
    /** The completed lines, some of which may be empty. An overlong line appears once. */
    lines: string[];
    /** Whether an earlier partial line was discarded because its end was lost. */
    hasLostLine: boolean;
}

export function startsNewLine(text: string): boolean {
    return START_CHARACTERS.includes(text[0]);
}

/** `split` with a regular expression is several times slower on Hermes. */
function splitAtLineEnds(text: string): string[] {
    const lines: string[] = [];
    let startIndex = 0;
    while (startIndex < text.length) {
        TERMINATED_LINE.lastIndex = startIndex;
        const match = TERMINATED_LINE.exec(text);
        if (!match) break;
        lines.push(match[1]);
        startIndex = TERMINATED_LINE.lastIndex;
    }
    lines.push(text.slice(startIndex));
    return lines;
}

function isPartialLine(text: string): boolean {
    const isOpenTagBlock = text[0] === '\\' && text.indexOf('\\', 1) < 0;
    const endsInChecksum = CHECKSUM_SUFFIX.test(text.trimEnd().slice(-4));
    return isOpenTagBlock || (!endsInChecksum && PARTIAL_LINE.test(text));
}

/** Splits one stream of packets into lines. A packet may end anywhere in a line. */
export default class Framer {
    private partialLine = '';
    private lastReceivedAt = 0;
    /** Whether the rest of an overlong line is being discarded. */
    private isSkipping = false;
    /** Without line ends, a line without a checksum is completed by the start of the next. */
    private usesLineEnds = false;

    splitLines(text: string, at: number): FramedText {
        if (text === '') return { lines: [], hasLostLine: false };

        const framed = { lines: splitAtLineEnds(text), hasLostLine: false };
        if (framed.lines.length > 1) this.usesLineEnds = true;
        if (this.partialLine !== '' || this.isSkipping) this.resolvePartialLine(framed, at);
        this.lastReceivedAt = at;

        const lastLine = framed.lines[framed.lines.length - 1];
        if (lastLine.length > MAX_LINE_LENGTH) {
            this.isSkipping = true;
        } else if (lastLine === '' || isPartialLine(lastLine)) {
            this.partialLine = lastLine;
            framed.lines.pop();
        }
        return framed;
    }

    private resolvePartialLine(framed: FramedText, at: number): void {
        const { lines } = framed;
        const { partialLine } = this;
        this.partialLine = '';

        const hasExpired = at - this.lastReceivedAt > PARTIAL_LINE_TIMEOUT_MS;
        const followsTagBlock = partialLine.endsWith('\\');
        const isContinued = !hasExpired && (followsTagBlock || !startsNewLine(lines[0]));

        if (this.isSkipping) {
            this.isSkipping = isContinued && lines.length === 1;
            if (isContinued) lines[0] = '';
        } else if (isContinued) {
            lines[0] = partialLine + lines[0];
        } else if (hasExpired || this.usesLineEnds) {
            framed.hasLostLine = partialLine.trim() !== '';
        } else {
            lines.unshift(partialLine);
        }
    }
}
