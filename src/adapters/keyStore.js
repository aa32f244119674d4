// The ledger's key, in the iOS keychain or behind the Android Keystore.
import {
    ACCESSIBLE,
    getGenericPassword,
    setGenericPassword,
    STORAGE_TYPE,
} from 'react-native-keychain';

const SERVICE = 'app.kalfa.ledger.key';

export const keyStore = {
    /** Resolves null if no key is stored, and rejects if the keychain is unreachable. */
    async getKey() {
        const credentials = await getGenericPassword({ service: SERVICE });
        return credentials ? credentials.password : null;
    },

    async setKey(key) {
        await setGenericPassword('ledger', key, {
            service: SERVICE,
            accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
            storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
        });
    },
};
