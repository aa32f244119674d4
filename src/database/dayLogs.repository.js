// Reads and writes the stoppage flag and the note in the day_logs table.
import { combineConditions, upsertRows } from './rows';

export async function getDayLog(connection, siteId, date) {
    const row = await connection.getFirstRow(
        'SELECT isWeatherStoppage, note FROM day_logs WHERE siteId = ? AND date = ?',
        [siteId, date],
    );
    return { isWeatherStoppage: Boolean(row?.isWeatherStoppage), note: row?.note ?? null };
}

/** Returns each `{ siteId, date }` in `period` on which weather stopped the work. */
export function listStoppageDays(connection, { period, siteId }) {
    const where = combineConditions([['sites.id = ?', siteId]]);
    return connection.execute(
        `SELECT siteId, date FROM sites CROSS JOIN day_logs ON siteId = sites.id
        WHERE date BETWEEN ? AND ? AND isWeatherStoppage AND ${where.sql}`,
        [period.from, period.to, ...where.parameters],
    );
}

/** Leaves the row's cached weather as it is. */
export function upsertDayLog(connection, dayLog) {
    return upsertRows(connection, 'day_logs', [dayLog], ['isWeatherStoppage', 'note']);
}

/** Leaves the stoppage flags and the notes as they are. */
export async function clearCachedWeather(connection, siteId) {
    await connection.execute(
        `UPDATE day_logs SET weatherCode = NULL, maxTemperatureCelsius = NULL,
            minTemperatureCelsius = NULL, precipitationMm = NULL, maxWindSpeedKmh = NULL,
            weatherFetchedAt = NULL
        WHERE siteId = ?`,
        [siteId],
    );
}
