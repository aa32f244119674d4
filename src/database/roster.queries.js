// Who appears on a site's attendance for a date, and what a write needs to know about each.
import { ID_LIST } from './rows';

/** Returns the ids of workers assigned on `date`, with an entry there, or who start there later. */
export async function listRosterWorkerIds(connection, siteId, date) {
    const rows = await connection.execute(
        `SELECT workerId FROM assignments JOIN workers ON workers.id = workerId
        WHERE siteId = ? AND ifnull(toDate >= ?, true)
            AND (fromDate <= ? OR (isActive AND fromDate = startDate))
        UNION SELECT workerId FROM attendance_entries WHERE date = ? AND siteId = ?`,
        [siteId, date, date, date, siteId],
    );
    return rows.map((row) => row.workerId);
}

/** Returns each worker, by name, with the pay terms and the assigned project on `date`. */
export function listRosterWorkers(connection, { workerIds, siteId, date }) {
    return connection.execute(
        `SELECT id, name, startDate, payBasis, rateMinorUnits, standardHours, overtimeMultiplier,
            (SELECT projectId FROM assignments
                WHERE workerId = workers.id AND +siteId = ? AND ifnull(toDate >= ?, true)
                ORDER BY fromDate LIMIT 1) AS assignedProjectId
        FROM workers JOIN pay_terms ON workerId = id AND effectiveFrom = (
            SELECT max(effectiveFrom) FROM pay_terms WHERE workerId = id AND effectiveFrom <= ?)
        WHERE id IN ${ID_LIST} ORDER BY sortKey, id`,
        [siteId, date, date, JSON.stringify(workerIds)],
    );
}
