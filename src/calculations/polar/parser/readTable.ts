import type { PolarCurve } from '../types';
import {
    addCertificateTargets, createSpeedConverter, isCertificateRow, trimCertificate,
} from './certificate';
import CurveBuilder from './CurveBuilder';
import type Row from './Row';

interface SpeedRow {
    row: Row;
    twa: number;
    /** One for each wind speed. Zero is a missing value. */
    speeds: number[];
    /** In the diagonal form, a row with a single speed is that wind's beat or run. */
    isTarget: boolean;
}

function createBuilders(header: Row): CurveBuilder[] {
    const values = header.readValues();
    const builders: CurveBuilder[] = [];
    for (const tws of values.slice(0, values.findLastIndex((value) => value !== null) + 1)) {
        if (tws === null) throw header.createError('noHeader');
        builders.push(new CurveBuilder(header, tws, builders));
    }
    return builders;
}

function readSpeedRow(row: Row, columnCount: number): SpeedRow {
    const [twa] = row.label === '' ? row.readValues() : [null];
    if (twa === null) throw row.createError('unknownRow');

    const speeds = row.readColumns(columnCount, 1).map((speed) => speed ?? 0);
    const isTarget = columnCount > 1 && speeds.filter((speed) => speed !== 0).length === 1;
    return { row, twa, speeds, isTarget };
}

/** Reads the plain, diagonal and certificate forms: a column for each wind, a row for each angle. */
export default function readTable(header: Row, allRows: Row[]): PolarCurve[] {
    const rows = trimCertificate(allRows);
    const builders = createBuilders(header);
    const toKnots = createSpeedConverter(rows);
    const speedRows = rows
        .filter((row) => !isCertificateRow(row))
        .map((row) => readSpeedRow(row, builders.length));
    const isDiagonal = speedRows.some(({ isTarget }) => isTarget);

    for (const { row, twa, speeds, isTarget } of speedRows) {
        if (isDiagonal && twa === 0) continue;
        speeds.forEach((speed, index) => {
            builders[index].addPoint(row, { twa, bsp: toKnots(speed) }, isTarget);
        });
    }
    addCertificateTargets(rows, builders, toKnots);
    return builders.map((builder) => builder.build());
}
