// Reads and writes the history_events table.
import { combineConditions, insertRows } from './rows';

/** Returns up to `limit` events before `cursor` (the previous page's last), newest first. */
export async function listHistoryEvents(connection, { workerId, recordType }, { cursor, limit }) {
    const where = combineConditions([
        ['workerId = ? OR previousWorkerId = ?', workerId, workerId],
        ['recordType = ?', recordType],
        ['sequence < ?', cursor?.sequence],
    ]);
    const rows = await connection.execute(
        `SELECT history_events.*, worker.name AS workerName, previous.name AS previousWorkerName
        FROM history_events
        LEFT JOIN workers AS worker ON worker.id = workerId
        LEFT JOIN workers AS previous ON previous.id = previousWorkerId
        WHERE ${where.sql} ORDER BY sequence DESC LIMIT ?`,
        [...where.parameters, limit],
    );
    return rows.map((row) => ({
        ...row,
        oldValues: JSON.parse(row.oldValues),
        newValues: JSON.parse(row.newValues),
    }));
}

export function insertHistoryEvents(connection, events) {
    const rows = events.map((event) => ({
        ...event,
        oldValues: JSON.stringify(event.oldValues),
        newValues: event.newValues && JSON.stringify(event.newValues),
    }));
    return insertRows(connection, 'history_events', rows);
}
