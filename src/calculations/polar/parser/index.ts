import { sortByWind } from '..';
import { MAX_POINT_COUNT, type PolarCurve } from '../types';
import { isCertificateRow } from './certificate';
import PolarError from './PolarError';
import readExpedition, { isExpeditionRow } from './readExpedition';
import readTable from './readTable';
import type Row from './Row';
import splitRows from './splitRows';

export const MAX_POLAR_BYTES = 256 * 1024;

const OTHER_SPEED_UNIT = /\b(m\/s|km\/?h|kph|mph)\b/i;

/** A note below the table may contain this many numbers, such as a year and a sail number. */
const MAX_NOTE_NUMBER_COUNT = 2;

function isDataRow(row: Row): boolean {
    return row.label === '' && row.numberCount >= 2 && row.isMostlyNumbers();
}

function isNote(row: Row): boolean {
    return row.label !== '' && row.numberCount <= MAX_NOTE_NUMBER_COUNT && !isCertificateRow(row);
}

function rejectOtherUnits(row: Row): void {
    const match = OTHER_SPEED_UNIT.exec([row.label, ...row.cells].join(' '));
    if (match) throw row.createError('notKnots', match[0]);
}

/** The row of wind speeds: the first of those with the most numbers, as a title may have some. */
function findHeader(headingRows: Row[], [firstRow, secondRow]: Row[]): Row {
    const hasEmptyCorner = secondRow?.cells.length === firstRow.cells.length + 1;
    const candidates = [...headingRows, ...(hasEmptyCorner ? [firstRow] : [])]
        .filter((row) => row.isMostlyNumbers());
    const maxCount = Math.max(...candidates.map(({ numberCount }) => numberCount));
    const header = candidates.find(({ numberCount }) => numberCount === maxCount);
    if (!header) throw firstRow.createError('noHeader');
    return header;
}

/** The form is detected from the content. Text above the data, and notes below it, are skipped. */
function readCurves(allRows: Row[]): PolarCurve[] {
    const rows = allRows.slice(0, allRows.findLastIndex((row) => !isNote(row)) + 1);
    const startIndex = rows.findIndex(isDataRow);
    if (startIndex < 0) throw new PolarError('noTable');

    const headingRows = rows.slice(0, startIndex);
    const dataRows = rows.slice(startIndex);
    headingRows.forEach(rejectOtherUnits);
    if (isExpeditionRow(dataRows[0])) return readExpedition(dataRows);

    const header = findHeader(headingRows, dataRows);
    const targetRows = headingRows.filter((row) => row.numberCount > 0);
    const bodyRows = [...targetRows, ...dataRows].filter((row) => row.lineNumber > header.lineNumber);
    return readTable(header, bodyRows);
}

/** Returns the curves in ascending order of wind speed, or throws a `PolarError`. */
export default function parsePolar(text: string): PolarCurve[] {
    if (text.length > MAX_POLAR_BYTES) throw new PolarError('tooLarge');
    if (text.includes('\0')) throw new PolarError('notText');

    const rows = splitRows(text);
    const numberCount = rows.reduce((count, row) => count + row.numberCount, 0);
    if (numberCount > MAX_POINT_COUNT) throw new PolarError('tooManyPoints', { value: MAX_POINT_COUNT });

    const curves = sortByWind(readCurves(rows));
    const firstIndex = curves.findIndex(({ tws, points }) => tws > 0 && points.length > 1);
    if (firstIndex < 0) throw new PolarError('noSpeeds');
    return curves.slice(firstIndex);
}
