// Reads and writes the attendance_entries table.
import { deleteRow, getRowById, ID_LIST, upsertRows } from './rows';

const EDITABLE_COLUMNS = [
    'projectId',
    'status',
    'hours',
    'overtimeHours',
    'payBasis',
    'rateMinorUnits',
    'standardHours',
    'overtimeMultiplier',
    'amountMinorUnits',
    'note',
];

export function getEntry(connection, entryId) {
    return getRowById(connection, 'attendance_entries', entryId);
}

/** Returns the workers' entries in `period` at every site, by date. */
export function listEntries(connection, workerIds, period) {
    return connection.execute(
        `SELECT attendance_entries.*, sites.name AS siteName
        FROM attendance_entries JOIN sites ON sites.id = siteId
        WHERE workerId IN ${ID_LIST} AND date BETWEEN ? AND ? ORDER BY date, sites.sortKey`,
        [JSON.stringify(workerIds), period.from, period.to],
    );
}

/** Returns `{ from, to }` of the worker's first and last entry since `date`, or null. */
export async function getEntryDateRange(connection, workerId, date) {
    const range = await connection.getFirstRow(
        `SELECT
            (SELECT min(date) FROM attendance_entries WHERE workerId = ? AND date >= ?) AS "from",
            (SELECT max(date) FROM attendance_entries WHERE workerId = ? AND date >= ?) AS "to"`,
        [workerId, date, workerId, date],
    );
    return range.from === null ? null : range;
}

/** Counts distinct workers on `date`: those at work, those with any entry, and active ones. */
export function countMarkedWorkers(connection, date) {
    return connection.getFirstRow(
        `SELECT count(DISTINCT workerId) AS markedCount,
            count(DISTINCT iif(isActive, workerId, NULL)) AS markedActiveCount,
            count(DISTINCT iif(status IN ('absent', 'leave'), NULL, workerId)) AS atWorkCount
        FROM attendance_entries JOIN workers ON workers.id = workerId WHERE date = ?`,
        [date],
    );
}

/** Returns each `{ date, siteId }` in `period` that has an entry. */
export function listMarkedDays(connection, period) {
    return connection.execute(
        'SELECT DISTINCT date, siteId FROM attendance_entries WHERE date BETWEEN ? AND ?',
        [period.from, period.to],
    );
}

/** Inserts new entries and overwrites those that exist, in one call. */
export function upsertEntries(connection, entries) {
    const rows = entries.map(({ siteName, ...row }) => row);
    return upsertRows(connection, 'attendance_entries', rows, EDITABLE_COLUMNS);
}

export function deleteEntryRow(connection, entryId) {
    return deleteRow(connection, 'attendance_entries', entryId);
}
