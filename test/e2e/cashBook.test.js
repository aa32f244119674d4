import { startFlow } from './support/startFlow';

it('loads further pages while scrolling, down to the opening cash', async () => {
    const app = await startFlow({ data: 'sample' });
    await app.tap('Cash book');
    await app.tap(/^Period:/);
    await app.tap('All dates');

    const oldestRow = app.findControl(/Opening cash/);
    await app.findControl(/Scaffold rental/).hover();
    while (!(await oldestRow.isVisible())) {
        await app.page.mouse.wheel(0, 600);
    }

    expect(await oldestRow.textContent()).toMatch(/\+₺50,000\.00₺50,000\.00$/);
});

it('deletes a transaction after a swipe and a confirmation', async () => {
    const app = await startFlow({ data: 'sample' });
    await app.tap('Cash book');
    const row = app.findControl(/^Materials/);
    const { x, y, width } = await row.boundingBox();

    await app.page.mouse.move(x + width - 20, y + 20);
    await app.page.mouse.down();
    await app.page.mouse.move(x + 100, y + 20, { steps: 10 });
    await app.page.mouse.up();
    await app.tap('Delete');

    await app.waitForText('Transaction deleted');
    await row.waitFor({ state: 'detached' });
    expect(await app.findControl('Add transaction').isVisible()).toBe(true);
});
