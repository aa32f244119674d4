import { createTestAdapters } from '../../test/support/createLedger';
import { runWithDriver } from './createDatabase';
import { prepareConnection } from './prepareConnection';

const FIRST_MIGRATION = ['CREATE TABLE first (id)'];
const SECOND_MIGRATION = ['CREATE TABLE second (id)'];

async function runOnNewFile(callback) {
    const { ledgerFile, idGenerator } = createTestAdapters();
    return runWithDriver(await ledgerFile.openDriver(idGenerator.generateKey()), callback);
}

function readSchema(connection) {
    return connection.getFirstRow(
        `SELECT group_concat(name) AS tableNames, user_version AS version
        FROM sqlite_schema, pragma_user_version`,
    );
}

it('runs only the migrations that the file lacks', () =>
    runOnNewFile(async (connection) => {
        await prepareConnection(connection, [FIRST_MIGRATION]);

        await prepareConnection(connection, [FIRST_MIGRATION, SECOND_MIGRATION]);

        expect(await readSchema(connection)).toEqual({ tableNames: 'first,second', version: 2 });
    }));

it('rolls a failed migration back as a whole', () =>
    runOnNewFile(async (connection) => {
        const migrations = [FIRST_MIGRATION, [...SECOND_MIGRATION, 'DROP TABLE missing']];

        await expect(prepareConnection(connection, migrations)).rejects.toMatchObject({
            message: 'no such table: missing',
        });

        expect(await readSchema(connection)).toEqual({ tableNames: 'first', version: 1 });
    }));

it('enables the WAL, full synchronization and foreign keys', () =>
    runOnNewFile(async (connection) => {
        await prepareConnection(connection, []);

        expect(
            await connection.getFirstRow(
                'SELECT * FROM pragma_journal_mode, pragma_synchronous, pragma_foreign_keys',
            ),
        ).toEqual({ journal_mode: 'wal', synchronous: 2, foreign_keys: 1 });
    }));
