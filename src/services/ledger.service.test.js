import fs from 'node:fs';

import { readLedgerFiles } from '../../test/support/backups';
import {
    addCash,
    createLedger,
    createLedgerWithWorker,
    createTestAdapters,
    createUnopenedLedger,
    createWorker,
    saveEntry,
    TODAY,
} from '../../test/support/createLedger';

async function createClosedLedger() {
    const ledger = await createLedgerWithWorker();
    await ledger.context.database.close();
    return ledger;
}

describe('the ledger file', () => {
    it.each(['kalfa.db', 'kalfa.db-wal'])('holds no readable worker name in %s', async (name) => {
        const ledger = await createLedgerWithWorker({ name: 'Checkpointed Mustafa' });
        await ledger.context.database.runExclusive((connection) =>
            connection.execute('PRAGMA wal_checkpoint(TRUNCATE)'),
        );
        await createWorker(ledger.services, { name: 'Logged Mustafa' });

        const content = readLedgerFiles(ledger)[name];

        expect(content.length).toBeGreaterThan(4096);
        expect(content).not.toMatch(/mustafa|SQLite format/i);
    });

    it('does not open with another key', async () => {
        const { adapters, services } = await createClosedLedger();
        await adapters.keyStore.setKey(adapters.idGenerator.generateKey(), 'kalfa.db');

        await expect(services.ledger.openLedger()).rejects.toMatchObject({
            message: 'file is not a database',
        });
    });
});

describe('openLedger', () => {
    it.each([
        ['keyMissing', 'KEY_MISSING'],
        ['unreachable', 'KEYCHAIN_UNAVAILABLE'],
    ])('leaves the file as it was in the keychain mode %s', async (mode, code) => {
        const ledger = await createClosedLedger();
        const filesBefore = readLedgerFiles(ledger);
        ledger.adapters.keyStore.mode = mode;

        await expect(ledger.services.ledger.openLedger()).rejects.toMatchObject({ code });

        expect(readLedgerFiles(ledger)).toEqual(filesBefore);
    });

    it('opens the same records once the keychain answers again', async () => {
        const { adapters, services } = await createClosedLedger();
        adapters.keyStore.mode = 'unreachable';
        await expect(services.ledger.openLedger()).rejects.toThrow();
        adapters.keyStore.mode = 'available';

        await services.ledger.openLedger();

        expect((await services.ledger.loadLedgerOverview()).workerCount).toBe(1);
    });

    it('creates no file if the keychain does not keep the new key', async () => {
        const { adapters, services } = createUnopenedLedger(createTestAdapters());
        adapters.keyStore.setKey = async () => {};

        await expect(services.ledger.openLedger()).rejects.toMatchObject({
            code: 'KEYCHAIN_UNAVAILABLE',
        });

        expect(fs.existsSync(adapters.ledgerFile.filePath)).toBe(false);
    });

    it('refuses a ledger of a newer version and leaves it untouched', async () => {
        const ledger = await createLedger();
        const { database } = ledger.context;
        await database.runExclusive((connection) =>
            connection.execute('PRAGMA user_version = 999'),
        );
        await database.close();
        const filesBefore = readLedgerFiles(ledger);

        await expect(ledger.services.ledger.openLedger()).rejects.toMatchObject({
            code: 'LEDGER_TOO_NEW',
        });

        expect(readLedgerFiles(ledger)).toEqual(filesBefore);
    });
});

describe('loadLedgerOverview', () => {
    it('does not offset what is owed to one worker against the debt of another', async () => {
        const { services, worker } = await createLedgerWithWorker();
        const debtor = await createWorker(services, { name: 'Veli' });
        await saveEntry(services, worker, TODAY);
        await addCash(services, 'advance', 40_000, { workerId: debtor.id });

        expect(await services.ledger.loadLedgerOverview()).toMatchObject({
            owedWorkerCount: 1,
            owedToWorkersMinorUnits: 100_000,
            owedByWorkersMinorUnits: 40_000,
        });
    });

    it('does not call a ledger with only a scheduled transaction empty', async () => {
        const { services } = await createLedger();
        await addCash(services, 'expense', 100, { date: '2027-05-01' });

        expect((await services.ledger.loadLedgerOverview()).isEmpty).toBe(false);
    });
});
