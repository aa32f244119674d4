// The metadata that backups and restores keep. Times are epoch milliseconds.
//
// `createdAt`: when the ledger was created. `lastBackupAt`: the time of the last shared backup.
// `unchangedSince`: no record has changed since then; triggers delete it at the next change.
// `pendingSettings`: restored settings that have yet to reach the preferences.
import { getMetadata, setMetadata } from './metadata.repository';
import { insertRows } from './rows';

/** Does nothing for a ledger that has been opened before. */
export async function initializeBackupState(connection, createdAt) {
    await connection.execute(
        `INSERT INTO metadata (key, value)
        SELECT column1, ? FROM (VALUES ('createdAt'), ('unchangedSince'))
        WHERE NOT EXISTS (SELECT 1 FROM metadata WHERE key = 'createdAt')
        ON CONFLICT DO NOTHING`,
        [JSON.stringify(createdAt)],
    );
}

/** Returns `{ createdAt, lastBackupAt, unchangedSince }`, with null for a missing value. */
export function getBackupState(connection) {
    const columns = ['createdAt', 'lastBackupAt', 'unchangedSince'].map(
        (key) => `(SELECT value ->> '$' FROM metadata WHERE key = '${key}') AS ${key}`,
    );
    return connection.getFirstRow(`SELECT ${columns}`);
}

/** Keeps an earlier time, which is then still true. */
export function markUnchangedSince(connection, time) {
    const row = { key: 'unchangedSince', value: JSON.stringify(time) };
    return insertRows(connection, 'metadata', [row], 'ON CONFLICT DO NOTHING');
}

export function setLastBackupAt(connection, time) {
    return setMetadata(connection, 'lastBackupAt', time);
}

/** The restored ledger equals its backup, and its settings wait until it is the current ledger. */
export async function markRestored(connection, { createdAt, settings }) {
    await setLastBackupAt(connection, createdAt);
    await setMetadata(connection, 'unchangedSince', createdAt);
    await setMetadata(connection, 'pendingSettings', settings);
}

export function getPendingSettings(connection) {
    return getMetadata(connection, 'pendingSettings');
}

export async function deletePendingSettings(connection) {
    await connection.execute("DELETE FROM metadata WHERE key = 'pendingSettings'");
}
