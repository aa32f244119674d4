// Looks up the names behind ids that no foreign key protects, such as those in history events.
import { ID_LIST } from './rows';

/** Returns a Map from id to name. An id whose row is deleted is absent. */
export async function getNamesById(connection, tableName, ids) {
    const rows = await connection.execute(
        `SELECT id, name FROM ${tableName} WHERE id IN ${ID_LIST}`,
        [JSON.stringify(ids)],
    );
    return new Map(rows.map(({ id, name }) => [id, name]));
}
