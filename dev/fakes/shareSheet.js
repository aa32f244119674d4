// Downloads each shared file. Text, and the HTML that stands for a PDF, open in a new tab.
import { createFakeShareSheet as createRecorder } from '../../test/support/fakes/shareSheet';

function openBlob(blob, fileName) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    if (blob.type.startsWith('text/')) {
        link.target = '_blank';
    } else {
        link.download = fileName;
    }
    link.click();
}

export function createFakeShareSheet({ fileStore }) {
    const shareSheet = createRecorder();
    const { shareFiles, shareText } = shareSheet;
    return Object.assign(shareSheet, {
        async shareFiles(item) {
            const isShared = await shareFiles(item);
            if (isShared) {
                item.paths.forEach((path) =>
                    openBlob(fileStore.files.get(path), path.split('/').at(-1)),
                );
            }
            return isShared;
        },

        async shareText(text) {
            const isShared = await shareText(text);
            if (isShared) {
                openBlob(new Blob([text], { type: 'text/plain;charset=utf-8' }));
            }
            return isShared;
        },
    });
}
