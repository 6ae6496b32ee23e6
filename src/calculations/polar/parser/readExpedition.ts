import { MAX_POLAR_TWS, type PolarCurve, type PolarPoint } from '../types';
import CurveBuilder from './CurveBuilder';
import type Row from './Row';

function readNumbers(row: Row): number[] {
    return row.readValues().filter((value) => value !== null);
}

/** Whether the row has a downwind angle where a table has a wind speed or a boat speed. */
export function isExpeditionRow(row: Row): boolean {
    const angles = readNumbers(row).filter((_, index) => index % 2 === 1);
    return row.label === '' && angles.some((angle) => angle > MAX_POLAR_TWS && angle <= 180);
}

function readPairs(row: Row): PolarPoint[] {
    if (row.label !== '') throw row.createError('unknownRow');
    const values = readNumbers(row).slice(1);
    if (values.length === 0 || values.length % 2 !== 0) throw row.createError('unpairedCell');

    const points: PolarPoint[] = [];
    for (let index = 0; index < values.length; index += 2) {
        points.push({ twa: values[index], bsp: values[index + 1] });
    }
    return points;
}

/** Each row is a wind speed, followed by pairs of an angle and a boat speed. */
export default function readExpedition(rows: Row[]): PolarCurve[] {
    const pairsByRow = rows.map(readPairs);
    // An angle that varies with the wind is an optimum, and a constant one is a table's column.
    const isTargetColumn = pairsByRow[0].map(({ twa }, index) => (
        pairsByRow.some((pairs) => index < pairs.length && pairs[index].twa !== twa)
    ));

    const builders: CurveBuilder[] = [];
    rows.forEach((row, rowIndex) => {
        const builder = new CurveBuilder(row, readNumbers(row)[0], builders);
        pairsByRow[rowIndex].forEach((point, index) => {
            builder.addPoint(row, point, isTargetColumn[index] ?? false);
        });
        builders.push(builder);
    });
    return builders.map((builder) => builder.build());
}
