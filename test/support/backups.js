// Short ways to make, alter and restore a backup file in a test.
import fs from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3-multiple-ciphers';

import { createLedgerWithWorker, dumpTables, saveEntry, TODAY } from './createLedger';

export const PASSPHRASE = 'kırmızı tuğla 42';
const BACKUP_STATE_KEYS = ['createdAt', 'lastBackupAt', 'unchangedSince'];

/** Returns a ledger in which Şükrü Işık has earned 1,000.00, with the path of its backup. */
export async function createBackedUpLedger(settings = {}) {
    const ledger = await createLedgerWithWorker({ name: 'Şükrü Işık' });
    await saveEntry(ledger.services, ledger.worker, TODAY);
    await ledger.services.settings.updateSettings(settings);
    const backup = await ledger.services.backup.createBackup({ passphrase: PASSPHRASE });
    return { ...ledger, backupPath: backup.path };
}

export function inspectFile({ services }, filePath, passphrase = PASSPHRASE) {
    return services.restore.inspectBackup({ path: filePath, passphrase });
}

/** Runs every step of a restore, the launch steps included. */
export async function restoreFile(ledger, filePath, options) {
    const { services } = ledger;
    await services.restore.restoreBackup(await inspectFile(ledger, filePath), options);
    await services.ledger.openLedger();
    await services.restore.finishRestore();
}

/** Edits the backup as someone who knows its passphrase could. */
export function editBackup(filePath, sql) {
    const database = new Database(filePath);
    database.pragma("cipher = 'sqlcipher'");
    database.pragma('legacy = 4');
    database.pragma(`key = 'kalfa:${PASSPHRASE}'`);
    database.exec(sql);
    database.close();
}

/** Writes a file beside the ledger, and has the picker return it. */
export function setPickedFile({ adapters }, fileName, content) {
    const filePath = adapters.ledgerFile.getPath(fileName);
    fs.writeFileSync(filePath, content);
    adapters.documentPicker.pickedPath = filePath;
    return filePath;
}

/** Returns the contents of the first ledger's file and of its WAL, by file name. */
export function readLedgerFiles({ adapters }) {
    const { filePath } = adapters.ledgerFile;
    return Object.fromEntries(
        [filePath, `${filePath}-wal`]
            .filter((candidate) => fs.existsSync(candidate))
            .map((candidate) => [path.basename(candidate), fs.readFileSync(candidate, 'latin1')]),
    );
}

/**
 * Like dumpTables, without what a restore legitimately changes: the backup times, and summary rows
 * whose records are all deleted.
 */
export async function dumpRecords(context) {
    const hasValue = (row) =>
        Object.values(row).some((value) => typeof value === 'number' && value !== 0);
    const tables = await dumpTables(context);
    for (const name of Object.keys(tables).filter((key) => key.endsWith('_summaries'))) {
        tables[name] = tables[name].filter(hasValue);
    }
    tables.metadata = tables.metadata.filter(({ key }) => !BACKUP_STATE_KEYS.includes(key));
    return tables;
}
