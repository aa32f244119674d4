// The SQLCipher files in the app's database directory, through op-sqlite.
import { ANDROID_DATABASE_PATH, IOS_LIBRARY_PATH, open } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { LedgerError } from '../domain/errors';
import { fileStore } from './fileStore';

const DIRECTORY = Platform.OS === 'ios' ? IOS_LIBRARY_PATH : ANDROID_DATABASE_PATH;
// The main file comes first: without its WAL, it would open with commits missing.
const FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

const getPath = (fileName) => `${DIRECTORY}/${fileName}`;

export const ledgerFile = {
    getPath,

    /** Includes the files of other libraries. Android has no directory before the first database. */
    listFileNames: async () =>
        (await BlobUtil.fs.exists(DIRECTORY)) ? BlobUtil.fs.ls(DIRECTORY) : [],

    /** An atomic rename, for a closed file that has no WAL. */
    renameFile: (from, to) => fileStore.moveFile(getPath(from), getPath(to)),

    /** Also removes the file's WAL and journal. */
    async removeFile(fileName) {
        for (const suffix of FILE_SUFFIXES) {
            await fileStore.removeFile(getPath(fileName + suffix));
        }
    },

    /** `key` is 64 hexadecimal digits. As a raw key, it skips key derivation. */
    async openDriver(key, fileName) {
        const database = open({ name: fileName, location: DIRECTORY, encryptionKey: `x'${key}'` });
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
