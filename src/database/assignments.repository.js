// Reads and writes the assignments table. `toDate` is inclusive, and null while it is open.
import { shiftDate } from '../domain/dates';
import { combineConditions, ID_LIST, insertRows } from './rows';

/** Returns the assignments that overlap `period`, by worker name and then newest first. */
export function listAssignments(connection, { period, workerId, siteId }) {
    const where = combineConditions([
        ['fromDate <= ? AND ifnull(toDate >= ?, true)', period.to, period.from],
        ['workerId = ?', workerId],
        ['assignments.siteId = ?', siteId],
    ]);
    return connection.execute(
        `SELECT assignments.*, workers.name AS workerName, sites.name AS siteName,
            projects.name AS projectName
        FROM assignments
        JOIN workers ON workers.id = workerId
        JOIN sites ON sites.id = assignments.siteId
        LEFT JOIN projects ON projects.id = projectId
        WHERE ${where.sql} ORDER BY workers.sortKey, fromDate DESC`,
        where.parameters,
    );
}

/** Counts distinct workers with an open assignment or a non-absent entry, for each `keys` value. */
export function listHeadcounts(connection, keys, today) {
    return connection.execute(
        `SELECT ${keys}, count(DISTINCT workerId) AS headcount FROM (
            SELECT siteId, projectId, workerId FROM assignments WHERE ifnull(toDate >= ?, true)
                AND (fromDate <= ? OR fromDate = (SELECT startDate FROM workers WHERE id = workerId))
            UNION ALL
            SELECT siteId, projectId, workerId FROM attendance_entries
            WHERE date = ? AND status <> 'absent'
        ) GROUP BY ${keys}`,
        [today, today, today],
    );
}

/** Returns the ids of workers with an assignment, entry or adjustment at the site in `period`. */
export async function listSiteWorkerIds(connection, siteId, { from, to }) {
    const rows = await connection.execute(
        `SELECT workerId FROM assignments
            WHERE siteId = ? AND fromDate <= ? AND ifnull(toDate >= ?, true)
        UNION SELECT workerId FROM attendance_entries WHERE siteId = ? AND date BETWEEN ? AND ?
        UNION SELECT workerId FROM adjustments WHERE siteId = ? AND date BETWEEN ? AND ?`,
        [siteId, to, from, siteId, from, to, siteId, from, to],
    );
    return rows.map((row) => row.workerId);
}

export function insertAssignments(connection, assignments) {
    return insertRows(connection, 'assignments', assignments);
}

/** Leaves the worker with no assignment on or after `date`, at `siteId` or else at any site. */
export async function endAssignments(connection, { workerId, siteId, date }) {
    const where = combineConditions([
        ['workerId = ?', workerId],
        ['siteId = ?', siteId],
    ]);
    await connection.execute(`DELETE FROM assignments WHERE ${where.sql} AND fromDate >= ?`, [
        ...where.parameters,
        date,
    ]);
    await connection.execute(
        `UPDATE assignments SET toDate = ? WHERE ${where.sql} AND ifnull(toDate >= ?, true)`,
        [shiftDate(date, -1), ...where.parameters, date],
    );
}

/** Call before the workers' startDate changes: their first assignments follow it to `startDate`. */
export async function moveFirstAssignments(connection, workerIds, startDate) {
    const workerIdList = JSON.stringify(workerIds);
    await connection.execute(
        `DELETE FROM assignments WHERE workerId IN ${ID_LIST} AND toDate < ?`,
        [workerIdList, startDate],
    );
    await connection.execute(
        `UPDATE assignments SET fromDate = ? WHERE workerId IN ${ID_LIST}
            AND fromDate <= max(?, (SELECT startDate FROM workers WHERE id = workerId))`,
        [startDate, workerIdList, startDate],
    );
}

export async function unlinkProjectAssignments(connection, projectId) {
    await connection.execute(
        'UPDATE assignments SET projectId = NULL WHERE projectId = ? AND toDate IS NULL',
        [projectId],
    );
}
