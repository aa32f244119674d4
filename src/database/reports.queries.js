// Counts and sums that only reports need.
import { combineConditions } from './rows';

function listSiteConditions({ siteId, projectId }) {
    return [
        ['siteId = ?', siteId],
        ['projectId = ?', projectId],
    ];
}

/**
 * Returns `{ month, rowCount }` for each month of the period that has an entry. `rowCount` is that
 * of listAttendanceTableRows: the workers who are assigned or have an entry.
 */
export function listAttendanceMonths(connection, filter) {
    const { from, to } = filter.period;
    const where = combineConditions(listSiteConditions(filter));
    return connection.execute(
        `WITH marked AS (
            SELECT DISTINCT substr(date, 1, 7) AS month, workerId FROM attendance_entries
            WHERE date BETWEEN ? AND ? AND ${where.sql}
        )
        SELECT month, count(*) AS rowCount FROM (
            SELECT month, workerId FROM marked
            UNION
            SELECT month, workerId FROM (SELECT DISTINCT month FROM marked) JOIN assignments
                ON fromDate <= min(month || '-31', ?)
                AND ifnull(toDate >= max(month || '-01', ?), true) AND ${where.sql}
        ) GROUP BY month ORDER BY month`,
        [from, to, ...where.parameters, to, from, ...where.parameters],
    );
}

/** Returns `{ category, amountMinorUnits }`, largest first. */
export function listExpensesByCategory(connection, filter) {
    const where = combineConditions([
        ['date BETWEEN ? AND ?', filter.period.from, filter.period.to],
        ...listSiteConditions(filter),
    ]);
    return connection.execute(
        `SELECT category, sum(amountMinorUnits) AS amountMinorUnits FROM cash_transactions
        WHERE type = 'expense' AND ${where.sql} GROUP BY category ORDER BY 2 DESC`,
        where.parameters,
    );
}

export function listAllProjects(connection) {
    return connection.execute('SELECT id, siteId, name FROM projects ORDER BY sortKey');
}
