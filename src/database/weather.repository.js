// Reads and writes the cached weather in the day_logs table.
import { WEATHER_FIELDS } from '../domain/weather';
import { upsertRows } from './rows';

const WEATHER_COLUMNS = [...WEATHER_FIELDS, 'weatherFetchedAt'];

export function listWeatherRecords(connection, siteId, period) {
    return connection.execute(
        `SELECT date, ${WEATHER_COLUMNS.join(', ')} FROM day_logs
        WHERE siteId = ? AND date BETWEEN ? AND ? AND weatherFetchedAt IS NOT NULL
        ORDER BY date`,
        [siteId, period.from, period.to],
    );
}

/** Returns false if the site has moved or no longer exists. */
export async function isSiteAtLocation(connection, siteId, { latitude, longitude }) {
    const row = await connection.getFirstRow(
        'SELECT id FROM sites WHERE id = ? AND latitude = ? AND longitude = ?',
        [siteId, latitude, longitude],
    );
    return row !== null;
}

/** Leaves each row's stoppage flag and note as they are. */
export function upsertWeatherRecords(connection, rows) {
    return upsertRows(connection, 'day_logs', rows, WEATHER_COLUMNS);
}
