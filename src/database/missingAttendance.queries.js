// Working days on which a site had a crew and no attendance.
import { combineConditions } from './rows';

/**
 * Returns `{ siteId, siteName, date }` for each date in `period`, Sundays and weather stoppages
 * apart, on which an active site had assigned workers and no entry.
 */
export function listUnmarkedSiteDays(connection, { period, siteId }) {
    const where = combineConditions([['sites.id = ?', siteId]]);
    return connection.execute(
        `WITH RECURSIVE days (date) AS (
            SELECT max(?, (SELECT min(startDate) FROM sites))
            UNION ALL SELECT date(date, '+1 day') FROM days WHERE date < ?
        ), working_days AS MATERIALIZED (
            SELECT date FROM days WHERE date <= ? AND strftime('%w', date) <> '0'
        )
        SELECT sites.id AS siteId, name AS siteName, day.date
        FROM sites CROSS JOIN working_days AS day
        WHERE ${where.sql} AND status = 'active'
            AND day.date BETWEEN startDate AND ifnull(endDate, day.date)
            AND NOT EXISTS (SELECT 1 FROM attendance_entries
                WHERE date = day.date AND siteId = sites.id)
            AND NOT EXISTS (SELECT 1 FROM day_logs
                WHERE date = day.date AND siteId = sites.id AND isWeatherStoppage)
            AND EXISTS (SELECT 1 FROM assignments
                WHERE siteId = sites.id AND fromDate <= day.date AND ifnull(toDate >= day.date, true))
        ORDER BY sortKey, day.date`,
        [period.from, period.to, period.to, ...where.parameters],
    );
}
