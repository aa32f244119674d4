import fs from 'node:fs';

import fc from 'fast-check';

import {
    createBackedUpLedger,
    dumpRecords,
    editBackup,
    inspectFile,
    PASSPHRASE,
    readLedgerFiles,
    restoreFile,
    setPickedFile,
} from '../../test/support/backups';
import { runCleanups } from '../../test/support/cleanups';
import {
    addCash,
    createLedger,
    createLedgerWithWorker,
    createUnopenedLedger,
    dumpTables,
    saveEntry,
    TODAY,
} from '../../test/support/createLedger';
import { findInvariantViolations } from '../../test/support/invariants';
import {
    applyOperations,
    createCrew,
    operationsArbitrary,
} from '../../test/support/randomOperations';
import { PAGE_BYTE_COUNT } from '../database/backupFile';

const REMINDER = { title: 'Payday', type: 'payment', fireAt: '2027-04-07T09:00', repeat: 'none' };

function flipByte(filePath, offset) {
    const content = fs.readFileSync(filePath);
    content[offset] = 255 - content[offset];
    fs.writeFileSync(filePath, content);
}

async function listStagedFiles({ adapters }) {
    return (await adapters.ledgerFile.listFileNames()).filter((name) => name.startsWith('staged'));
}

async function dumpLedger(context) {
    const schema = await context.database.runExclusive((connection) =>
        connection.execute('SELECT sql FROM sqlite_schema ORDER BY name'),
    );
    return { schema, tables: await dumpTables(context) };
}

describe('pickBackupFile', () => {
    it('resolves null if the user cancels', async () => {
        const { services } = await createLedger();

        expect(await services.restore.pickBackupFile()).toBeNull();
    });

    it.each([
        ['a photo', 'IMG_2041.jpg', 5000, 'BACKUP_NOT_RECOGNIZED'],
        ['a truncated backup', 'kalfa.kalfa', PAGE_BYTE_COUNT + 1, 'BACKUP_DAMAGED'],
        ['an empty backup', 'kalfa.kalfa', 0, 'BACKUP_DAMAGED'],
        ['a file over 1 GB', 'kalfa.kalfa', 1024 ** 3 + PAGE_BYTE_COUNT, 'BACKUP_TOO_LARGE'],
    ])('refuses %s without copying it', async (_, fileName, byteCount, code) => {
        const ledger = await createLedger();
        fs.truncateSync(setPickedFile(ledger, fileName, ''), byteCount);

        await expect(ledger.services.restore.pickBackupFile()).rejects.toMatchObject({ code });
        expect(ledger.adapters.fileStore.listExports()).toEqual([]);
    });

    it('checks the size of the copy if the picker reports none', async () => {
        const ledger = await createLedger();
        const uri = setPickedFile(ledger, 'IMG_2041.jpg', 'JFIF');
        ledger.adapters.documentPicker.pickFile = async () => ({ uri, name: '', byteCount: null });

        await expect(ledger.services.restore.pickBackupFile()).rejects.toMatchObject({
            code: 'BACKUP_NOT_RECOGNIZED',
        });
    });
});

