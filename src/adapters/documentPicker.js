// The system's file picker, through @react-native-documents/picker.
import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';

export const documentPicker = {
    /** Resolves `{ uri, name, byteCount }`, or null if cancelled. An unknown `byteCount` is null. */
    async pickFile() {
        try {
            // On iOS, keepLocalCopy moves its source. In the mode 'open', that is the user's own file.
            const [{ uri, name, size }] = await pick({ mode: 'import' });
            return { uri, name: name ?? '', byteCount: size ?? null };
        } catch (error) {
            if (error.code === errorCodes.OPERATION_CANCELED) {
                return null;
            }
            throw error;
        }
    },

    /** Copies a picked file to the cache as `fileName`, and resolves the copy's path. */
    async copyToCache({ uri }, fileName) {
        const [copy] = await keepLocalCopy({
            files: [{ uri, fileName }],
            destination: 'cachesDirectory',
        });
        if (copy.status !== 'success') {
            throw new Error(copy.copyError);
        }
        return decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
    },
};
