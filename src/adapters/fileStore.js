// Export files in the app's cache, through blob-util.
import BlobUtil from 'react-native-blob-util';

import { idGenerator } from './idGenerator';

const getExportDirectory = () => `${BlobUtil.fs.dirs.CacheDir}/exports`;

/** Android's unlink rejects a path that does not exist. */
async function removePath(path) {
    if (await BlobUtil.fs.exists(path)) {
        await BlobUtil.fs.unlink(path);
    }
}

export const fileStore = {
    /**
     * Each path is in a new directory, so that a second export with the same `fileName` never
     * replaces a file that the receiving app has yet to read.
     */
    async createExportPath(fileName) {
        const directory = `${getExportDirectory()}/${idGenerator.generateId()}`;
        await BlobUtil.fs.mkdir(directory);
        return `${directory}/${fileName}`;
    },

    async writeBase64(path, base64) {
        await BlobUtil.fs.writeFile(path, base64, 'base64');
    },

    async moveFile(from, to) {
        await BlobUtil.fs.mv(from, to);
    },

    /** Does nothing if `path` does not exist. */
    removeFile: removePath,

    getFileSize: async (path) => (await BlobUtil.fs.stat(path)).size,

    removeExports: () => removePath(getExportDirectory()),
};
