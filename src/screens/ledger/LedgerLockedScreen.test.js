import { screen } from '@testing-library/react-native';

import { createBackedUpLedger, PASSPHRASE } from '../../../test/support/backups';
import { createLedger, createLedgerWithWorker } from '../../../test/support/createLedger';
import { findControl, renderApp, tap, typeText } from '../../../test/support/renderApp';

async function launchLocked(keyStoreMode) {
    const ledger = await createLedgerWithWorker();
    ledger.adapters.keyStore.mode = keyStoreMode;
    await renderApp(ledger);
    await screen.findByText('Your ledger is locked');
    return ledger;
}

it.each([
    ['keyMissing', 'The key to your ledger is no longer on this phone.'],
    ['unreachable', /key storage did not answer/],
])('names the cause in the keychain mode %s', async (mode, message) => {
    await launchLocked(mode);

    expect(screen.getByText(message)).toBeOnTheScreen();
});

it('opens the ledger on Retry once the keychain answers', async () => {
    const { adapters } = await launchLocked('unreachable');
    adapters.keyStore.mode = 'available';

    await tap('Retry');

    expect(await findControl('Take attendance')).toBeOnTheScreen();
});

it('restores a backup', async () => {
    const { adapters } = await launchLocked('keyMissing');
    adapters.documentPicker.pickedPath = (await createBackedUpLedger()).backupPath;
    await tap('Restore a backup');
    await tap('Choose backup file');
    await typeText('Passphrase', PASSPHRASE);
    await tap('Open backup');

    await tap('Restore this backup');

    expect(await screen.findByText('1 of 1 worker at work')).toBeOnTheScreen();
});

it('starts no ledger without the typed word', async () => {
    const { adapters } = await launchLocked('keyMissing');
    await tap('Start a new ledger');

    await tap('Start new ledger');

    expect(screen.getByText('Type the word shown above.')).toBeOnTheScreen();
    expect(await adapters.ledgerFile.listFileNames()).not.toContain('kalfa-1.db');
});

it('starts a new ledger after the typed word', async () => {
    await launchLocked('keyMissing');
    await tap('Start a new ledger');
    await typeText('Type NEW to confirm', 'new');

    await tap('Start new ledger');

    expect(await findControl('Create your first site')).toBeOnTheScreen();
});

it('asks for an update, and offers no replacement, for a ledger of a newer version', async () => {
    const ledger = await createLedger();
    await ledger.context.database.runExclusive((connection) =>
        connection.execute('PRAGMA user_version = 999'),
    );

    await renderApp(ledger);

    expect(await screen.findByText(/saved by a newer Kalfa/)).toBeOnTheScreen();
    expect(screen.queryByText('Start a new ledger')).toBeNull();
});
