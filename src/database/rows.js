// Row operations that every repository shares. Table and column names come from the code, and
// values are always bound.
import { LedgerError } from '../domain/errors';

export async function getRowById(connection, tableName, id) {
    const row = await connection.getFirstRow(`SELECT * FROM ${tableName} WHERE id = ?`, [id]);
    if (!row) {
        throw new LedgerError('RECORD_NOT_FOUND', `no row in ${tableName} with id=${id}`);
    }
    return row;
}

/**
 * Inserts any number of rows in one call, by binding them as one JSON array. Every row has the
 * keys of the first. `conflictClause` is an optional `ON CONFLICT …`.
 */
export async function insertRows(connection, tableName, rows, conflictClause = '') {
    if (rows.length === 0) {
        return;
    }
    const columns = Object.keys(rows[0]);
    await connection.execute(
        `INSERT INTO ${tableName} (${columns.join(', ')})
        SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')}
        FROM json_each(?) WHERE true ${conflictClause}`,
        [JSON.stringify(rows.map((row) => columns.map((column) => row[column])))],
    );
}

/** Inserts `rows`, and overwrites `updatedColumns` of those that exist. */
export function upsertRows(connection, tableName, rows, updatedColumns) {
    const assignments = updatedColumns.map((column) => `${column} = excluded.${column}`);
    return insertRows(connection, tableName, rows, `ON CONFLICT DO UPDATE SET ${assignments}`);
}

export async function updateRow(connection, tableName, id, changes) {
    const assignments = Object.keys(changes).map((column) => `${column} = ?`);
    const values = Object.values(changes).map((value) =>
        typeof value === 'boolean' ? Number(value) : value,
    );
    await connection.execute(`UPDATE ${tableName} SET ${assignments} WHERE id = ?`, [
        ...values,
        id,
    ]);
}

export async function deleteRow(connection, tableName, id) {
    await connection.execute(`DELETE FROM ${tableName} WHERE id = ?`, [id]);
}

/**
 * Joins `[sql, ...values]` conditions with AND, and skips those with a null or undefined value.
 * Returns `{ sql, parameters }`.
 */
export function combineConditions(conditions) {
    const activeConditions = conditions.filter(([, ...values]) =>
        values.every((value) => value !== null && value !== undefined),
    );
    return {
        sql: activeConditions.map(([sql]) => `(${sql})`).join(' AND ') || 'true',
        parameters: activeConditions.flatMap(([, ...values]) => values),
    };
}

/** The right-hand side of `IN`, for a list that is bound as `JSON.stringify(ids)`. */
export const ID_LIST = '(SELECT value FROM json_each(?))';
