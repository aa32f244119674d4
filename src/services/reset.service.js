// The two ways to an empty ledger: beside one that cannot be opened, or after deleting all data.
import {
    createLedgerPreparer,
    openCurrentDriver,
    removeLedgers,
    removeStagedLedgers,
    reserveNextLedger,
} from './backup/ledgerFiles';
import { openLedger } from './ledger.service';
import { cancelAllNotifications } from './reminders.service';
import { loadSettings } from './settings.service';

/** Opens an empty ledger. The previous one keeps its file and its key. */
export function startNewLedger(context) {
    const { database, idGenerator, ledgerFile } = context;
    return database.reopen(async () => {
        const key = idGenerator.generateKey();
        return ledgerFile.openDriver(key, await reserveNextLedger(context, key));
    }, createLedgerPreparer(context));
}

/** Removes every ledger file, key, export, notification and preference, and opens an empty ledger. */
export async function deleteAllData(context) {
    const { database, fileStore, preferences } = context;
    await fileStore.removeExports();
    await removeStagedLedgers(context);
    try {
        await database.reopen(async () => {
            await removeLedgers(context);
            return openCurrentDriver(context);
        }, createLedgerPreparer(context));
    } catch (error) {
        await openLedger(context);
        throw error;
    } finally {
        database.notifyCommitListeners();
    }
    // These follow the records, so that a failure never leaves a ledger without its reminders or lock.
    await cancelAllNotifications(context);
    await preferences.removeAll();
    await loadSettings(context);
}
