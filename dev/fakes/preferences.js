// Preferences over `storage`, which has localStorage's methods.

const STORAGE_KEY = 'preferences';

export function createFakePreferences(storage) {
    const readAll = () => JSON.parse(storage.getItem(STORAGE_KEY)) ?? {};
    return {
        getItem: async (key) => readAll()[key] ?? null,
        setItem: async (key, value) =>
            storage.setItem(STORAGE_KEY, JSON.stringify({ ...readAll(), [key]: value })),
        removeAll: async () => storage.removeItem(STORAGE_KEY),
    };
}
