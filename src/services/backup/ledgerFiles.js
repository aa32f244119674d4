// The ledger's files and their keys.
//
// Ledgers are numbered (kalfa.db, kalfa-1.db, …), each has its own keychain entry, and the highest
// number is the current one. Starting anew takes the next number, so an unreadable ledger is set
// aside without a write to its file, its WAL or its key.
import { initializeBackupState } from '../../database/backupState.repository';
import { prepareConnection } from '../../database/prepareConnection';
import { LedgerError } from '../../domain/errors';

const LEDGER_PATTERN = /^kalfa(?:-(\d+))?\.db$/;
const STAGED_PATTERN = /^staged-.+\.db$/;

function formatLedgerName(number) {
    return number === 0 ? 'kalfa.db' : `kalfa-${number}.db`;
}

/** Returns the numbers in ascending order. */
async function listLedgerNumbers(ledgerFile) {
    return (await ledgerFile.listFileNames())
        .map((fileName) => LEDGER_PATTERN.exec(fileName))
        .filter(Boolean)
        .map(([, digits = '0']) => Number(digits))
        .sort((first, second) => first - second);
}

/** Returns the file names, with the current ledger's last. */
export async function listLedgerNames({ ledgerFile }) {
    return (await listLedgerNumbers(ledgerFile)).map(formatLedgerName);
}

async function callKeyStore(operation) {
    try {
        return await operation();
    } catch (error) {
        throw new LedgerError('KEYCHAIN_UNAVAILABLE', error.message);
    }
}

async function storeKey(keyStore, key, fileName) {
    await callKeyStore(() => keyStore.setKey(key, fileName));
    if ((await callKeyStore(() => keyStore.getKey(fileName))) !== key) {
        throw new LedgerError('KEYCHAIN_UNAVAILABLE', 'the key read back differs from the key set');
    }
}

/** Creates a key only if there is neither a key nor a ledger file that needs the old one. */
export async function openCurrentDriver({ keyStore, ledgerFile, idGenerator }) {
    const fileNames = await listLedgerNames({ ledgerFile });
    const fileName = fileNames.at(-1) ?? formatLedgerName(0);
    let key = await callKeyStore(() => keyStore.getKey(fileName));
    if (!key) {
        if (fileNames.length > 0) {
            throw new LedgerError('KEY_MISSING', `the keychain has no key for ${fileName}`);
        }
        key = idGenerator.generateKey();
        await storeKey(keyStore, key, fileName);
    }
    return ledgerFile.openDriver(key, fileName);
}

/** Returns the second argument of `database.open`. */
export function createLedgerPreparer({ clock }) {
    return async (connection) => {
        await prepareConnection(connection);
        await initializeBackupState(connection, clock.getNow().getTime());
    };
}

/** Stores `key` for the next ledger and returns its file name. Creating that file makes it current. */
export async function reserveNextLedger({ keyStore, ledgerFile }, key) {
    const numbers = await listLedgerNumbers(ledgerFile);
    const fileName = formatLedgerName((numbers.at(-1) ?? -1) + 1);
    await storeKey(keyStore, key, fileName);
    return fileName;
}

/** The current ledger goes last, so an interruption never makes an older one current. */
export async function removeLedgers({ keyStore, ledgerFile }) {
    for (const fileName of await listLedgerNames({ ledgerFile })) {
        await ledgerFile.removeFile(fileName);
        await callKeyStore(() => keyStore.removeKey(fileName));
    }
}

/** A staged ledger holds an inspected backup. Its key exists only in memory until it is restored. */
export function createStagedLedger({ idGenerator }) {
    return { fileName: `staged-${idGenerator.generateId()}.db`, key: idGenerator.generateKey() };
}

export async function removeStagedLedgers({ ledgerFile }) {
    for (const fileName of await ledgerFile.listFileNames()) {
        if (STAGED_PATTERN.test(fileName)) {
            await ledgerFile.removeFile(fileName);
        }
    }
}
