// Files in memory: `files` maps each path to a Blob.

const EXPORT_DIRECTORY = '/cache/exports';

export function createFakeFileStore() {
    const files = new Map();
    let exportCount = 0;
    const fileStore = {
        modes: ['working', 'diskFull'],
        mode: 'working',
        files,

        async createExportPath(fileName) {
            exportCount += 1;
            return `${EXPORT_DIRECTORY}/${exportCount}/${fileName}`;
        },

        async writeBlob(path, blob) {
            if (fileStore.mode === 'diskFull') {
                throw new Error('write failed: ENOSPC (No space left on device)');
            }
            files.set(path, blob);
        },

        async writeBase64(path, base64) {
            const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
            await fileStore.writeBlob(path, new Blob([bytes]));
        },

        async moveFile(from, to) {
            files.set(to, files.get(from));
            files.delete(from);
        },

        removeFile: async (path) => files.delete(path),

        getFileSize: async (path) => files.get(path).size,

        async removeExports() {
            [...files.keys()]
                .filter((path) => path.startsWith(EXPORT_DIRECTORY))
                .forEach((path) => files.delete(path));
        },
    };
    return fileStore;
}
