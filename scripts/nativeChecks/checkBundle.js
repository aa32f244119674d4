// Builds a platform's release bundle, checks its modules and compiles it with Hermes.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, runCliCommand, runCommand } from './runCommand';

const HERMES_COMPILER_PATHS = {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
};
const TOOLING_MODULE = /^(bench|dev|scripts|test)\/|^src\/.*\.test\.js$|\/react-native-web\//;
// On Android, importing react-native-maps throws, because its native module is not linked.
const FORBIDDEN_MODULES = {
    android: [TOOLING_MODULE, /\/react-native-maps\//],
    ios: [TOOLING_MODULE],
};

function listModules(sourceMapPath) {
    const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
    return sources.map((source) =>
        path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, '/'),
    );
}

function formatFileSize(filePath) {
    return `${(fs.statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

export function checkBundle(platform, outputDirectory) {
    const [bundlePath, sourceMapPath, bytecodePath] = ['bundle', 'map', 'hbc'].map((extension) =>
        path.join(outputDirectory, `index.${extension}`),
    );
    // The native builds do not minify either, because Hermes compiles the bundle.
    runCliCommand(
        'bundle',
        `--platform=${platform}`,
        '--dev=false',
        '--minify=false',
        '--entry-file=index.js',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${sourceMapPath}`,
        `--assets-dest=${path.join(outputDirectory, 'assets')}`,
    );

    const modules = listModules(sourceMapPath);
    assert.ok(modules.includes('src/App.js'), `${sourceMapPath} does not list src/App.js`);
    const forbidden = modules.filter((modulePath) =>
        FORBIDDEN_MODULES[platform].some((pattern) => pattern.test(modulePath)),
    );
    assert.deepEqual(forbidden, [], `the ${platform} bundle contains [${forbidden}]`);

    const compilerPath = path.join(
        PROJECT_DIRECTORY,
        'node_modules/hermes-compiler/hermesc',
        HERMES_COMPILER_PATHS[process.platform],
    );
    runCommand(compilerPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
    console.log(
        `${platform}: ${modules.length} modules, ${formatFileSize(bundlePath)} of JavaScript, ` +
            `${formatFileSize(bytecodePath)} of Hermes bytecode`,
    );
}