describe('inspectBackup', () => {
    it('returns what the backup holds', async () => {
        const source = await createLedgerWithWorker();
        await saveEntry(source.services, source.worker, TODAY);
        await addCash(source.services, 'income', 500_000);
        await addCash(source.services, 'advance', 30_000, { workerId: source.worker.id });
        const backup = await source.services.backup.createBackup({ passphrase: PASSPHRASE });

        expect(await inspectFile(await createLedger(), backup.path)).toMatchObject({
            createdAt: backup.createdAt,
            overview: {
                siteCount: 1,
                workerCount: 1,
                entryCount: 1,
                cashBalanceMinorUnits: 470_000,
                owedToWorkersMinorUnits: 70_000,
            },
        });
    });

    it('stages no readable name on the disk', async () => {
        const ledger = await createBackedUpLedger();

        const { stagedLedger } = await inspectFile(ledger, ledger.backupPath);

        const stagedPath = ledger.adapters.ledgerFile.getPath(stagedLedger.fileName);
        expect(fs.readFileSync(stagedPath).includes('Şükrü')).toBe(false);
    });

    it('refuses a wrong passphrase', async () => {
        const ledger = await createBackedUpLedger();

        await expect(inspectFile(ledger, ledger.backupPath, 'wrong')).rejects.toMatchObject({
            code: 'BACKUP_UNDECRYPTABLE',
        });
    });

    const getSize = (path) => fs.statSync(path).size;
    const runSql = (sql) => (path) => editBackup(path, sql);
    const REFUSED_FILES = {
        BACKUP_UNDECRYPTABLE: {
            'another file of whole pages': (path) => fs.writeFileSync(path, 'JFIF'.repeat(2048)),
        },
        BACKUP_NOT_RECOGNIZED: { 'a database of another app': runSql('PRAGMA application_id = 7') },
        BACKUP_TOO_NEW: { 'a newer format version': runSql('PRAGMA user_version = 999') },
        BACKUP_DAMAGED: {
            'a missing last page': (path) => fs.truncateSync(path, getSize(path) - PAGE_BYTE_COUNT),
            'an appended page': (path) => fs.appendFileSync(path, ' '.repeat(PAGE_BYTE_COUNT)),
            'an altered byte': (path) => flipByte(path, getSize(path) - 1000),
            'a missing table': runSql('DROP TABLE reminders'),
            'a view in place of a table': runSql(
                'ALTER TABLE workers RENAME TO other; CREATE VIEW workers AS SELECT * FROM other',
            ),
            'a trigger': runSql('CREATE TRIGGER extra AFTER INSERT ON sites BEGIN SELECT 1; END'),
            'a generated column': runSql(
                'ALTER TABLE workers DROP notes; ALTER TABLE workers ADD notes AS (upper(name))',
            ),
            'a negative amount': runSql('UPDATE attendance_entries SET amountMinorUnits = -1'),
            'an entry without its worker': runSql('DELETE FROM workers'),
            'invalid settings': runSql(`UPDATE backup_manifest SET settings = '{"locale":1}'`),
        },
    };

    it.each(
        Object.entries(REFUSED_FILES).flatMap(([code, cases]) =>
            Object.entries(cases).map(([title, alterFile]) => ({ title, code, alterFile })),
        ),
    )('refuses $title with $code, and changes nothing', async ({ code, alterFile }) => {
        const ledger = await createBackedUpLedger();
        const filesBefore = readLedgerFiles(ledger);
        alterFile(ledger.backupPath);

        await expect(inspectFile(ledger, ledger.backupPath)).rejects.toMatchObject({ code });
        expect(readLedgerFiles(ledger)).toEqual(filesBefore);
        expect(await listStagedFiles(ledger)).toEqual([]);
    });

    it('reports a full disk as such, not as a damaged file', async () => {
        const ledger = await createBackedUpLedger();
        ledger.adapters.ledgerFile.onExecute = (sql) => {
            if (sql.startsWith('INSERT INTO main.')) {
                throw new Error('database or disk is full');
            }
        };

        await expect(inspectFile(ledger, ledger.backupPath)).rejects.toThrow(/^database or disk/);
    });
});

