// The system's share sheet, through react-native-share. Each call resolves false if cancelled.
import Share from 'react-native-share';

/** Both platforms parse the URL, so a `#`, `%` or space in a file name must be encoded. */
function toFileUrl(path) {
    return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

async function openShareSheet(options) {
    const { success } = await Share.open({ ...options, failOnCancel: false });
    return success;
}

export const shareSheet = {
    shareFiles({ paths, mimeType, title }) {
        const urls = paths.map(toFileUrl);
        // On Android, `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept than ACTION_SEND.
        const attachments = urls.length === 1 ? { url: urls[0] } : { urls };
        return openShareSheet({ ...attachments, type: mimeType, title, subject: title });
    },

    shareText: (text) => openShareSheet({ message: text }),
};
