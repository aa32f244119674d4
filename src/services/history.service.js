// The record of edits, deletions, recalculations and reopenings.
import { listHistoryEvents as listEvents } from '../database/history.repository';

const PAGE_ROW_COUNT = 50;

/** `filter` is `{ workerId, recordType }`; `page.cursor` is the previous page's last event. */
export function listHistoryEvents({ database }, filter, page) {
    return database.runExclusive((connection) =>
        listEvents(connection, filter, { limit: PAGE_ROW_COUNT, ...page }),
    );
}
