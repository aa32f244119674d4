// Small unencrypted values, in async-storage.
import AsyncStorage from '@react-native-async-storage/async-storage';

export const preferences = {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    // clear() rejects on iOS when nothing was ever stored.
    removeAll: async () => {
        const keys = await AsyncStorage.getAllKeys();
        await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
    },
};
