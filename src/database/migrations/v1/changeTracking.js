// Format version 1: triggers that tell whether the ledger has changed since its last backup.
//
// A backup stores the metadata key `unchangedSince`, and any change to a record deletes it. Cached
// weather and notification bookkeeping are not changes.

const FULLY_TRACKED_TABLES = [
    'sites',
    'projects',
    'workers',
    'pay_terms',
    'assignments',
    'attendance_entries',
    'adjustments',
    'settlements',
    'cash_transactions',
];
const REMINDER_COLUMNS = ['title', 'type', 'fireAt', 'repeat', 'workerId', 'siteId', 'isEnabled'];

function createTrigger(tableName, event, condition = 'true') {
    return `CREATE TRIGGER track_${tableName}_${event} AFTER ${event} ON ${tableName}
        WHEN ${condition} BEGIN DELETE FROM metadata WHERE key = 'unchangedSince'; END`;
}

function compareColumns(columns) {
    return columns.map((column) => `OLD.${column} IS NOT NEW.${column}`).join(' OR ');
}

export const CHANGE_TRACKING_STATEMENTS = [
    ...FULLY_TRACKED_TABLES.flatMap((tableName) =>
        ['insert', 'update', 'delete'].map((event) => createTrigger(tableName, event)),
    ),
    createTrigger('day_logs', 'insert', 'NEW.isWeatherStoppage OR NEW.note IS NOT NULL'),
    createTrigger('day_logs', 'update', compareColumns(['isWeatherStoppage', 'note'])),
    createTrigger('reminders', 'insert'),
    createTrigger('reminders', 'update', compareColumns(REMINDER_COLUMNS)),
    createTrigger('reminders', 'delete'),
];
