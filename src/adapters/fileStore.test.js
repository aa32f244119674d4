import BlobUtil from 'react-native-blob-util';

import { fileStore } from './fileStore';

jest.mock('react-native-blob-util', () => ({
    fs: {
        dirs: { CacheDir: '/cache' },
        exists: jest.fn(),
        mkdir: jest.fn(),
        mv: jest.fn(),
        stat: jest.fn(),
        unlink: jest.fn(),
        writeFile: jest.fn(),
    },
}));

const { fs } = BlobUtil;

beforeEach(jest.resetAllMocks);

it("creates the directory of an export's path in the cache", async () => {
    const path = await fileStore.createExportPath('Kasa defteri.pdf');

    expect(path).toMatch(/^\/cache\/exports\/[^/]+\/Kasa defteri\.pdf$/);
    expect(fs.mkdir).toHaveBeenCalledWith(path.replace('/Kasa defteri.pdf', ''));
});

it('gives two exports with one name different paths', async () => {
    expect(await fileStore.createExportPath('a.pdf')).not.toBe(
        await fileStore.createExportPath('a.pdf'),
    );
});

it('writes base64 as bytes', async () => {
    await fileStore.writeBase64('/cache/a.xlsx', 'UEs=');

    expect(fs.writeFile).toHaveBeenCalledWith('/cache/a.xlsx', 'UEs=', 'base64');
});

it('removes the export directory', async () => {
    fs.exists.mockResolvedValue(true);

    await fileStore.removeExports();

    expect(fs.unlink).toHaveBeenCalledWith('/cache/exports');
});

it('does not unlink a missing file, which Android would reject', async () => {
    fs.exists.mockResolvedValue(false);

    await fileStore.removeFile('/cache/a.xlsx');

    expect(fs.unlink).not.toHaveBeenCalled();
});
