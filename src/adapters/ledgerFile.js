// The SQLCipher file, through op-sqlite.
import { ANDROID_DATABASE_PATH, IOS_LIBRARY_PATH, open } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { LedgerError } from '../domain/errors';

const FILE_NAME = 'kalfa.db';
const DIRECTORY = Platform.OS === 'ios' ? IOS_LIBRARY_PATH : ANDROID_DATABASE_PATH;

export const ledgerFile = {
    checkExists: () => BlobUtil.fs.exists(`${DIRECTORY}/${FILE_NAME}`),

    /** `key` is 64 hexadecimal digits. As a raw key, it skips key derivation. */
    async openDriver(key) {
        const database = open({ name: FILE_NAME, location: DIRECTORY, encryptionKey: `x'${key}'` });
        // Without the SQLCipher build, op-sqlite ignores the key and writes plaintext.
        const { rows } = await database.execute('PRAGMA cipher_version');
        if (rows.length === 0) {
            database.close();
            throw new LedgerError('CIPHER_MISSING', 'PRAGMA cipher_version returned no row');
        }
        return {
            execute: async (sql, parameters) => (await database.execute(sql, parameters)).rows,
            close: async () => database.close(),
        };
    },
};
