import { startFlow } from './support/startFlow';

it('gives an advance from Home in three taps and the amount', async () => {
    const app = await startFlow({ data: 'sample' });

    await app.tap('Advance');
    await app.tap(/^Ali Yıldız/);
    // The keys go to the focused element, so the amount field must have taken the focus itself.
    await app.page.locator('input[aria-label=Amount]:focus').waitFor();
    await app.page.keyboard.type('1234,50');
    await app.page.getByLabel(/^You owe before: ₺/).waitFor();
    await app.page.getByLabel(/^You owe after: ₺[\d,]+\.50$/).waitFor();
    await app.tap('Save');

    expect(app.tapCount).toBe(3);
    await app.tap('Cash book');
    expect(await app.findControl(/−₺1,234\.50/).textContent()).toContain('Advance · Ali Yıldız');
});
