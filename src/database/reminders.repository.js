// Reads and writes the reminders table.
import { deleteRow, getRowById, insertRows, updateRow } from './rows';

function toReminder(row) {
    return { ...row, isEnabled: Boolean(row.isEnabled) };
}

export async function getReminder(connection, reminderId) {
    return toReminder(await getRowById(connection, 'reminders', reminderId));
}

/** Returns every reminder with the names of its worker and site. */
export async function listReminders(connection) {
    const rows = await connection.execute(
        `SELECT reminders.*, workers.name AS workerName, sites.name AS siteName
        FROM reminders
        LEFT JOIN workers ON workers.id = reminders.workerId
        LEFT JOIN sites ON sites.id = reminders.siteId
        ORDER BY reminders.title, reminders.id`,
    );
    return rows.map(toReminder);
}

export function insertReminder(connection, reminder) {
    return insertRows(connection, 'reminders', [reminder]);
}

export function updateReminderRow(connection, reminderId, changes) {
    return updateRow(connection, 'reminders', reminderId, changes);
}

export function deleteReminderRow(connection, reminderId) {
    return deleteRow(connection, 'reminders', reminderId);
}