describe('restoreBackup', () => {
    it('reproduces every row under a different device key', async () => {
        const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
            const source = await createLedger();
            await applyOperations(source, await createCrew(source.services), operations);
            await source.services.reminders.createReminder(REMINDER);
            const { path } = await source.services.backup.createBackup({ passphrase: PASSPHRASE });
            const target = await createLedgerWithWorker();

            await restoreFile(target, path);

            expect(await target.adapters.keyStore.getKey()).not.toBe(
                await source.adapters.keyStore.getKey(),
            );
            expect(await dumpRecords(target.context)).toEqual(await dumpRecords(source.context));
            expect(await findInvariantViolations(target.context)).toEqual([]);
        });

        await fc.assert(property.afterEach(runCleanups), { seed: 6, numRuns: 12 });
    }, 180_000);

    it('keeps the summaries correct for writes after a restore', async () => {
        const source = await createBackedUpLedger();
        const target = await createLedger();
        await restoreFile(target, source.backupPath);

        await saveEntry(target.services, source.worker, '2027-04-05');

        expect(await findInvariantViolations(target.context)).toEqual([]);
    });

    it('counts the restored ledger as backed up', async () => {
        const target = await createLedgerWithWorker();

        await restoreFile(target, (await createBackedUpLedger()).backupPath);

        expect((await target.services.backup.loadBackupStatus()).hasChanges).toBe(false);
    });

    it('leaves the ledger unchanged when any one of its SQL statements fails', async () => {
        const target = await createLedgerWithWorker();
        const { ledgerFile } = target.adapters;
        const inspection = await inspectFile(target, (await createBackedUpLedger()).backupPath);
        const ledgerBefore = await dumpLedger(target.context);

        /** Resolves false once `failingIndex` is past the last statement. */
        async function failStatement(failingIndex) {
            let statementCount = 0;
            ledgerFile.onExecute = () => {
                if (statementCount++ === failingIndex) {
                    throw new Error('disk I/O error');
                }
            };
            const error = await target.services.restore.restoreBackup(inspection).catch((e) => e);
            ledgerFile.onExecute = null;
            expect(error?.message).toBe(
                statementCount > failingIndex ? 'disk I/O error' : undefined,
            );
            return Boolean(error);
        }

        let failingIndex = 0;
        for (; await failStatement(failingIndex); failingIndex += 1) {
            expect(await dumpLedger(target.context)).toEqual(ledgerBefore);
        }
        expect(failingIndex).toBeGreaterThan(Object.keys(ledgerBefore.tables).length);
    }, 180_000);

    it('restores beside a ledger that opens but has a damaged page', async () => {
        const ledger = await createBackedUpLedger();
        const recordsBefore = await dumpRecords(ledger.context);
        const { rootpage: pageNumber } = await ledger.context.database.runExclusive((connection) =>
            connection.getFirstRow("SELECT rootpage FROM sqlite_schema WHERE name = 'workers'"),
        );
        await ledger.context.database.close();
        flipByte(ledger.adapters.ledgerFile.filePath, pageNumber * PAGE_BYTE_COUNT - 1000);
        await ledger.services.ledger.openLedger();

        await restoreFile(ledger, ledger.backupPath);

        expect(await dumpRecords(ledger.context)).toEqual(recordsBefore);
    });

    describe('with an empty keychain', () => {
        async function createLockedLedger() {
            const source = await createBackedUpLedger();
            const dashboard = await source.services.dashboard.loadDashboard();
            await source.context.database.close();
            await source.adapters.keyStore.removeKey('kalfa.db');
            return { ...source, ...createUnopenedLedger(source.adapters), dashboard };
        }

        it('restores every total', async () => {
            const ledger = await createLockedLedger();

            await restoreFile(ledger, ledger.backupPath, { isLedgerLocked: true });

            expect(await ledger.services.dashboard.loadDashboard()).toEqual(ledger.dashboard);
        });

        it('keeps the unreadable file as it was', async () => {
            const ledger = await createLockedLedger();
            const filesBefore = readLedgerFiles(ledger);

            await restoreFile(ledger, ledger.backupPath, { isLedgerLocked: true });

            expect(readLedgerFiles(ledger)).toEqual(filesBefore);
        });

        it('stays locked if the new key cannot be stored', async () => {
            const ledger = await createLockedLedger();
            ledger.adapters.keyStore.mode = 'unreachable';

            await expect(
                restoreFile(ledger, ledger.backupPath, { isLedgerLocked: true }),
            ).rejects.toMatchObject({ code: 'KEYCHAIN_UNAVAILABLE' });

            ledger.adapters.keyStore.mode = 'available';
            await expect(ledger.services.ledger.openLedger()).rejects.toMatchObject({
                code: 'KEY_MISSING',
            });
        });
    });
});

describe('finishRestore', () => {
    const getSettings = ({ context }) => context.settingsStore.getState().settings;

    it('applies the settings of the backup', async () => {
        const settings = { currency: 'EUR', locale: 'tr', lockEnabled: true };
        const target = await createLedger();

        await restoreFile(target, (await createBackedUpLedger(settings)).backupPath);

        expect(getSettings(target)).toMatchObject(settings);
    });

    it('turns a restored app lock off on a phone with no credential', async () => {
        const target = await createLedger();
        target.adapters.biometrics.mode = 'noCredential';

        await restoreFile(target, (await createBackedUpLedger({ lockEnabled: true })).backupPath);

        expect(getSettings(target).lockEnabled).toBe(false);
    });

    it("keeps the phone's app lock when the backup has none", async () => {
        const target = await createLedger();
        await target.services.settings.updateSettings({ lockEnabled: true });

        await restoreFile(target, (await createBackedUpLedger()).backupPath);

        expect(getSettings(target).lockEnabled).toBe(true);
    });

    it('applies the settings only once', async () => {
        const target = await createLedger();
        await restoreFile(target, (await createBackedUpLedger({ currency: 'EUR' })).backupPath);
        await target.services.settings.updateSettings({ currency: 'USD' });

        await target.services.restore.finishRestore();

        expect(getSettings(target).currency).toBe('USD');
    });

    it('replaces the notifications with those of the restored reminders', async () => {
        const source = await createLedger();
        await source.services.reminders.createReminder(REMINDER);
        await source.services.reminders.syncNotifications();
        const { path } = await source.services.backup.createBackup({ passphrase: PASSPHRASE });
        const target = await createLedger();
        await target.services.reminders.createReminder({ ...REMINDER, title: 'Replaced' });
        await target.services.reminders.syncNotifications();

        await restoreFile(target, path);

        const expectedIds = await source.adapters.notifier.listPendingIds();
        expect(expectedIds).toHaveLength(1);
        expect(await target.adapters.notifier.listPendingIds()).toEqual(expectedIds);
    });

    it('removes the staged ledger of an abandoned restore', async () => {
        const ledger = await createBackedUpLedger();
        await inspectFile(ledger, ledger.backupPath);

        await ledger.services.restore.finishRestore();

        expect(await listStagedFiles(ledger)).toEqual([]);
    });
});
