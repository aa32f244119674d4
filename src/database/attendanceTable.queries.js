// The attendance table's rows and totals, aggregated in SQL.
import { combineConditions } from './rows';

const DAY_COUNT = `total(CASE status
    WHEN 'full' THEN 1 WHEN 'overtime' THEN 1 WHEN 'half' THEN 0.5 ELSE 0 END)`;

function createFilter(dateCondition, { siteId, projectId }) {
    return combineConditions([dateCondition, ['siteId = ?', siteId], ['projectId = ?', projectId]]);
}

/** Returns, by name, each worker who is assigned or has an entry, with totals and encoded entries. */
export function listAttendanceTableRows(connection, { period, ...filter }) {
    const entryFilter = createFilter(['date BETWEEN ? AND ?', period.from, period.to], filter);
    const assignmentFilter = createFilter(
        ['fromDate <= ? AND ifnull(toDate >= ?, true)', period.to, period.from],
        filter,
    );
    return connection.execute(
        `SELECT workers.id AS workerId, workers.name, ${DAY_COUNT} AS dayCount,
            total(round(hours * 100)) / 100 AS hours,
            total(round(overtimeHours * 100)) / 100 AS overtimeHours,
            count(*) FILTER (WHERE status = 'leave') AS leaveCount,
            count(*) FILTER (WHERE status = 'absent') AS absenceCount,
            ifnull(sum(amountMinorUnits), 0) AS wagesMinorUnits,
            group_concat(concat_ws(' ', date, status, nullif(overtimeHours, 0))) AS encodedEntries
        FROM workers LEFT JOIN attendance_entries ON workerId = workers.id AND ${entryFilter.sql}
        GROUP BY workers.id
        HAVING count(date) > 0
            OR workers.id IN (SELECT workerId FROM assignments WHERE ${assignmentFilter.sql})
        ORDER BY sortKey, workers.id`,
        [...entryFilter.parameters, ...assignmentFilter.parameters],
    );
}

/** Returns `{ date, dayCount }` for each date that has an entry. */
export function listAttendanceDayTotals(connection, { period, ...filter }) {
    const where = createFilter(['date BETWEEN ? AND ?', period.from, period.to], filter);
    return connection.execute(
        `SELECT date, ${DAY_COUNT} AS dayCount FROM attendance_entries
        WHERE ${where.sql} GROUP BY date`,
        where.parameters,
    );
}
