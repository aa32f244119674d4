// Runs the build tools from the project's root.
import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const MAX_OUTPUT_BYTE_COUNT = 64 * 1024 * 1024;

/** Returns the standard output. Throws, with both outputs, if the command fails. */
export function runCommand(executablePath, commandArguments) {
    return execFileSync(executablePath, commandArguments, {
        cwd: PROJECT_DIRECTORY,
        encoding: 'utf8',
        maxBuffer: MAX_OUTPUT_BYTE_COUNT,
        stdio: 'pipe',
    });
}

/** Runs `react-native <command>`. */
export function runCliCommand(command, ...commandArguments) {
    const cliPath = 'node_modules/react-native/cli.js';
    return runCommand(process.execPath, [cliPath, command, ...commandArguments]);
}
