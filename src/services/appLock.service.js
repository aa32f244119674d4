// The app lock, which relies on the phone's own passcode or biometric.
import { LedgerError } from '../domain/errors';
import { getTranslator } from '../i18n';
import { updateSettings } from './settings.service';

/**
 * Shows the phone's prompt. Resolves false if the user cancels. Throws NO_DEVICE_CREDENTIAL or
 * AUTHENTICATION_FAILED.
 */
export async function authenticateOwner({ biometrics, settingsStore }) {
    if (!(await biometrics.hasCredential())) {
        throw new LedgerError('NO_DEVICE_CREDENTIAL', 'the device has no passcode or biometric');
    }
    const t = getTranslator(settingsStore.getState().settings.locale);
    try {
        return await biometrics.authenticate({
            message: t('appLock.prompt'),
            cancelLabel: t('common.cancel'),
            passcodeLabel: t('appLock.usePasscode'),
        });
    } catch (error) {
        throw new LedgerError('AUTHENTICATION_FAILED', error.message);
    }
}

/**
 * Changes the setting after a successful prompt, and resolves false if the user cancels it. On a
 * phone with no credential the lock turns off without one, or the owner could never get in again.
 */
export async function setAppLockEnabled(context, lockEnabled) {
    const needsPrompt = lockEnabled || (await context.biometrics.hasCredential());
    if (needsPrompt && !(await authenticateOwner(context))) {
        return false;
    }
    await updateSettings(context, { lockEnabled });
    return true;
}
