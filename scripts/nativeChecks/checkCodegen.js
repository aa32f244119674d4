// Runs React Native's code generator on the specification of every native library.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, runCommand } from './runCommand';

export function checkCodegen(platform, outputDirectory) {
    const outputPath = path.join(outputDirectory, 'codegen');
    runCommand(process.execPath, [
        'node_modules/react-native/scripts/generate-codegen-artifacts.js',
        `--path=${PROJECT_DIRECTORY}`,
        `--targetPlatform=${platform}`,
        `--outputPath=${outputPath}`,
        // Without this, React Native's own specifications are written into node_modules.
        '--forceOutputPath',
    ]);
    const fileCount = fs
        .readdirSync(outputPath, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile()).length;
    assert.ok(fileCount > 0, `codegen wrote no file to ${outputPath}`);
    console.log(`${platform}: codegen wrote ${fileCount} files`);
}
