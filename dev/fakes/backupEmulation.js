// Emulates SQLCipher's passphrase-protected files, which the web build lacks. The backup is
// attached in memory, and kept in `fileStore` as unencrypted JSON. A phone cannot read it.
import { PAGE_BYTE_COUNT } from '../../src/database/backupFile';

const PRAGMA_NAMES = ['application_id', 'user_version'];

/** Pads to whole pages, like a real backup. */
export function serializeBackup(backup) {
    const blob = new Blob([JSON.stringify(backup)]);
    return new Blob([blob, ' '.repeat(PAGE_BYTE_COUNT - (blob.size % PAGE_BYTE_COUNT))]);
}

async function exportBackup(execute, key) {
    const backup = { key, tables: await execute('SELECT name, sql FROM backup.sqlite_schema') };
    for (const name of PRAGMA_NAMES) {
        Object.assign(backup, ...(await execute(`PRAGMA backup.${name}`)));
    }
    for (const table of backup.tables) {
        table.rows = (await execute(`SELECT * FROM backup.${table.name}`)).map(Object.values);
    }
    return serializeBackup(backup);
}

async function parseBackup(blob, key) {
    const text = await blob.text();
    if (!text.startsWith(`{"key":${JSON.stringify(key)},`)) {
        throw new Error('file is not a database');
    }
    return JSON.parse(text);
}

async function importBackup(execute, backup) {
    for (const name of PRAGMA_NAMES) {
        await execute(`PRAGMA backup.${name} = ${Number(backup[name])}`);
    }
    for (const { name, sql, rows } of backup.tables) {
        await execute(sql.replace('CREATE TABLE ', 'CREATE TABLE backup.'));
        const values = sql.split(',').map((_, index) => `value ->> ${index}`);
        await execute(`INSERT INTO backup.${name} SELECT ${values} FROM json_each(?)`, [
            JSON.stringify(rows),
        ]);
    }
}

/** Wraps a driver's `execute`. */
export function addBackupEmulation(execute, fileStore) {
    let attachment = null;

    async function attachBackup(path, key) {
        attachment = { path, key, blob: fileStore.files.get(path) };
        await execute("ATTACH DATABASE ':memory:' AS backup");
        if (attachment.blob) {
            await importBackup(execute, await parseBackup(attachment.blob, key));
        }
    }

    async function detachBackup() {
        const blob = attachment.blob ?? (await exportBackup(execute, attachment.key));
        await execute('DETACH DATABASE backup');
        await fileStore.writeBlob(attachment.path, blob);
    }

    return async (sql, parameters) => {
        switch (sql) {
            case 'ATTACH DATABASE ? AS backup KEY ?':
                await attachBackup(...parameters);
                return [];
            case 'DETACH DATABASE backup':
                await detachBackup();
                return [];
            case 'PRAGMA backup.page_count':
                return [{ page_count: attachment.blob.size / PAGE_BYTE_COUNT }];
            default:
                return execute(sql, parameters);
        }
    };
}
