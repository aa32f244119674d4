// A real SQLCipher 4 file in `directory`, through better-sqlite3-multiple-ciphers.
import fs from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3-multiple-ciphers';

export function openEncryptedFile(filePath, key) {
    const database = new Database(filePath);
    database.pragma("cipher = 'sqlcipher'");
    database.pragma('legacy = 4');
    database.pragma(`key = "x'${key}'"`);
    return database;
}

export function createNodeLedgerFile(directory) {
    const ledgerFile = {
        filePath: path.join(directory, 'kalfa.db'),

        /** Runs before each statement. A test sets it to count statements, or to throw. */
        onExecute: null,

        checkExists: async () => fs.existsSync(ledgerFile.filePath),

        async openDriver(key) {
            const database = openEncryptedFile(ledgerFile.filePath, key);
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
