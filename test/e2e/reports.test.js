import { findPrintProblems } from './support/findPrintProblems';
import { startFlow } from './support/startFlow';

/** Resolves with the tab that the share sheet's fake opens after a tap on `name`. */
async function tapForNewTab(app, name) {
    const [tab] = await Promise.all([app.page.context().waitForEvent('page'), app.tap(name)]);
    await tab.waitForLoadState();
    return tab;
}

it('sends a worker a statement from Home in four taps', async () => {
    const app = await startFlow({ data: 'sample' });

    await app.tap(/^Workers/);
    await app.tap(/Ali Koç/);
    await app.tap('Send statement');
    const tab = await tapForNewTab(app, 'Text');

    expect(app.tapCount).toBe(4);
    expect(await tab.textContent('body')).toMatch(
        /^Ali Koç\nWorker statement.*Closing balance: ₺/s,
    );
});

it('downloads a workbook under a name that says what it is', async () => {
    const app = await startFlow({ data: 'sample' });
    await app.tap('Reports');
    await app.tap('Last month');
    await app.tap('Excel');

    const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('Generate')]);

    expect(download.suggestedFilename()).toBe('Attendance table - March 2027.xlsx');
});

it('fits long names and nine-digit amounts on the printed pages', async () => {
    const app = await startFlow({ data: 'extreme' });
    await app.tap('Reports');
    await app.tap('Last month');

    for (const reportName of [
        'Attendance table',
        'Payday sheet',
        'Cash book',
        'Site cost',
        'Full data',
    ]) {
        await app.tap(reportName);
        const tab = await tapForNewTab(app, 'Generate');

        expect(await tab.locator('.page').count()).toBeGreaterThan(0);
        expect(await tab.evaluate(findPrintProblems)).toEqual([]);
        await tab.close();
    }
});
