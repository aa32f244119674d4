// The key of each ledger file, in the iOS keychain or behind the Android Keystore.
import {
    ACCESSIBLE,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
    STORAGE_TYPE,
} from 'react-native-keychain';

const getService = (fileName) => `app.kalfa.ledger.key.${fileName}`;

export const keyStore = {
    /** Resolves null if no key is stored, and rejects if the keychain is unreachable. */
    async getKey(fileName) {
        const credentials = await getGenericPassword({ service: getService(fileName) });
        return credentials ? credentials.password : null;
    },

    async setKey(key, fileName) {
        await setGenericPassword('ledger', key, {
            service: getService(fileName),
            accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
            storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
        });
    },

    async removeKey(fileName) {
        await resetGenericPassword({ service: getService(fileName) });
    },
};
