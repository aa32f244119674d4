// Restores a backup in steps: pickBackupFile, inspectBackup, restoreBackup and finishRestore.
import { PAGE_BYTE_COUNT, readBackupFile } from '../database/backupFile';
import {
    deletePendingSettings,
    getPendingSettings,
    markRestored,
} from '../database/backupState.repository';
import { runWithDriver } from '../database/createDatabase';
import { prepareConnection } from '../database/prepareConnection';
import { replaceAllRows } from '../database/tableCopy';
import { getToday } from '../domain/dates';
import { LedgerError } from '../domain/errors';
import { restoreSchema } from '../domain/schemas/backup';
import { validateInput } from '../domain/schemas/fields';
import {
    createStagedLedger,
    openCurrentDriver,
    removeStagedLedgers,
    reserveNextLedger,
} from './backup/ledgerFiles';
import { getLedgerOverview } from './backup/ledgerOverview';
import { syncNotifications } from './reminders.service';
import { updateSettings } from './settings.service';

const MAX_BACKUP_BYTE_COUNT = 1024 ** 3;
const COPY_FILE_NAME = 'picked.kalfa';

/** A backup consists of whole pages, so most other files are refused before any passphrase. */
function assertPlausibleSize(fileName, byteCount) {
    if (byteCount > MAX_BACKUP_BYTE_COUNT) {
        throw new LedgerError(
            'BACKUP_TOO_LARGE',
            `byteCount ${byteCount} exceeds ${MAX_BACKUP_BYTE_COUNT}`,
        );
    }
    if (byteCount === 0 || byteCount % PAGE_BYTE_COUNT !== 0) {
        throw new LedgerError(
            /\.kalfa\b/i.test(fileName) ? 'BACKUP_DAMAGED' : 'BACKUP_NOT_RECOGNIZED',
            `byteCount ${byteCount} is not a positive multiple of ${PAGE_BYTE_COUNT}`,
        );
    }
}

/** Returns `{ name, path }` of a private copy of the picked file, or null if the user cancels. */
export async function pickBackupFile({ documentPicker, fileStore }) {
    const file = await documentPicker.pickFile();
    if (!file) {
        return null;
    }
    // Some Android providers report no size before the copy.
    if (file.byteCount !== null) {
        assertPlausibleSize(file.name, file.byteCount);
    }
    const path = await fileStore.createExportPath(COPY_FILE_NAME);
    await fileStore.moveFile(await documentPicker.copyToCache(file, COPY_FILE_NAME), path);
    assertPlausibleSize(file.name, await fileStore.getFileSize(path));
    return { name: file.name, path };
}

/**
 * Checks the whole backup by loading it into a staged ledger; the current one need not be open.
 * Returns `{ createdAt, settings, overview, stagedLedger }`, which restoreBackup takes.
 */
export async function inspectBackup(context, { path, ...input }) {
    const { clock, fileStore, ledgerFile } = context;
    const { passphrase } = validateInput(restoreSchema, input);
    const byteCount = await fileStore.getFileSize(path);
    assertPlausibleSize(path, byteCount);
    await removeStagedLedgers(context);
    const stagedLedger = createStagedLedger(context);
    try {
        const driver = await ledgerFile.openDriver(stagedLedger.key, stagedLedger.fileName);
        return await runWithDriver(driver, async (connection) => {
            const manifest = await readBackupFile(connection, { path, passphrase, byteCount });
            await markRestored(connection, manifest);
            const overview = await getLedgerOverview(connection, getToday(clock));
            return { ...manifest, overview, stagedLedger };
        });
    } catch (error) {
        await ledgerFile.removeFile(stagedLedger.fileName);
        throw error;
    }
}

/** Writes through a second connection, so that the app's own never has its foreign keys off. */
function replaceOpenLedger(context, { fileName, key }) {
    return context.database.runExclusive(async () =>
        runWithDriver(await openCurrentDriver(context), async (connection) => {
            await prepareConnection(connection);
            await replaceAllRows(connection, { path: context.ledgerFile.getPath(fileName), key });
        }),
    );
}

async function switchToStagedLedger(context, { fileName, key }) {
    await context.ledgerFile.renameFile(fileName, await reserveNextLedger(context, key));
    await context.database.close();
}

/**
 * Replaces the records atomically, and changes nothing if it throws. With `isLedgerLocked`, the
 * current file is set aside instead. The caller then runs the launch steps, openLedger and
 * finishRestore, which the next launch repeats after an interruption.
 */
export async function restoreBackup(context, { stagedLedger }, { isLedgerLocked } = {}) {
    if (isLedgerLocked) {
        await switchToStagedLedger(context, stagedLedger);
        return;
    }
    try {
        await replaceOpenLedger(context, stagedLedger);
    } catch (error) {
        // A ledger with a damaged page can open, yet its rows cannot be deleted.
        if (!/disk image is malformed/i.test(error.message)) {
            throw error;
        }
        await switchToStagedLedger(context, stagedLedger);
    }
}

/** Applies the settings and schedules the reminders of a committed restore, if any is pending. */
export async function finishRestore(context) {
    const { biometrics, database, settingsStore } = context;
    const settings = await database.runExclusive(getPendingSettings);
    if (settings) {
        // A restore never removes the phone's lock, and adds none that no passcode could open.
        const needsLock = settings.lockEnabled || settingsStore.getState().settings.lockEnabled;
        const lockEnabled = needsLock && (await biometrics.hasCredential());
        await updateSettings(context, { ...settings, lockEnabled });
        await database.runInTransaction(deletePendingSettings);
        await syncNotifications(context);
    }
    await removeStagedLedgers(context);
}
