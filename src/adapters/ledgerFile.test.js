import { open } from '@op-engineering/op-sqlite';
import BlobUtil from 'react-native-blob-util';

import { ledgerFile } from './ledgerFile';

jest.mock('@op-engineering/op-sqlite', () => ({ IOS_LIBRARY_PATH: '/Library', open: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
    fs: { exists: jest.fn(), ls: jest.fn(), mv: jest.fn(), unlink: jest.fn() },
}));

const { fs } = BlobUtil;
const KEY = 'ab'.repeat(32);

function mockDatabase(cipherRows = [{ cipher_version: '4.21.0 community' }]) {
    const execute = jest.fn().mockResolvedValueOnce({ rows: cipherRows });
    const database = { execute, close: jest.fn() };
    open.mockReturnValue(database);
    return database;
}

beforeEach(jest.resetAllMocks);

describe('openDriver', () => {
    it('opens the named file with a raw key', async () => {
        mockDatabase();

        await ledgerFile.openDriver(KEY, 'kalfa-1.db');

        expect(open).toHaveBeenCalledWith({
            name: 'kalfa-1.db',
            location: '/Library',
            encryptionKey: `x'${KEY}'`,
        });
    });

    it('binds the parameters of a statement and resolves its rows', async () => {
        const database = mockDatabase();
        const driver = await ledgerFile.openDriver(KEY, 'kalfa.db');
        database.execute.mockImplementation(async (sql, [value]) => ({ rows: [{ value }] }));

        expect(await driver.execute('SELECT ? AS value', [7])).toEqual([{ value: 7 }]);
    });

    it('refuses and closes a build without SQLCipher', async () => {
        const database = mockDatabase([]);

        await expect(ledgerFile.openDriver(KEY, 'kalfa.db')).rejects.toMatchObject({
            code: 'CIPHER_MISSING',
        });
        expect(database.close).toHaveBeenCalled();
    });
});

describe('listFileNames', () => {
    it('resolves no name while the directory does not exist', async () => {
        fs.exists.mockResolvedValue(false);

        expect(await ledgerFile.listFileNames()).toEqual([]);
    });

    it('rejects if the directory cannot be read, so that no ledger is taken for absent', async () => {
        fs.exists.mockResolvedValue(true);
        fs.ls.mockRejectedValue(new Error('EUNSPECIFIED'));

        await expect(ledgerFile.listFileNames()).rejects.toThrow('EUNSPECIFIED');
    });
});

it('renames a file within the directory', async () => {
    await ledgerFile.renameFile('staged-1.db', 'kalfa-1.db');

    expect(fs.mv).toHaveBeenCalledWith('/Library/staged-1.db', '/Library/kalfa-1.db');
});

it('removes a file first, and then those of its companion files that exist', async () => {
    fs.exists.mockImplementation(async (path) => !path.endsWith('-journal'));

    await ledgerFile.removeFile('kalfa.db');

    expect(fs.unlink.mock.calls.flat()).toEqual([
        '/Library/kalfa.db',
        '/Library/kalfa.db-wal',
        '/Library/kalfa.db-shm',
    ]);
});
