// The record of edits, deletions, recalculations and reopenings.
import { listHistoryEvents as listEvents } from '../database/history.repository';
import { getNamesById } from '../database/names.queries';
import { PAGE_ROW_COUNT } from '../domain/constants';

/**
 * `filter` is `{ workerId, recordType }`; `page.cursor` is the previous page's last event. Each
 * event's `namesById` holds the names of the sites and projects in its values that still exist.
 */
export function listHistoryEvents({ database }, filter, page) {
    return database.runExclusive(async (connection) => {
        const events = await listEvents(connection, filter, { limit: PAGE_ROW_COUNT, ...page });
        const listIds = (field) =>
            events.flatMap(({ oldValues, newValues }) => [oldValues[field], newValues?.[field]]);
        const namesById = new Map([
            ...(await getNamesById(connection, 'sites', listIds('siteId'))),
            ...(await getNamesById(connection, 'projects', listIds('projectId'))),
        ]);
        return events.map((event) => ({ ...event, namesById }));
    });
}
