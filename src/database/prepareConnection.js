// Configures a new connection and migrates its schema.
import { LedgerError } from '../domain/errors';
import { runTransaction } from './createDatabase';
import { MIGRATIONS } from './migrations';

const PRAGMAS = [
    'PRAGMA main.journal_mode = WAL',
    // In bytes. A restore grows the WAL to the size of the ledger, and it shrinks back to this.
    'PRAGMA journal_size_limit = 8388608',
    'PRAGMA synchronous = FULL',
    'PRAGMA foreign_keys = ON',
    // Temporary files are not encrypted.
    'PRAGMA temp_store = MEMORY',
    // In KiB. A cached page needs no decryption.
    'PRAGMA cache_size = -16384',
];

/** `migrations[n]` holds the statements that turn format version n into n + 1. */
export async function migrateSchema(connection, migrations, storedVersion) {
    for (let version = storedVersion; version < migrations.length; version += 1) {
        await runTransaction(connection, async () => {
            for (const statement of migrations[version]) {
                await connection.execute(statement);
            }
            await connection.execute(`PRAGMA user_version = ${version + 1}`);
        });
    }
}

export async function prepareConnection(connection, migrations = MIGRATIONS) {
    // The first read also proves the key, and comes before any statement that writes.
    const { user_version: storedVersion } = await connection.getFirstRow('PRAGMA user_version');
    if (storedVersion > migrations.length) {
        throw new LedgerError(
            'LEDGER_TOO_NEW',
            `user_version ${storedVersion} exceeds the supported version ${migrations.length}`,
        );
    }
    for (const pragma of PRAGMAS) {
        await connection.execute(pragma);
    }
    await migrateSchema(connection, migrations, storedVersion);
}
