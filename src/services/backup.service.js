// Writes and shares a backup, and tells when one is due.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';

import { writeBackupFile } from '../database/backupFile';
import {
    getBackupState,
    markUnchangedSince,
    setLastBackupAt,
} from '../database/backupState.repository';
import { backupSchema } from '../domain/schemas/backup';
import { validateInput } from '../domain/schemas/fields';

const PROMPT_INTERVAL_DAYS = 14;

/** Returns `{ lastBackupAt, hasChanges, isDue }`. Before any backup, days count from the first use. */
export async function loadBackupStatus({ database, clock }) {
    const { createdAt, lastBackupAt, unchangedSince } = await database.runExclusive(getBackupState);
    const baselineTime = lastBackupAt ?? createdAt;
    const hasChanges = unchangedSince === null || unchangedSince > baselineTime;
    const elapsedDays = differenceInCalendarDays(clock.getNow(), baselineTime);
    return { lastBackupAt, hasChanges, isDue: hasChanges && elapsedDays >= PROMPT_INTERVAL_DAYS };
}

/** Writes the file among the exports, and returns `{ path, fileName, createdAt }` for shareBackup. */
export async function createBackup({ database, clock, fileStore, settingsStore }, input) {
    const { passphrase } = validateInput(backupSchema, input);
    const createdAt = clock.getNow().getTime();
    const fileName = `kalfa-${lightFormat(createdAt, 'yyyy-MM-dd-HHmm')}.kalfa`;
    const path = await fileStore.createExportPath(fileName);
    const manifest = { createdAt, settings: settingsStore.getState().settings };
    try {
        await database.runExclusive(async (connection) => {
            await writeBackupFile(connection, { path, passphrase, manifest });
            await markUnchangedSince(connection, createdAt);
        });
    } catch (error) {
        await fileStore.removeFile(path);
        throw error;
    }
    return { path, fileName, createdAt };
}

/** Resolves false if the share sheet is cancelled. A file that never left the phone is no backup. */
export async function shareBackup({ database, shareSheet }, { path, fileName, createdAt }) {
    const isShared = await shareSheet.shareFiles({
        paths: [path],
        mimeType: 'application/octet-stream',
        title: fileName,
    });
    if (isShared) {
        await database.runInTransaction((connection) => setLastBackupAt(connection, createdAt));
    }
    return isShared;
}
