// Picks the last backup that was shared in this tab, or else opens the browser's file dialog. The
// other modes pick a file that a restore refuses.
import { PAGE_BYTE_COUNT } from '../../src/database/backupFile';
import { serializeBackup } from './backupEmulation';

function openFileDialog() {
    return new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file' });
        input.addEventListener('change', () => resolve(input.files[0]));
        input.addEventListener('cancel', () => resolve(null));
        input.click();
    });
}

export function createFakeDocumentPicker({ fileStore, shareSheet }) {
    // Kept here, as another app would keep it, because the app purges its own exports.
    let lastBackup = null;
    const { shareFiles } = shareSheet;
    shareSheet.shareFiles = (item) => {
        if (item.title?.endsWith('.kalfa')) {
            lastBackup = new File([fileStore.files.get(item.paths[0])], item.title);
        }
        return shareFiles(item);
    };

    const pickBackup = async () => lastBackup ?? openFileDialog();

    async function pickAlteredBackup(alterFile) {
        const file = await pickBackup();
        return file && new File([await alterFile(file)], file.name);
    }

    const pickers = {
        lastBackup: pickBackup,
        fileDialog: openFileDialog,
        cancelled: () => null,
        photo: () => new File(['JFIF'], 'IMG_2041.jpg'),
        tooLarge: () => ({ name: 'VID_2041.mp4', size: 2 * 1024 ** 3 }),
        truncated: () => pickAlteredBackup((file) => file.slice(0, PAGE_BYTE_COUNT - 1)),
        newerVersion: () =>
            pickAlteredBackup(async (file) =>
                serializeBackup({ ...JSON.parse(await file.text()), user_version: 999 }),
            ),
    };

    const documentPicker = {
        modes: Object.keys(pickers),
        mode: 'lastBackup',

        async pickFile() {
            const file = await pickers[documentPicker.mode]();
            return file && { file, name: file.name, byteCount: file.size };
        },

        async copyToCache({ file }, fileName) {
            await fileStore.writeBlob(`/cache/${fileName}`, file);
            return `/cache/${fileName}`;
        },
    };
    return documentPicker;
}
