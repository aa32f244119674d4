import { screen } from '@testing-library/react-native';

import { PASSPHRASE } from '../../../test/support/backups';
import { createLedgerWithWorker } from '../../../test/support/createLedger';
import { findControl, renderApp, tap, typeText } from '../../../test/support/renderApp';

const PROMPT = 'Back up your ledger';

async function openBackupFromPrompt() {
    const ledger = await createLedgerWithWorker({}, { now: '2027-03-01T08:00' });
    ledger.adapters.clock.setNow('2027-04-06T08:00');
    await renderApp(ledger);
    await tap(PROMPT);
    return ledger;
}

async function submitPassphrases(passphrase, repeatedPassphrase = passphrase) {
    await typeText('Passphrase', passphrase);
    await typeText('Passphrase again', repeatedPassphrase);
    await tap('Create backup');
}

it('says that a forgotten passphrase cannot be recovered', async () => {
    await openBackupFromPrompt();

    expect(screen.getByText(/A forgotten passphrase cannot be recovered/)).toBeOnTheScreen();
});

it.each([
    ['1234567', '1234567', 'Use at least 8 characters.'],
    ['12345678', '12345679', 'The two passphrases differ.'],
])('refuses the passphrases %s and %s', async (passphrase, repeatedPassphrase, message) => {
    const { adapters } = await openBackupFromPrompt();

    await submitPassphrases(passphrase, repeatedPassphrase);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(adapters.shareSheet.sharedItems).toEqual([]);
});

it('reveals the passphrase on request', async () => {
    await openBackupFromPrompt();

    await tap('Show passphrase');

    expect(screen.getByLabelText('Passphrase again')).toHaveProp('secureTextEntry', false);
});

it('opens the share sheet with one .kalfa file', async () => {
    const { adapters } = await openBackupFromPrompt();

    await submitPassphrases(PASSPHRASE);

    await screen.findByText('Backup shared');
    expect(adapters.shareSheet.sharedItems).toMatchObject([
        { paths: [expect.stringMatching(/kalfa-2027-04-06-\d{4}\.kalfa$/)] },
    ]);
});

it('removes the prompt from Home after the file is shared', async () => {
    await openBackupFromPrompt();

    await submitPassphrases(PASSPHRASE);

    await findControl('Take attendance');
    expect(screen.queryByText(PROMPT)).toBeNull();
});

it('shares the same file again after a cancelled share sheet', async () => {
    const { shareSheet } = (await openBackupFromPrompt()).adapters;
    shareSheet.mode = 'cancelled';
    await submitPassphrases(PASSPHRASE);
    shareSheet.mode = 'sharing';

    await tap('Share backup');

    await screen.findByText('Backup shared');
    expect(shareSheet.sharedItems[1]).toEqual(shareSheet.sharedItems[0]);
});

it('keeps the passphrase and names the cause on a full disk', async () => {
    const { adapters } = await openBackupFromPrompt();
    adapters.ledgerFile.onExecute = (sql) => {
        if (sql === 'COMMIT') {
            throw new Error('database or disk is full');
        }
    };

    await submitPassphrases(PASSPHRASE);

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Passphrase')).toHaveDisplayValue(PASSPHRASE);
});
