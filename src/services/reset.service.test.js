import fs from 'node:fs';

import { createBackedUpLedger, inspectFile, readLedgerFiles } from '../../test/support/backups';
import { createLedgerWithWorker, createWorker } from '../../test/support/createLedger';

async function countWorkers({ services }) {
    return (await services.ledger.loadLedgerOverview()).workerCount;
}

describe('startNewLedger', () => {
    /** The WAL holds commits, as after a crash. */
    async function createLockedLedger() {
        const ledger = await createLedgerWithWorker();
        const files = readLedgerFiles(ledger);
        await ledger.context.database.close();
        for (const [name, content] of Object.entries(files)) {
            fs.writeFileSync(ledger.adapters.ledgerFile.getPath(name), content, 'latin1');
        }
        return { ...ledger, files };
    }

    it('opens an empty ledger', async () => {
        const ledger = await createLockedLedger();

        await ledger.services.reset.startNewLedger();

        expect(await countWorkers(ledger)).toBe(0);
    });

    it('keeps the previous file and its WAL byte for byte', async () => {
        const ledger = await createLockedLedger();

        await ledger.services.reset.startNewLedger();

        expect(Object.keys(ledger.files)).toEqual(['kalfa.db', 'kalfa.db-wal']);
        expect(readLedgerFiles(ledger)).toEqual(ledger.files);
    });

    it('keeps the key of the previous file', async () => {
        const { adapters, services } = await createLockedLedger();
        const previousKey = await adapters.keyStore.getKey('kalfa.db');

        await services.reset.startNewLedger();

        expect(await adapters.keyStore.getKey('kalfa.db')).toBe(previousKey);
    });

    it('opens the newest of more than ten ledgers at the next launch', async () => {
        const ledger = await createLockedLedger();
        for (let index = 0; index < 10; index += 1) {
            await ledger.services.reset.startNewLedger();
        }
        await createWorker(ledger.services);
        await ledger.context.database.close();

        await ledger.services.ledger.openLedger();

        expect(await countWorkers(ledger)).toBe(1);
    });

    it('leaves the previous ledger current while the keychain is unreachable', async () => {
        const ledger = await createLockedLedger();
        ledger.adapters.keyStore.mode = 'unreachable';
        await expect(ledger.services.reset.startNewLedger()).rejects.toThrow(
            'KEYCHAIN_UNAVAILABLE',
        );
        ledger.adapters.keyStore.mode = 'available';

        await ledger.services.ledger.openLedger();

        expect(await countWorkers(ledger)).toBe(1);
    });
});

describe('deleteAllData', () => {
    it('opens an empty ledger', async () => {
        const ledger = await createLedgerWithWorker();

        await ledger.services.reset.deleteAllData();

        expect((await ledger.services.ledger.loadLedgerOverview()).isEmpty).toBe(true);
    });

    it('leaves no file but the new ledger, not even one that was set aside', async () => {
        const ledger = await createBackedUpLedger();
        await ledger.services.reset.startNewLedger();
        await inspectFile(ledger, ledger.backupPath);

        await ledger.services.reset.deleteAllData();

        await ledger.context.database.close();
        expect(await ledger.adapters.ledgerFile.listFileNames()).toEqual(['kalfa.db']);
    });

    it('destroys the keys of the deleted ledgers', async () => {
        const { adapters, services } = await createLedgerWithWorker();
        const firstKey = await adapters.keyStore.getKey('kalfa.db');
        await services.reset.startNewLedger();

        await services.reset.deleteAllData();

        expect(await adapters.keyStore.getKey('kalfa.db')).not.toBe(firstKey);
        expect(await adapters.keyStore.getKey('kalfa-1.db')).toBeNull();
    });

    it('cancels the notifications', async () => {
        const { adapters, services } = await createLedgerWithWorker();
        const reminder = { title: 'Payday', type: 'payment', repeat: 'daily' };
        await services.reminders.createReminder({ ...reminder, fireAt: '2027-04-07T09:00' });
        await services.reminders.syncNotifications();

        await services.reset.deleteAllData();

        expect(await adapters.notifier.listPendingIds()).toEqual([]);
    });

    it('returns the preferences to those of a first launch', async () => {
        const { context, services, site } = await createLedgerWithWorker();
        const initialState = context.settingsStore.getState();
        await services.settings.updateSettings({ currency: 'EUR', lockEnabled: true });
        await services.settings.setLastSiteId(site.id);

        await services.reset.deleteAllData();

        expect(context.settingsStore.getState()).toEqual(initialState);
    });

    it('keeps the ledger open and its app lock on if the file cannot be removed', async () => {
        const ledger = await createLedgerWithWorker();
        await ledger.services.settings.updateSettings({ lockEnabled: true });
        ledger.adapters.ledgerFile.removeFile = () => Promise.reject(new Error('EACCES'));

        await expect(ledger.services.reset.deleteAllData()).rejects.toThrow('EACCES');

        expect(await countWorkers(ledger)).toBe(1);
        expect(ledger.context.settingsStore.getState().settings.lockEnabled).toBe(true);
    });
});
