// Ledgers in op-sqlite's web build: persistent, unencrypted, and open in one tab at a time.
//
// That build can neither rename nor delete a file, so localStorage maps each file name to a reusable
// database, and removing a file empties its database.
import { openAsync } from '@op-engineering/op-sqlite';

import { addBackupEmulation } from './backupEmulation';

const STORAGE_KEY = 'ledgerFiles';
// The web build holds six files, and two are left for journals.
const DATABASE_NAMES = ['0.db', '1.db', '2.db', '3.db'];
const EMPTY_DATABASE_STATEMENTS = [
    'PRAGMA writable_schema = ON',
    'DELETE FROM sqlite_schema',
    'PRAGMA writable_schema = RESET',
    'PRAGMA user_version = 0',
    'VACUUM',
];

const readDirectory = () => JSON.parse(localStorage.getItem(STORAGE_KEY)) ?? {};

/** An undefined value removes its entry. */
function updateDirectory(changes) {
    localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...readDirectory(), ...changes }));
}

function openDatabase(fileName) {
    const directory = readDirectory();
    const name =
        directory[fileName] ??
        DATABASE_NAMES.find((candidate) => !Object.values(directory).includes(candidate));
    if (!name) {
        throw new Error('database or disk is full');
    }
    updateDirectory({ [fileName]: name });
    return openAsync({ name });
}

export function createFakeLedgerFile({ fileStore }) {
    const ledgerFile = {
        modes: ['working', 'diskFull', 'readError', 'damaged', 'newerVersion'],
        mode: 'working',

        getPath: (fileName) => readDirectory()[fileName],

        listFileNames: async () => Object.keys(readDirectory()),

        renameFile: async (from, to) =>
            updateDirectory({ [from]: undefined, [to]: readDirectory()[from] }),

        async removeFile(fileName) {
            const database = await openDatabase(fileName);
            for (const sql of EMPTY_DATABASE_STATEMENTS) {
                await database.execute(sql);
            }
            await database.closeAsync();
            updateDirectory({ [fileName]: undefined });
        },

        async openDriver(key, fileName) {
            const database = await openDatabase(fileName);
            const executeDirectly = async (sql, parameters = []) =>
                (await database.execute(sql, parameters.length > 0 ? parameters : undefined)).rows;
            const executeWithBackups = addBackupEmulation(executeDirectly, fileStore);
            return {
                async execute(sql, parameters) {
                    const { mode } = ledgerFile;
                    if (mode === 'diskFull' && sql === 'COMMIT') {
                        throw new Error('database or disk is full');
                    }
                    if (mode === 'readError' && sql.startsWith('SELECT')) {
                        throw new Error('disk I/O error');
                    }
                    if (mode === 'damaged' && fileName === 'kalfa.db') {
                        throw new Error('file is not a database');
                    }
                    if (mode === 'newerVersion' && sql === 'PRAGMA user_version') {
                        return [{ user_version: 999 }];
                    }
                    return executeWithBackups(sql, parameters);
                },
                close: () => database.closeAsync(),
            };
        },
    };
    return ledgerFile;
}
