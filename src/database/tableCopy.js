// Copies whole tables between attached databases. Names come from the app's own schema.
import { groupBy } from '../utils/collections';
import { runTransaction } from './createDatabase';

/**
 * Returns `{ name, columns, hasGeneratedColumns }` for each table of the main database, in creation
 * order. `columns` omits the generated ones.
 */
async function listTables(connection) {
    const rows = await connection.execute(
        `SELECT object.name AS tableName, field.name, field.hidden
        FROM main.sqlite_schema AS object, pragma_table_xinfo(object.name, 'main') AS field
        WHERE object.type = 'table' AND object.name NOT GLOB 'sqlite_*'
        ORDER BY object.rowid, field.cid`,
    );
    return Array.from(
        groupBy(rows, (row) => row.tableName),
        ([name, fields]) => ({
            name,
            columns: fields.filter((field) => !field.hidden).map((field) => field.name),
            hasGeneratedColumns: fields.some((field) => field.hidden),
        }),
    );
}

/** Omits the summary tables, which triggers derive from the others. */
export async function listRecordTables(connection) {
    return (await listTables(connection)).filter(({ name }) => !name.endsWith('_summaries'));
}

/**
 * `isOrderedById` copies in creation order, which ids follow. Loading entries in their stored order,
 * by worker, would rewrite pages all over the indexes.
 */
export async function copyRows(connection, { name, columns }, { from, to, isOrderedById }) {
    const order = isOrderedById && columns.includes('id') ? 'ORDER BY id' : '';
    await connection.execute(
        `INSERT INTO ${to}.${name} (${columns}) SELECT ${columns} FROM ${from}.${name} ${order}`,
    );
}

/**
 * Replaces every row, summaries included, with those of the ledger at `path`, in one transaction.
 * That ledger has the same schema and is already validated, so triggers and foreign keys are off
 * during the copy. Foreign keys stay off: close `connection` afterwards.
 */
export async function replaceAllRows(connection, { path, key }) {
    await connection.execute('ATTACH DATABASE ? AS staged KEY ?', [path, `x'${key}'`]);
    await connection.execute('PRAGMA foreign_keys = OFF');
    await runTransaction(connection, async () => {
        const triggers = await connection.execute(
            "SELECT name, sql FROM main.sqlite_schema WHERE type = 'trigger' ORDER BY rowid",
        );
        for (const { name } of triggers) {
            await connection.execute(`DROP TRIGGER main.${name}`);
        }
        for (const table of await listTables(connection)) {
            await connection.execute(`DELETE FROM main.${table.name}`);
            if (table.hasGeneratedColumns) {
                await copyRows(connection, table, { from: 'staged', to: 'main' });
            } else {
                // In exactly this form, SQLite copies each index in order and decodes no row.
                await connection.execute(
                    `INSERT INTO main.${table.name} SELECT * FROM staged.${table.name}`,
                );
            }
        }
        for (const { sql } of triggers) {
            await connection.execute(sql);
        }
    });
}
