// Opens the preview in a fresh browser context, and drives it as a user does.
import { getTranslator } from '../../../src/i18n';

const CONTROL_ROLES = ['button', 'radio', 'checkbox', 'switch', 'link'];

// Notices from libraries about their own web builds. No change in the app can remove them.
const IGNORED_MESSAGES = [
    'props.pointerEvents is deprecated',
    '"shadow*" style props are deprecated',
    'Animated: `useNativeDriver` is not supported',
    // sqlite-wasm also offers a second storage backend, which op-sqlite does not use.
    'Ignoring inability to install OPFS sqlite3_vfs',
    // op-sqlite takes the semicolons inside CREATE TRIGGER for several statements.
    'Web execute() runs full SQL strings',
];

function collectProblems(page) {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('console', (message) => {
        const isProblem = message.type() === 'error' || message.type() === 'warning';
        if (isProblem && !IGNORED_MESSAGES.some((text) => message.text().includes(text))) {
            problems.push(message.text());
        }
    });
    return problems;
}

/**
 * `data` names a data set of dev/sampleData.js, and `modes` maps a fake's name to its mode. Today
 * is 6 April 2027. `problems` collects console errors and warnings.
 */
export async function openPreview(browser, url, options = {}) {
    const {
        data = 'empty',
        locale = 'en',
        modes,
        viewport = { width: 390, height: 844 },
    } = options;
    const context = await browser.newContext({
        viewport,
        deviceScaleFactor: options.deviceScaleFactor,
        timezoneId: 'Europe/Istanbul',
    });
    context.setDefaultTimeout(30_000);
    const page = await context.newPage();
    const problems = collectProblems(page);
    const t = getTranslator(locale);
    const parameters = new URLSearchParams({
        data,
        locale,
        now: options.now ?? '2027-04-06T08:12',
        ...modes,
    });
    await page.goto(`${url}/app.html?${parameters}`);
    await page.waitForFunction(() => window.previewAdapters, null, { timeout: 600_000 });

    const app = {
        page,
        problems,
        t,
        tapCount: 0,

        /** `name` is the whole accessible name, or a RegExp. Of several, the last lies on top. */
        findControl: (name) =>
            CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact: true }))
                .reduce((all, locator) => all.or(locator))
                .last(),

        async tap(name) {
            await app.findControl(name).click();
            app.tapCount += 1;
        },

        typeText: (label, text) =>
            page.getByRole('textbox', { name: label, exact: true }).last().fill(text),

        waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),

        /** Opens the date or time field named `name` and picks `text`: 2027-03-04 or 09:30. */
        async pickDate(name, text) {
            await app.tap(name);
            await page.locator('input[type=date], input[type=time]').fill(text);
            await app.tap(t('common.done'));
        },

        setMode: (fakeName, mode) =>
            page.evaluate(
                ([name, value]) => {
                    window.previewAdapters[name].mode = value;
                },
                [fakeName, mode],
            ),

        close: () => context.close(),
    };
    return app;
}
