// A keychain over `storage`, which has localStorage's methods.

const STORAGE_KEY = 'keychain';

export function createFakeKeyStore(storage) {
    return {
        modes: ['available', 'unreachable', 'keyMissing'],
        mode: 'available',

        async getKey() {
            if (this.mode === 'unreachable') {
                throw new Error('the keychain is unreachable');
            }
            return this.mode === 'keyMissing' ? null : storage.getItem(STORAGE_KEY);
        },

        async setKey(key) {
            storage.setItem(STORAGE_KEY, key);
            this.mode = 'available';
        },
    };
}
