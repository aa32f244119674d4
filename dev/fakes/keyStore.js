// A keychain over `storage`, which has localStorage's methods.

const getStorageKey = (fileName = 'kalfa.db') => `keychain:${fileName}`;

export function createFakeKeyStore(storage) {
    const keyStore = {
        modes: ['available', 'unreachable', 'keyMissing'],
        mode: 'available',

        async getKey(fileName) {
            assertReachable();
            return keyStore.mode === 'keyMissing' ? null : storage.getItem(getStorageKey(fileName));
        },

        async setKey(key, fileName) {
            assertReachable();
            storage.setItem(getStorageKey(fileName), key);
            keyStore.mode = 'available';
        },

        async removeKey(fileName) {
            assertReachable();
            storage.removeItem(getStorageKey(fileName));
        },
    };

    function assertReachable() {
        if (keyStore.mode === 'unreachable') {
            throw new Error('the keychain is unreachable');
        }
    }

    return keyStore;
}
