import fs from 'node:fs';

import { screen } from '@testing-library/react-native';

import {
    createBackedUpLedger,
    inspectFile,
    PASSPHRASE,
    setPickedFile,
} from '../../../test/support/backups';
import { createLedger, createLedgerWithWorker } from '../../../test/support/createLedger';
import { findControl, renderApp, tap, typeText } from '../../../test/support/renderApp';

async function openRestore(ledger) {
    await renderApp(ledger);
    await tap('Settings');
    await tap(/^Restore a backup/);
}

async function openBackupFile(ledger, { passphrase = PASSPHRASE, settings } = {}) {
    ledger.adapters.documentPicker.pickedPath = (await createBackedUpLedger(settings)).backupPath;
    await openRestore(ledger);
    await tap('Choose backup file');
    await typeText('Passphrase', passphrase);
    await tap('Open backup');
}

async function listWorkerNames({ services }) {
    return (await services.workers.searchWorkers()).map((worker) => worker.name);
}

it('shows the date of the backup and its amounts in its own currency', async () => {
    await openBackupFile(await createLedger(), { settings: { currency: 'EUR' } });

    expect(await screen.findByText(/^Backup of 6 Apr 2027/)).toBeOnTheScreen();
    expect(screen.getByText('€1,000.00')).toBeOnTheScreen();
});

it('restores into an empty ledger and returns to Home in the language of the backup', async () => {
    await openBackupFile(await createLedger(), { settings: { locale: 'tr' } });

    await tap('Restore this backup');

    expect(await findControl('Puantaj al')).toBeOnTheScreen();
});

it('keeps the current records if the confirmation is cancelled', async () => {
    const ledger = await createLedgerWithWorker();
    await openBackupFile(ledger);
    await tap('Restore this backup');

    await tap('Cancel');

    expect(await listWorkerNames(ledger)).toEqual(['Ali']);
});

it('replaces the current records after the confirmation', async () => {
    const ledger = await createLedgerWithWorker();
    await openBackupFile(ledger);
    await tap('Restore this backup');

    await tap('Replace ledger');

    await findControl('Take attendance');
    expect(await listWorkerNames(ledger)).toEqual(['Şükrü Işık']);
});

it('says that nothing changed when the disk fills during the restore', async () => {
    const ledger = await createLedger();
    await openBackupFile(ledger);
    await findControl('Restore this backup');
    ledger.adapters.ledgerFile.onExecute = (sql) => {
        if (sql === 'COMMIT') {
            throw new Error('database or disk is full');
        }
    };

    await tap('Restore this backup');

    expect(await screen.findByText('Not restored. Your ledger is unchanged.')).toBeOnTheScreen();
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
});

it('stays on the screen while the restore runs', async () => {
    const ledger = await createLedger();
    await openBackupFile(ledger);
    await findControl('Restore this backup');
    ledger.adapters.keyStore.getKey = () => new Promise(() => {});
    await tap('Restore this backup');

    await tap('Back');

    expect(screen.getByText('Restoring…')).toBeOnTheScreen();
});

it('names a wrong passphrase beside its field', async () => {
    await openBackupFile(await createLedger(), { passphrase: 'another passphrase' });

    expect(await screen.findByText(/^The passphrase is wrong/)).toBeOnTheScreen();
});

it.each([
    ['a photo', 'IMG_2041.jpg', /^This is not a Kalfa backup/],
    ['a truncated file', 'kalfa-2027-04-06-0812.kalfa', /^This backup is incomplete/],
])('refuses %s before asking for a passphrase', async (_, fileName, message) => {
    const ledger = await createLedger();
    const { backupPath } = await createBackedUpLedger();
    setPickedFile(ledger, fileName, fs.readFileSync(backupPath).subarray(0, 10_000));
    await openRestore(ledger);

    await tap('Choose backup file');

    expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('applies the settings at the next launch if the app stopped after the commit', async () => {
    const ledger = await createLedger();
    const { backupPath } = await createBackedUpLedger({ locale: 'tr' });
    await ledger.services.restore.restoreBackup(await inspectFile(ledger, backupPath));

    await renderApp(ledger);

    expect(await findControl('Puantaj al')).toBeOnTheScreen();
});
