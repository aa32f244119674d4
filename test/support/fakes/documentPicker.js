// A picker that returns the real file at `pickedPath`. While that is null, the user cancels.
import fs from 'node:fs';
import path from 'node:path';

export function createFakeDocumentPicker({ directory }) {
    const documentPicker = {
        pickedPath: null,

        async pickFile() {
            const uri = documentPicker.pickedPath;
            return uri && { uri, name: path.basename(uri), byteCount: fs.statSync(uri).size };
        },

        async copyToCache({ uri }, fileName) {
            const copyPath = path.join(directory, fileName);
            fs.copyFileSync(uri, copyPath);
            return copyPath;
        },
    };
    return documentPicker;
}
