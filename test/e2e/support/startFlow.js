// Starts a flow for one test, which then fails on any console error or warning.
import { addCleanup } from '../../support/cleanups';
import { launchChromium } from './launchChromium';
import { openPreview } from './openPreview';

export async function startFlow(options) {
    const browser = await launchChromium();
    try {
        const app = await openPreview(browser, process.env.PREVIEW_URL, options);
        addCleanup(async () => {
            await browser.close();
            expect(app.problems).toEqual([]);
        });
        return app;
    } catch (error) {
        await browser.close();
        throw error;
    }
}
