// Real files in `directory`. In the mode 'diskFull', a write leaves an empty file and fails.
import fs from 'node:fs';
import path from 'node:path';

export function createFakeFileStore({ directory }) {
    const exportDirectory = path.join(directory, 'exports');
    const fileStore = {
        mode: 'working',

        async createExportPath(fileName) {
            fs.mkdirSync(exportDirectory, { recursive: true });
            return path.join(fs.mkdtempSync(exportDirectory + path.sep), fileName);
        },

        async writeBase64(filePath, base64) {
            if (fileStore.mode === 'diskFull') {
                fs.writeFileSync(filePath, '');
                throw new Error('write failed: ENOSPC (No space left on device)');
            }
            fs.writeFileSync(filePath, base64, 'base64');
        },

        moveFile: async (from, to) => fs.renameSync(from, to),

        removeFile: async (filePath) => fs.rmSync(filePath, { force: true }),

        getFileSize: async (filePath) => fs.statSync(filePath).size,

        removeExports: async () => fs.rmSync(exportDirectory, { recursive: true, force: true }),

        /** Returns the path of every file in the export directory. */
        listExports() {
            if (!fs.existsSync(exportDirectory)) {
                return [];
            }
            return fs
                .readdirSync(exportDirectory, { recursive: true })
                .map((name) => path.join(exportDirectory, name))
                .filter((filePath) => fs.statSync(filePath).isFile());
        },
    };
    return fileStore;
}
