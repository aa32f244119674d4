// Writes a PNG of every screen and state to artifacts/screenshots/<locale>-<width>/.
//
// Usage: npm run screenshots -- [--only <text in a scenario's name>] [--variant tr-360,en-390]
// A variant is a language and a width (360, 390 or 430). The suffix -large scales the text by 1.3.
//
// A file in scenarios/ exports `{ name, run(app, capture), ...options of openPreview }` objects.
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { findLayoutProblems } from '../../test/e2e/support/findLayoutProblems';
import { launchChromium } from '../../test/e2e/support/launchChromium';
import { openPreview } from '../../test/e2e/support/openPreview';
import { startPreviewServer } from '../../test/e2e/support/previewServer';
import { LARGE_TEXT_STYLE } from './largeTextStyle';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../artifacts/screenshots');
const VIEWPORT_HEIGHTS = { 360: 640, 390: 844, 430: 932 };
const SETTLE_DELAY_MS = 450;

function loadScenarios(nameFilter) {
    const directory = path.join(__dirname, 'scenarios');
    return fs
        .readdirSync(directory)
        .flatMap((fileName) => require(path.join(directory, fileName)).default)
        .filter((scenario) => scenario.name.includes(nameFilter));
}

/** Returns the scenario's problems: failed steps, console errors and layout faults. */
async function runScenario(browser, url, { name, run, ...options }, variant) {
    const [locale, width, textSize] = variant.split('-');
    const viewport = { width: Number(width), height: VIEWPORT_HEIGHTS[width] };
    const app = await openPreview(browser, url, {
        ...options,
        locale,
        viewport,
        deviceScaleFactor: 2,
    });

    if (textSize === 'large') {
        await app.page.addStyleTag({ content: LARGE_TEXT_STYLE });
    }

    async function capture(stateName) {
        await app.page.mouse.move(0, 0);
        await app.page.waitForTimeout(SETTLE_DELAY_MS);
        await app.page.screenshot({
            path: path.join(OUTPUT_DIRECTORY, variant, `${name}-${stateName}.png`),
        });
        const layoutProblems = await app.page.evaluate(findLayoutProblems);
        app.problems.push(...layoutProblems.map((problem) => `${stateName}: ${problem}`));
    }

    try {
        await run(app, capture);
    } catch (error) {
        app.problems.push(error.message);
        await capture('failure');
    }
    await app.close();
    return app.problems.map((problem) => `${variant} ${name}: ${problem}`);
}

async function takeScreenshots() {
    const { values } = parseArgs({
        options: {
            only: { type: 'string', default: '' },
            variant: { type: 'string', default: 'tr-360,en-360,tr-390,en-390' },
        },
    });
    const scenarios = loadScenarios(values.only);
    const server = await startPreviewServer();
    const browser = await launchChromium();
    const problemLists = await Promise.all(
        values.variant.split(',').map(async (variant) => {
            const problems = [];
            for (const scenario of scenarios) {
                problems.push(...(await runScenario(browser, server.url, scenario, variant)));
            }
            return problems;
        }),
    );
    await browser.close();
    await server.close();
    const problems = problemLists.flat();
    problems.forEach((problem) => console.error(problem));
    console.log(`${scenarios.length} scenarios, ${problems.length} problems: ${OUTPUT_DIRECTORY}`);
    process.exitCode = problems.length > 0 ? 1 : 0;
}

takeScreenshots();
