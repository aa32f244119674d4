// Reads and writes the metadata table. Values are JSON.
import { upsertRows } from './rows';

export async function getMetadata(connection, key) {
    const row = await connection.getFirstRow('SELECT value FROM metadata WHERE key = ?', [key]);
    return row && JSON.parse(row.value);
}

export function setMetadata(connection, key, value) {
    return upsertRows(connection, 'metadata', [{ key, value: JSON.stringify(value) }], ['value']);
}
