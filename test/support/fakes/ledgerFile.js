// Real SQLCipher 4 files in `directory`, through better-sqlite3-multiple-ciphers.
import fs from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3-multiple-ciphers';

const FIRST_FILE_NAME = 'kalfa.db';

export function openEncryptedFile(filePath, key) {
    const database = new Database(filePath);
    database.pragma("cipher = 'sqlcipher'");
    database.pragma('legacy = 4');
    database.pragma(`key = "x'${key}'"`);
    return database;
}

export function createNodeLedgerFile(directory) {
    const getPath = (fileName) => path.join(directory, fileName);
    const ledgerFile = {
        getPath,

        /** The path of the first ledger. */
        filePath: getPath(FIRST_FILE_NAME),

        /** Runs before each statement. A test sets it to count statements, or to throw. */
        onExecute: null,

        listFileNames: async () => fs.readdirSync(directory),

        renameFile: async (from, to) => fs.renameSync(getPath(from), getPath(to)),

        async removeFile(fileName) {
            for (const suffix of ['', '-wal', '-shm', '-journal']) {
                fs.rmSync(getPath(fileName + suffix), { force: true });
            }
        },

        async openDriver(key, fileName = FIRST_FILE_NAME) {
            const database = openEncryptedFile(getPath(fileName), key);
            return {
                // Like op-sqlite, it prepares the statement on every call.
                async execute(sql, parameters) {
                    ledgerFile.onExecute?.(sql, parameters);
                    const statement = database.prepare(sql);
                    if (statement.reader) {
                        return statement.all(parameters);
                    }
                    statement.run(parameters);
                    return [];
                },
                close: async () => database.close(),
            };
        },
    };
    return ledgerFile;
}
