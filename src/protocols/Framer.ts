export const MAX_LINE_LENGTH = 16 * 1024;

/** The rest of a cut line follows at once. Anything later belongs to another line. */
const TAIL_LIFE_MS = 5000;

const LINE_END = /[\r\n\0]+/;
const ENDS_IN_CHECKSUM = /\*X?[0-9A-F]{2}$/i;
const LINE_STARTS = '$!#';

function isFinished(tail: string): boolean {
    const isOpenTagBlock = tail[0] === '\\' && tail.indexOf('\\', 1) < 0;
    return !isOpenTagBlock && ENDS_IN_CHECKSUM.test(tail.trimEnd().slice(-4));
}

/** Cuts one sender's datagrams into lines. Bridges cut anywhere, so an unfinished tail waits for the next one. */
export default class Framer {
    private tail = '';
    private tailAt = 0;
    private isSkipping = false;

    /** The lines that this datagram completes, some of them empty. A line over the limit comes out once, cut short. */
    push(text: string, at: number): string[] {
        if (text === '') return [];
        const lines = text.split(LINE_END);
        if (this.tail !== '' || this.isSkipping) this.joinTail(lines, at);

        const last = lines[lines.length - 1];
        if (last === '') {
            lines.pop();
        } else if (!isFinished(last)) {
            this.isSkipping = last.length > MAX_LINE_LENGTH;
            this.tailAt = at;
            if (!this.isSkipping) this.tail = lines.pop() ?? '';
        }
        return lines;
    }

    private joinTail(lines: string[], at: number): void {
        const startsAfresh = LINE_STARTS.includes(lines[0][0]) && !this.tail.endsWith('\\');
        if (startsAfresh || at - this.tailAt > TAIL_LIFE_MS) {
            lines.unshift(this.tail);
            this.isSkipping = false;
        } else if (this.isSkipping) {
            lines[0] = '';
            this.tailAt = at;
            this.isSkipping = lines.length === 1;
        } else {
            lines[0] = this.tail + lines[0];
        }
        this.tail = '';
    }
}
