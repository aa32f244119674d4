// Turns any error into a sentence in the user's language.

const SQLITE_ERROR_CODES = [
    [/disk is full|SQLITE_FULL|ENOSPC|no space left/i, 'DISK_FULL'],
    [/disk I\/O error|SQLITE_IOERR/i, 'STORAGE_FAILED'],
    [/not a database|disk image is malformed/i, 'LEDGER_UNREADABLE'],
];

export function describeError(t, error, currency) {
    const storageCode = SQLITE_ERROR_CODES.find(([pattern]) => pattern.test(error.message))?.[1];
    const keys = [error.code, storageCode, 'UNEXPECTED'].map((code) => `errors.${code}`);
    return t(keys, { ...error.parameters, currency, details: error.message });
}
