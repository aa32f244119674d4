// Builds the preview and serves it on a free loopback port.
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';

import serveDirectory from 'sirv';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');

/** A development build keeps React's warnings. Returns `{ url, close }`. */
export async function startPreviewServer({ mode = 'development' } = {}) {
    const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'kalfa-preview-'));
    const buildArguments = [
        '--config',
        'dev/vite.config.mjs',
        '--mode',
        mode,
        '--logLevel',
        'error',
    ];
    execFileSync(
        process.execPath,
        ['node_modules/vite/bin/vite.js', 'build', ...buildArguments, '--outDir', outputDirectory],
        {
            cwd: PROJECT_DIRECTORY,
            env: { ...process.env, NODE_ENV: mode },
            stdio: 'inherit',
        },
    );
    const server = http.createServer(serveDirectory(outputDirectory)).listen(0, '127.0.0.1');
    await once(server, 'listening');
    return {
        url: `http://127.0.0.1:${server.address().port}`,
        async close() {
            server.closeAllConnections();
            server.close();
            fs.rmSync(outputDirectory, { recursive: true, force: true });
        },
    };
}
