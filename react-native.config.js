module.exports = {
    dependencies: {
        // On Android it needs a Google API key, so src/adapters/LocationMap.android.js replaces it.
        'react-native-maps': { platforms: { android: null } },
    },
};
