// Launches the Chromium that CHROMIUM_PATH names, or else the one on PATH.
import fs from 'node:fs';
import path from 'node:path';

import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findExecutable() {
    const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
        EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
    );
    const executablePath =
        process.env.CHROMIUM_PATH ?? candidates.find((file) => fs.existsSync(file));
    if (!executablePath) {
        throw new Error(`none of ${EXECUTABLE_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
    }
    return executablePath;
}

export function launchChromium() {
    return chromium.launch({
        executablePath: findExecutable(),
        args: ['--disable-gpu', '--disable-quic'],
    });
}
