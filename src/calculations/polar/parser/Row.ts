import PolarError, { type PolarErrorKind } from './PolarError';

const NUMBER = /^[+-]?(\d{1,9}([.,]\d*)?|[.,]\d+)(e[+-]?\d{1,2})?$/i;
const MAX_QUOTED_LENGTH = 24;

function isNumber(cell: string): boolean {
    return NUMBER.test(cell);
}

function isEmpty(cell: string): boolean {
    return cell === '' || cell === '-';
}

/** One line of a polar file: an optional label, followed by values. */
export default class Row {
    readonly lineNumber: number;
    /** The text of the cells before the first number. */
    readonly label: string;
    /** The cells from the first number on, or from the first empty cell after a label. */
    readonly cells: string[];
    readonly numberCount: number;

    constructor(lineNumber: number, cells: string[]) {
        const numberIndex = cells.findIndex(isNumber);
        const labelCells = numberIndex < 0 ? cells : cells.slice(0, numberIndex);
        const labelEndIndex = labelCells.findLastIndex((cell) => !isEmpty(cell)) + 1;
        this.lineNumber = lineNumber;
        this.label = labelCells.join(' ').trim();
        this.cells = cells.slice(labelEndIndex > 0 ? labelEndIndex : labelCells.length);
        this.numberCount = cells.filter(isNumber).length;
    }

    /** False for a title or a note, even if that contains a number or two. */
    isMostlyNumbers(): boolean {
        const textCount = this.cells.filter((cell) => !isEmpty(cell)).length - this.numberCount;
        return this.numberCount > 2 * textCount;
    }

    /** An empty cell is null. */
    readValues(): (number | null)[] {
        return this.cells.map((cell) => {
            if (isEmpty(cell)) return null;
            if (!isNumber(cell)) throw this.createError('notNumber', cell);
            return Number(cell.replace(',', '.'));
        });
    }

    /** Exactly `expectedCount` values from `startIndex`. Further cells must be empty. */
    readColumns(expectedCount: number, startIndex: number = 0): (number | null)[] {
        const values = this.readValues().slice(startIndex);
        const filledCount = values.findLastIndex((value) => value !== null) + 1;
        if (values.length < expectedCount || filledCount > expectedCount) {
            const { lineNumber } = this;
            throw new PolarError('cellCount', { lineNumber, value: filledCount, expectedCount });
        }
        return values.slice(0, expectedCount);
    }

    createError(kind: PolarErrorKind, value: string | number = this.label): PolarError {
        const quotedValue = typeof value === 'string' ? value.slice(0, MAX_QUOTED_LENGTH) : value;
        return new PolarError(kind, { lineNumber: this.lineNumber, value: quotedValue });
    }
}
