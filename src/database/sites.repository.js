// Reads and writes the sites table.
import { deleteRow, getRowById, insertRows, updateRow } from './rows';

function toSite({ latitude, longitude, ...row }) {
    return { ...row, location: latitude === null ? null : { latitude, longitude } };
}

function toRow({ location, ...site }) {
    return {
        ...site,
        latitude: location?.latitude ?? null,
        longitude: location?.longitude ?? null,
    };
}

export async function getSite(connection, siteId) {
    return toSite(await getRowById(connection, 'sites', siteId));
}

/** Returns every site: active, paused, finished, then archived, each group by name. */
export async function listSites(connection) {
    const rows = await connection.execute(
        `SELECT * FROM sites ORDER BY
            CASE status WHEN 'active' THEN 0 WHEN 'paused' THEN 1 WHEN 'finished' THEN 2 ELSE 3 END,
            sortKey`,
    );
    return rows.map(toSite);
}

export async function hasSiteRecords(connection, siteId) {
    const { hasRecords } = await connection.getFirstRow(
        `SELECT EXISTS (SELECT 1 FROM site_summaries WHERE siteId = ? AND entryCount > 0)
            OR EXISTS (SELECT 1 FROM cash_transactions WHERE siteId = ?)
            OR EXISTS (SELECT 1 FROM adjustments WHERE siteId = ?)
            OR EXISTS (SELECT 1 FROM day_logs
                WHERE siteId = ? AND (isWeatherStoppage OR note IS NOT NULL)) AS hasRecords`,
        [siteId, siteId, siteId, siteId],
    );
    return Boolean(hasRecords);
}

export function insertSite(connection, site) {
    return insertRows(connection, 'sites', [toRow(site)]);
}

export function updateSiteRow(connection, { id, ...site }) {
    return updateRow(connection, 'sites', id, toRow(site));
}

export function deleteSiteRow(connection, siteId) {
    return deleteRow(connection, 'sites', siteId);
}
