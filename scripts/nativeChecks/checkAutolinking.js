// Checks that each native library is linked, and that none adds an Android permission unnoticed.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { PROJECT_DIRECTORY, runCliCommand } from './runCommand';

const UNLINKED_LIBRARIES = { android: ['react-native-maps'], ios: [] };

function hasNativeCode(name) {
    const fileNames = fs.readdirSync(path.join(PROJECT_DIRECTORY, 'node_modules', name));
    return name !== 'react-native' && fileNames.some((fileName) => fileName.endsWith('.podspec'));
}

/** Returns each permission that the module's manifest declares or removes. */
function listPermissions(moduleDirectory) {
    const manifestPath = path.join(moduleDirectory, 'src/main/AndroidManifest.xml');
    return fs.readFileSync(manifestPath, 'utf8').match(/android\.permission\.\w+/g) ?? [];
}

export function checkAutolinking() {
    const config = JSON.parse(runCliCommand('config'));
    const nativeLibraries = Object.keys(dependencies).filter(hasNativeCode);
    for (const [platform, expectedUnlinked] of Object.entries(UNLINKED_LIBRARIES)) {
        const unlinked = nativeLibraries.filter(
            (name) => !config.dependencies[name]?.platforms[platform],
        );
        assert.deepEqual(unlinked, expectedUnlinked, `unlinked on ${platform}: [${unlinked}]`);
        console.log(`${platform}: ${nativeLibraries.length - unlinked.length} libraries linked`);
    }

    const appPermissions = listPermissions(path.join(PROJECT_DIRECTORY, 'android/app'));
    const unlisted = Object.values(config.dependencies)
        .filter(({ platforms }) => platforms.android)
        .flatMap(({ platforms }) => listPermissions(platforms.android.sourceDir))
        .filter((permission) => !appPermissions.includes(permission));
    assert.deepEqual(unlisted, [], `AndroidManifest.xml must declare or remove [${unlisted}]`);
}
