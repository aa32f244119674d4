import AsyncStorage from '@react-native-async-storage/async-storage';

import { preferences } from './preferences';

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => AsyncStorage.clear());

it('reads back a stored value', async () => {
    await preferences.setItem('lastSiteId', 'site');

    expect(await preferences.getItem('lastSiteId')).toBe('site');
});

it('resolves null for a missing key', async () => {
    expect(await preferences.getItem('settings')).toBeNull();
});

it('removes every value', async () => {
    await preferences.setItem('settings', '{}');
    await preferences.setItem('lastSiteId', 'site');

    await preferences.removeAll();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('rejects if the write fails', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

    await expect(preferences.setItem('settings', '{}')).rejects.toThrow('disk is full');
});
