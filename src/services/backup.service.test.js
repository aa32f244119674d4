import fs from 'node:fs';

import { createBackedUpLedger, inspectFile, PASSPHRASE } from '../../test/support/backups';
import {
    addCash,
    createLedger,
    createLedgerWithWorker,
    saveEntry,
    TODAY,
} from '../../test/support/createLedger';
import { listRecordTables } from '../database/tableCopy';

const DAY_13 = '2027-04-19T23:00';
const DAY_14 = '2027-04-20T08:00';

async function backUpAndShare({ services }) {
    return services.backup.shareBackup(
        await services.backup.createBackup({ passphrase: PASSPHRASE }),
    );
}

async function isDueAt({ adapters, services }, time) {
    adapters.clock.setNow(time);
    return (await services.backup.loadBackupStatus()).isDue;
}

function executeSql({ context }, sql, parameters) {
    return context.database.runInTransaction((connection) => connection.execute(sql, parameters));
}

describe('createBackup', () => {
    it('writes no readable name and no SQLite header', async () => {
        const { backupPath } = await createBackedUpLedger();

        const content = fs.readFileSync(backupPath);

        expect(content.includes('Şükrü')).toBe(false);
        expect(content.includes('SQLite format')).toBe(false);
    });

    it('leaves one file among the exports', async () => {
        const { adapters, backupPath } = await createBackedUpLedger();

        expect(adapters.fileStore.listExports()).toEqual([backupPath]);
    });

    it.each(['1234567', '🧱🧱🧱🧱', '  abcdef  '])(
        'refuses the short passphrase "%s"',
        async (passphrase) => {
            const { services } = await createLedger();

            await expect(services.backup.createBackup({ passphrase })).rejects.toMatchObject({
                code: 'PASSPHRASE_TOO_SHORT',
            });
        },
    );

    it.each([
        ['of exactly 8 characters', '12345678', '12345678'],
        ['in another Unicode form', 'şantiye şefi', 'şantiye şefi'.normalize('NFD')],
        ['with a space appended', 'kırmızı tuğla', 'kırmızı tuğla '],
        ['with quotes', `it's "mine"; --`, `it's "mine"; --`],
    ])('accepts a passphrase %s', async (_, passphrase, typedPassphrase) => {
        const ledger = await createLedgerWithWorker();
        const { path } = await ledger.services.backup.createBackup({ passphrase });

        const { overview } = await inspectFile(ledger, path, typedPassphrase);

        expect(overview.workerCount).toBe(1);
    });

    it('treats a passphrase in raw key syntax as a passphrase', async () => {
        const ledger = await createLedger();
        const passphrase = `x'${'ab'.repeat(32)}'`;
        const { path } = await ledger.services.backup.createBackup({ passphrase });

        // As raw keys, the two spellings would be the same key.
        await expect(inspectFile(ledger, path, `x'${'AB'.repeat(32)}'`)).rejects.toMatchObject({
            code: 'BACKUP_UNDECRYPTABLE',
        });
    });

    describe('on a full disk', () => {
        async function failBackup() {
            const ledger = await createLedgerWithWorker();
            ledger.adapters.ledgerFile.onExecute = (sql) => {
                if (sql === 'COMMIT') {
                    throw new Error('database or disk is full');
                }
            };
            await expect(backUpAndShare(ledger)).rejects.toThrow('disk is full');
            ledger.adapters.ledgerFile.onExecute = null;
            return ledger;
        }

        it('leaves no partial file', async () => {
            const { adapters } = await failBackup();

            expect(adapters.fileStore.listExports()).toEqual([]);
        });

        it('works again once there is space', async () => {
            expect(await backUpAndShare(await failBackup())).toBe(true);
        });
    });
});

describe('loadBackupStatus', () => {
    it('is never due for a ledger with no records', async () => {
        expect(await isDueAt(await createLedger(), DAY_14)).toBe(false);
    });

    it('becomes due on the 14th day of a ledger that has no backup', async () => {
        const ledger = await createLedgerWithWorker();

        expect([await isDueAt(ledger, DAY_13), await isDueAt(ledger, DAY_14)]).toEqual([
            false,
            true,
        ]);
    });

    it('is not due while nothing has changed since the backup', async () => {
        const ledger = await createLedgerWithWorker();
        await backUpAndShare(ledger);

        expect(await isDueAt(ledger, DAY_14)).toBe(false);
    });

    it('counts the 14 days from the last backup', async () => {
        const ledger = await createLedgerWithWorker({}, { now: '2027-03-01T08:00' });
        ledger.adapters.clock.setNow(`${TODAY}T08:00`);
        await backUpAndShare(ledger);
        await saveEntry(ledger.services, ledger.worker, TODAY);

        expect([await isDueAt(ledger, DAY_13), await isDueAt(ledger, DAY_14)]).toEqual([
            false,
            true,
        ]);
    });

    it('stays due after a cancelled share sheet', async () => {
        const ledger = await createLedgerWithWorker();
        ledger.adapters.clock.setNow(DAY_14);
        ledger.adapters.shareSheet.mode = 'cancelled';

        await backUpAndShare(ledger);

        expect(await isDueAt(ledger, DAY_14)).toBe(true);
    });

    it('counts a change between writing and sharing the file', async () => {
        const { services } = await createLedgerWithWorker();
        const backup = await services.backup.createBackup({ passphrase: PASSPHRASE });
        await addCash(services, 'income', 100);

        await services.backup.shareBackup(backup);

        expect((await services.backup.loadBackupStatus()).hasChanges).toBe(true);
    });

    it('does not count cached weather as a change', async () => {
        const ledger = await createLedgerWithWorker();
        await backUpAndShare(ledger);

        await executeSql(
            ledger,
            "INSERT INTO day_logs (id, siteId, date, weatherCode) VALUES ('log', ?, ?, 61)",
            [ledger.site.id, TODAY],
        );
        await executeSql(ledger, 'UPDATE day_logs SET weatherCode = 63');

        expect(await isDueAt(ledger, DAY_14)).toBe(false);
    });

    it('does not count an acknowledged notification as a change', async () => {
        const ledger = await createLedger();
        await ledger.services.reminders.createReminder({
            title: 'Payday',
            type: 'payment',
            fireAt: '2027-04-07T09:00',
            repeat: 'weekly',
        });
        await backUpAndShare(ledger);

        await executeSql(ledger, 'UPDATE reminders SET acknowledgedAt = acknowledgedAt + 1');

        expect(await isDueAt(ledger, DAY_14)).toBe(false);
    });

    it('tracks every table that the user writes', async () => {
        const ledger = await createLedger();
        const triggers = await executeSql(
            ledger,
            "SELECT tbl_name FROM sqlite_schema WHERE name GLOB 'track_*'",
        );

        const untrackedNames = (await ledger.context.database.runExclusive(listRecordTables))
            .map((table) => table.name)
            .filter((name) => !triggers.some((trigger) => trigger.tbl_name === name));

        expect(untrackedNames).toEqual(['history_events', 'metadata']);
    });
});
