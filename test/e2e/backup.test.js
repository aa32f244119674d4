import { startFlow } from './support/startFlow';

const PASSPHRASE = 'kırmızı tuğla 42';

function readCashBalance({ page }) {
    return page
        .getByText(/^₺[\d,]+\.\d\d$/)
        .first()
        .textContent();
}

it('restores a downloaded backup from the locked screen after the key is lost', async () => {
    const app = await startFlow({ data: 'sample' });
    const { page } = app;
    await app.waitForText('Active sites');
    const expectedBalance = await readCashBalance(app);

    await app.tap('Settings');
    await app.tap(/^Back up/);
    await app.typeText('Passphrase', PASSPHRASE);
    await app.typeText('Passphrase again', PASSPHRASE);
    const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Create backup')]);
    await app.waitForText('Backup shared');

    await page.goto(`${page.url()}&keyStore=keyMissing`);
    await app.tap('Restore a backup');
    const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        app.tap('Choose backup file'),
    ]);
    await fileChooser.setFiles(await download.path());
    await app.typeText('Passphrase', PASSPHRASE);
    await app.tap('Open backup');
    await app.tap('Restore this backup');

    await app.waitForText('Active sites');
    expect(await readCashBalance(app)).toBe(expectedBalance);
});
