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
