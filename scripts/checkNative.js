// Checks what can be checked of the phone builds without an SDK. Usage: npm run check:native
import fs from 'node:fs';
import path from 'node:path';

import { checkAutolinking } from './nativeChecks/checkAutolinking';
import { checkBundle } from './nativeChecks/checkBundle';
import { checkCodegen } from './nativeChecks/checkCodegen';
import { PROJECT_DIRECTORY } from './nativeChecks/runCommand';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'artifacts/native');

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
checkAutolinking();
for (const platform of ['android', 'ios']) {
    const outputDirectory = path.join(OUTPUT_DIRECTORY, platform);
    fs.mkdirSync(outputDirectory, { recursive: true });
    checkCodegen(platform, outputDirectory);
    checkBundle(platform, outputDirectory);
}
