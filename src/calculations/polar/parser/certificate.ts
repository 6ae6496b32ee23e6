// An ORC certificate's table has rows for the beat and run angles and their VMG.
import { SECONDS_PER_HOUR } from '@/channels/units';
import getVmg from '../getVmg';
import type CurveBuilder from './CurveBuilder';
import type Row from './Row';

const ANGLE_LABEL = /^((beat|gybe|jibe|run)[ _]?angles?|twa)$/i;
const VMG_LABEL = /^((beat|run)[ _]?)?[vw]mg$/i;

/** An angle row and a VMG row, for the beat and for the run. */
const TARGET_ROW_COUNT = 4;

/** 36 kn, which no rated boat reaches as a VMG. */
const MIN_SECONDS_PER_MILE = 100;

export type SpeedConverter = (value: number) => number;

export function isCertificateRow({ label }: Row): boolean {
    return ANGLE_LABEL.test(label) || VMG_LABEL.test(label);
}

/** A certificate continues with other tables, so its polar ends at the first other label. */
export function trimCertificate(rows: Row[]): Row[] {
    const lastTargetRow = rows.filter(isCertificateRow).at(TARGET_ROW_COUNT - 1);
    if (!lastTargetRow) return rows;
    const endIndex = rows.findIndex((row) => row.lineNumber > lastTargetRow.lineNumber && row.label !== '');
    return endIndex < 0 ? rows : rows.slice(0, endIndex);
}

/** A certificate is printed both in knots and in seconds a mile. */
export function createSpeedConverter(rows: Row[]): SpeedConverter {
    const values = rows.filter(({ label }) => VMG_LABEL.test(label)).flatMap((row) => row.readValues());
    const isInSeconds = values.some((value) => value !== null && value >= MIN_SECONDS_PER_MILE);
    return (value) => (isInSeconds && value !== 0 ? SECONDS_PER_HOUR / value : value);
}

export function addCertificateTargets(
    rows: Row[],
    builders: CurveBuilder[],
    toKnots: SpeedConverter,
): void {
    const angleRows = rows.filter(({ label }) => ANGLE_LABEL.test(label));
    const vmgRows = rows.filter(({ label }) => VMG_LABEL.test(label));
    const unpairedRow = angleRows.at(vmgRows.length) ?? vmgRows.at(angleRows.length);
    if (unpairedRow) throw unpairedRow.createError('unpairedRow');

    angleRows.forEach((angleRow, pairIndex) => {
        const vmgRow = vmgRows[pairIndex];
        const vmgValues = vmgRow.readColumns(builders.length);
        angleRow.readColumns(builders.length).forEach((twa, index) => {
            const vmg = vmgValues[index];
            if (twa === null || vmg === null) return;
            const bsp = toKnots(vmg) / Math.abs(getVmg({ twa, bsp: 1 }));
            builders[index].addPoint(vmgRow, { twa, bsp }, true);
        });
    });
}
