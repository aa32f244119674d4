const PASSPHRASE = 'kırmızı tuğla 42';

async function openFromSettings(app, settingsKey) {
    await app.tap(app.t('home.settings'));
    await app.tap(new RegExp(`^${app.t(`settings.${settingsKey}.title`)}`));
}

async function submitBackupForm(app) {
    await app.typeText(app.t('backup.passphrase'), PASSPHRASE);
    await app.typeText(app.t('backup.form.repeatedPassphrase'), PASSPHRASE);
    await app.tap(app.t('backup.form.create'));
}

async function shareBackupFromSettings(app) {
    await openFromSettings(app, 'backup');
    await submitBackupForm(app);
    await app.waitForText(app.t('backup.share.done'));
}

async function pickFile(app, pickerMode) {
    await app.setMode('documentPicker', pickerMode);
    await app.tap(app.t('backup.restore.chooseFile'));
}

async function submitPassphrase(app, passphrase) {
    await app.typeText(app.t('backup.passphrase'), passphrase);
    await app.tap(app.t('backup.restore.check'));
}

async function submitWord(app, keyPrefix) {
    const word = app.t(`${keyPrefix}.word`);
    await app.typeText(app.t('ledger.typeWord', { word }), word);
    await app.tap(app.t(`${keyPrefix}.confirm`));
}

/** Returns the function that waits for the text of `key` and then captures. */
function createCaptureOnText(app, capture) {
    return async (key, stateName) => {
        await app.waitForText(app.t(key));
        await capture(stateName);
    };
}

export default [
    {
        name: 'backup-create',
        async run(app, capture) {
            const captureOnText = createCaptureOnText(app, capture);
            await app.tap(app.t('home.firstSite.title'));
            await app.typeText(app.t('sites.form.name'), 'Çamlık');
            await app.tap(app.t('common.save'));
            await app.waitForText(app.t('home.activeSites'));
            // The prompt appears when the date moves on.
            await app.page.evaluate(() => {
                window.previewAdapters.clock.setNow('2027-04-21T08:12');
                document.dispatchEvent(new Event('visibilitychange'));
            });
            await app.findControl(app.t('backup.prompt')).scrollIntoViewIfNeeded();
            await capture('prompt');
            await app.tap(app.t('backup.prompt'));
            await captureOnText('backup.status.never', 'form');
            await app.typeText(app.t('backup.passphrase'), 'kısa');
            await app.tap(app.t('backup.form.create'));
            await captureOnText('errors.PASSPHRASE_TOO_SHORT', 'invalid');
            await app.setMode('ledgerFile', 'diskFull');
            await submitBackupForm(app);
            await captureOnText('errors.DISK_FULL', 'disk-full');
            await app.setMode('ledgerFile', 'working');
            await app.setMode('shareSheet', 'cancelled');
            await submitBackupForm(app);
            await captureOnText('backup.share.title', 'not-shared');
            await app.setMode('shareSheet', 'sharing');
            await app.tap(app.t('backup.share.send'));
            await app.waitForText(app.t('backup.share.done'));
            await openFromSettings(app, 'backup');
            await captureOnText('backup.status.title', 'up-to-date');
        },
    },
    {
        name: 'backup-restore',
        data: 'sample',
        async run(app, capture) {
            const captureOnText = createCaptureOnText(app, capture);
            await shareBackupFromSettings(app);
            await app.tap(new RegExp(`^${app.t('settings.restore.title')}`));
            await captureOnText('backup.restore.introTitle', 'intro');
            await pickFile(app, 'photo');
            await captureOnText('errors.BACKUP_NOT_RECOGNIZED', 'photo');
            await pickFile(app, 'truncated');
            await captureOnText('errors.BACKUP_DAMAGED', 'truncated');
            await pickFile(app, 'tooLarge');
            await captureOnText('errors.BACKUP_TOO_LARGE', 'too-large');
            await pickFile(app, 'newerVersion');
            await submitPassphrase(app, PASSPHRASE);
            await captureOnText('errors.BACKUP_TOO_NEW', 'newer-version');
            await app.setMode('documentPicker', 'lastBackup');
            await app.tap(app.t('backup.restore.changeFile'));
            await captureOnText('backup.restore.nothingChangesYet', 'passphrase');
            await submitPassphrase(app, 'another passphrase');
            await captureOnText('errors.BACKUP_UNDECRYPTABLE', 'wrong-passphrase');
            await submitPassphrase(app, PASSPHRASE);
            await captureOnText('backup.overview.onThisPhone', 'review');
            await app.setMode('ledgerFile', 'diskFull');
            await app.tap(app.t('backup.restore.submit'));
            await capture('confirmation');
            await app.tap(app.t('backup.restore.confirmation.confirm'));
            await captureOnText('errors.DISK_FULL', 'disk-full');
            await app.setMode('ledgerFile', 'working');
            await app.tap(app.t('backup.restore.submit'));
            await app.tap(app.t('backup.restore.confirmation.confirm'));
            await captureOnText('home.activeSites', 'done');
        },
    },
    {
        name: 'backup-delete-all',
        data: 'extreme',
        async run(app, capture) {
            const captureOnText = createCaptureOnText(app, capture);
            await openFromSettings(app, 'deleteAll');
            await captureOnText('backup.backUpFirst', 'overview');
            await app.tap(app.t('ledger.deleteAll.confirm'));
            await captureOnText('errors.TYPED_WORD_DIFFERS', 'word-missing');
            await submitWord(app, 'ledger.deleteAll');
            await captureOnText('home.firstSite.title', 'done');
            await openFromSettings(app, 'deleteAll');
            await captureOnText('ledger.deleteAll.warningTitle', 'empty');
        },
    },
    {
        name: 'backup-locked',
        modes: { ledgerFile: 'newerVersion' },
        async run(app, capture) {
            const captureOnText = createCaptureOnText(app, capture);
            await captureOnText('errors.LEDGER_TOO_NEW', 'newer-version');
            await app.setMode('ledgerFile', 'damaged');
            await app.tap(app.t('ledger.retry'));
            await captureOnText('errors.LEDGER_UNREADABLE', 'damaged');
            await app.setMode('keyStore', 'unreachable');
            await app.tap(app.t('ledger.retry'));
            await captureOnText('errors.KEYCHAIN_UNAVAILABLE', 'keychain-unreachable');
            await app.setMode('keyStore', 'keyMissing');
            await app.tap(app.t('ledger.retry'));
            await captureOnText('errors.KEY_MISSING', 'key-missing');
            await app.tap(app.t('ledger.newLedger.title'));
            await capture('new-ledger');
            await app.setMode('keyStore', 'unreachable');
            await submitWord(app, 'ledger.newLedger');
            await captureOnText('ledger.newLedger.failed', 'new-ledger-failed');
            await app.setMode('keyStore', 'available');
            await submitWord(app, 'ledger.newLedger');
            await captureOnText('home.firstSite.title', 'new-ledger-started');
        },
    },
];
