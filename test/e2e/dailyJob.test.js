import { startFlow } from './support/startFlow';

/** Returns a flow on an empty ledger that has created a site and pasted a crew of three. */
async function createSiteAndCrew() {
    const app = await startFlow();
    await app.tap('Create your first site');
    await app.typeText('Name', 'Çamlık');
    await app.tap('Save');
    await app.tap('Add your first worker');
    await app.tap(/^Paste a crew/);
    await app.typeText(
        'Crew list',
        'Ali Yıldız 1000\nCem Öztürk\t1.200,50\n\nİsmail Işık - 900 TL',
    );
    await app.tap('Preview');
    await app.tap('Add 3 workers');
    await app.findControl('Take attendance').waitFor();
    return app;
}

it('shows the right balances after attendance, an advance and a reload', async () => {
    const app = await createSiteAndCrew();
    await app.tap('Take attendance');
    await app.tap('Mark all full');
    await app.tap('Ali Yıldız: Overtime');
    await app.tap('İsmail Işık: Half');
    await app.tap('Save attendance');
    await app.tap('Advance');
    await app.tap(/^Cem Öztürk/);
    await app.typeText('Amount', '200');
    await app.tap('Save');
    await app.waitForText('−₺200.00');

    await app.page.reload();
    await app.waitForText('Active sites');

    const readControl = (name) => app.findControl(name).textContent();
    expect(await readControl(/^Cash balance/)).toContain('−₺200.00');
    expect(await readControl(/^Çamlık/)).toContain('₺2,838');
    await app.tap('Workers');
    await app.waitForText('₺1,000 a day');
    expect(await readControl(/^Ali Yıldız/)).toContain('₺1,187.50');
    expect(await readControl(/^Cem Öztürk/)).toContain('₺1,000.50');
    expect(await readControl(/^İsmail Işık/)).toContain('₺450.00');
});
