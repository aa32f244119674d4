// Builds the child process's script, runs it and kills it.
import { spawn } from 'node:child_process';
import path from 'node:path';

import { build } from 'vite';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../artifacts/crash');

/** A bundle starts several times faster than the same modules under Babel. */
export async function buildChild() {
    await build({
        configFile: false,
        logLevel: 'error',
        ssr: { noExternal: true, external: ['better-sqlite3-multiple-ciphers'] },
        build: {
            ssr: path.join(__dirname, 'child.js'),
            outDir: OUTPUT_DIRECTORY,
            rolldownOptions: { output: { format: 'cjs', entryFileNames: 'child.cjs' } },
        },
    });
}

/**
 * Sends SIGKILL `killDelayMs` after the child is ready, or never if that is null. Resolves
 * `{ acknowledgedCount, durationMs }`, and rejects if the child fails by itself.
 */
export function runChild(childOptions, killDelayMs) {
    const child = spawn(
        process.execPath,
        [path.join(OUTPUT_DIRECTORY, 'child.cjs'), JSON.stringify(childOptions)],
        { stdio: ['ignore', 'pipe', 'inherit'] },
    );
    let output = '';
    let readyTime;
    let lastOutputTime;
    let killTimer;
    child.stdout.once('data', () => {
        readyTime = performance.now();
        if (killDelayMs !== null) {
            killTimer = setTimeout(() => child.kill('SIGKILL'), killDelayMs);
        }
    });
    child.stdout.on('data', (chunk) => {
        output += chunk;
        lastOutputTime = performance.now();
    });
    return new Promise((resolve, reject) => {
        child.on('error', reject);
        child.on('close', (exitCode) => {
            clearTimeout(killTimer);
            if (exitCode) {
                reject(new Error(`the child failed with exitCode=${exitCode}`));
                return;
            }
            resolve({
                acknowledgedCount: output.split('acknowledged\n').length - 1,
                durationMs: lastOutputTime - readyTime,
            });
        });
    });
}
