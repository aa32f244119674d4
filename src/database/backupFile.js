// Writes and reads the backup format, which docs/data-and-security.md describes.
import { LedgerError } from '../domain/errors';
import { manifestSchema } from '../domain/schemas/backup';
import { runTransaction } from './createDatabase';
import { FORMAT_VERSION, MIGRATIONS } from './migrations';
import { migrateSchema, prepareConnection } from './prepareConnection';
import { copyRows, listRecordTables } from './tableCopy';

/** SQLCipher 4 writes pages of this size. */
export const PAGE_BYTE_COUNT = 4096;

// `KLFA` in ASCII.
const APPLICATION_ID = 0x4b4c4641;
// Without a prefix, SQLCipher would take the passphrase x'<64 hexadecimal digits>' as a raw key.
const KEY_PREFIX = 'kalfa:';
const MANIFEST_TABLE = { name: 'backup_manifest', columns: ['createdAt', 'settings'] };
const STORAGE_ERROR_PATTERN = /disk is full|disk I\/O error|unable to open|out of memory/i;

function attachBackup(connection, { path, passphrase }) {
    return connection.execute('ATTACH DATABASE ? AS backup KEY ?', [path, KEY_PREFIX + passphrase]);
}

function formatTableDefinition({ name, columns }) {
    return `${name} (${columns})`;
}

/** Copies the records into a new file at `path`. `manifest` is `{ createdAt, settings }`. */
export async function writeBackupFile(connection, { path, passphrase, manifest }) {
    const tables = await listRecordTables(connection);
    await attachBackup(connection, { path, passphrase });
    try {
        await runTransaction(connection, async () => {
            await connection.execute(`PRAGMA backup.application_id = ${APPLICATION_ID}`);
            await connection.execute(`PRAGMA backup.user_version = ${FORMAT_VERSION}`);
            for (const table of [MANIFEST_TABLE, ...tables]) {
                await connection.execute(`CREATE TABLE backup.${formatTableDefinition(table)}`);
            }
            await connection.execute('INSERT INTO backup.backup_manifest VALUES (?, ?)', [
                manifest.createdAt,
                JSON.stringify(manifest.settings),
            ]);
            for (const table of tables) {
                await copyRows(connection, table, {
                    from: 'main',
                    to: 'backup',
                    isOrderedById: true,
                });
            }
        });
    } finally {
        await connection.execute('DETACH DATABASE backup');
    }
}

/** Runs `read`, and attributes any failure to the file unless the storage caused it. */
async function readUntrustedFile(read) {
    try {
        return await read();
    } catch (error) {
        if (error instanceof LedgerError || STORAGE_ERROR_PATTERN.test(error.message)) {
            throw error;
        }
        // If page 1 fails authentication, a wrong passphrase and a foreign file look the same.
        if (/not a database/i.test(error.message)) {
            throw new LedgerError('BACKUP_UNDECRYPTABLE', error.message, { field: 'passphrase' });
        }
        throw new LedgerError('BACKUP_DAMAGED', error.message);
    }
}

/** Returns the format version of the attached backup. */
async function validateHeader(connection, byteCount, supportedVersion) {
    const getPragma = async (name) => (await connection.getFirstRow(`PRAGMA backup.${name}`))[name];
    const applicationId = await getPragma('application_id');
    const version = await getPragma('user_version');
    if (applicationId !== APPLICATION_ID || version < 1) {
        throw new LedgerError(
            'BACKUP_NOT_RECOGNIZED',
            `application_id=${applicationId}, user_version=${version}`,
        );
    }
    if (version > supportedVersion) {
        throw new LedgerError(
            'BACKUP_TOO_NEW',
            `user_version ${version} exceeds the supported version ${supportedVersion}`,
        );
    }
    const pageCount = await getPragma('page_count');
    if (pageCount * PAGE_BYTE_COUNT !== byteCount) {
        throw new LedgerError('BACKUP_DAMAGED', `page_count=${pageCount}, byteCount=${byteCount}`);
    }
    return version;
}

/** Only bare tables pass, so no view, trigger or column expression of the file can ever run. */
async function validateSchema(connection, tables) {
    const objects = await connection.execute('SELECT sql FROM backup.sqlite_schema');
    const actualStatements = objects.map(({ sql }) => sql).sort();
    const expectedStatements = [MANIFEST_TABLE, ...tables]
        .map((table) => `CREATE TABLE ${formatTableDefinition(table)}`)
        .sort();
    if (JSON.stringify(actualStatements) !== JSON.stringify(expectedStatements)) {
        throw new LedgerError('BACKUP_DAMAGED', 'the schema differs from that of its user_version');
    }
}

async function readManifest(connection) {
    const row = await connection.getFirstRow('SELECT * FROM backup.backup_manifest');
    return manifestSchema.parse({ createdAt: row.createdAt, settings: JSON.parse(row.settings) });
}

/** Reading authenticates each page, and inserting checks each constraint and fills the summaries. */
function importRecords(connection, tables) {
    return runTransaction(connection, async () => {
        await connection.execute('PRAGMA defer_foreign_keys = ON');
        for (const table of tables) {
            await copyRows(connection, table, { from: 'backup', to: 'main' });
        }
    });
}

/**
 * Turns the empty database of `connection` into a current ledger with the backup's records, and
 * returns the manifest. The records enter the schema of their own format version, and then pass
 * through the same migrations as a ledger of that version.
 */
export async function readBackupFile(connection, file, migrations = MIGRATIONS) {
    const version = await readUntrustedFile(async () => {
        await attachBackup(connection, file);
        return validateHeader(connection, file.byteCount, migrations.length);
    });
    await prepareConnection(connection, migrations.slice(0, version));
    // The file may be renamed, so it must hold every commit. op-sqlite can leave a WAL at close.
    await connection.execute('PRAGMA main.journal_mode = DELETE');
    const tables = await listRecordTables(connection);
    const manifest = await readUntrustedFile(async () => {
        await validateSchema(connection, tables);
        await importRecords(connection, tables);
        return readManifest(connection);
    });
    await connection.execute('DETACH DATABASE backup');
    await migrateSchema(connection, migrations, version);
    return manifest;
}
