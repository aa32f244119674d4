import { NativeModules } from 'react-native';

import { keyStore } from './keyStore';

jest.mock('react-native/Libraries/BatchedBridge/NativeModules', () => {
    const nativeModules = jest.requireActual('@react-native/jest-preset/jest/mocks/NativeModules');
    nativeModules.default.RNKeychainManager = {
        getGenericPasswordForOptions: jest.fn(),
        setGenericPasswordForOptions: jest.fn(),
        resetGenericPasswordForOptions: jest.fn(),
    };
    return nativeModules;
});

const keychain = NativeModules.RNKeychainManager;

it('resolves the key of the named file', async () => {
    keychain.getGenericPasswordForOptions.mockImplementation(async ({ service }) => ({
        password: `key in ${service}`,
    }));

    expect(await keyStore.getKey('kalfa-1.db')).toBe('key in app.kalfa.ledger.key.kalfa-1.db');
});

it('resolves null for an absent key', async () => {
    keychain.getGenericPasswordForOptions.mockResolvedValue(false);

    expect(await keyStore.getKey('kalfa.db')).toBeNull();
});

it('rejects if the keychain is unreachable', async () => {
    keychain.getGenericPasswordForOptions.mockRejectedValue(new Error('E_CRYPTO_FAILED'));

    await expect(keyStore.getKey('kalfa.db')).rejects.toThrow('E_CRYPTO_FAILED');
});

it('stores a key that is readable in the background, with no prompt', async () => {
    await keyStore.setKey('ab12', 'kalfa.db');

    expect(keychain.setGenericPasswordForOptions).toHaveBeenCalledWith(
        expect.objectContaining({
            service: 'app.kalfa.ledger.key.kalfa.db',
            accessible: 'AccessibleAfterFirstUnlock',
            storage: 'KeystoreAESGCM_NoAuth',
        }),
        'ledger',
        'ab12',
    );
});

it('removes only the key of the named file', async () => {
    await keyStore.removeKey('kalfa-1.db');

    expect(keychain.resetGenericPasswordForOptions.mock.calls).toEqual([
        [{ service: 'app.kalfa.ledger.key.kalfa-1.db' }],
    ]);
});
