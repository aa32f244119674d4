import { startFlow } from './support/startFlow';

// The sample ledger holds 1,599,187.50, and owes 41 workers 1,107,912.50 for March.
const PAY_LABEL = 'Pay 41 workers · ₺1,107,912.50';
const BALANCE_BEFORE = '₺1,599,187.50';
const BALANCE_AFTER = '₺491,275.00';

async function openConfirmation() {
    const app = await startFlow({ data: 'sample' });
    await app.tap('Payday');
    await app.tap(PAY_LABEL);
    return app;
}

/** Relaunches the app, and returns the text of the cash balance card on Home. */
async function readStoredBalance(app) {
    await app.page.reload();
    await app.waitForText('Active sites');
    return app.findControl(/^Cash balance/).textContent();
}

it('pays the whole crew in three taps from Home', async () => {
    const app = await openConfirmation();

    await app.tap('Confirm');

    await app.waitForText('Everyone is paid');
    expect(app.tapCount).toBe(3);
    expect(await readStoredBalance(app)).toContain(BALANCE_AFTER);
});

it('pays once when Confirm is tapped twice', async () => {
    const app = await openConfirmation();

    await app.findControl('Confirm').dblclick();

    await app.waitForText('Everyone is paid');
    expect(await readStoredBalance(app)).toContain(BALANCE_AFTER);
});

it('pays nothing when a second tap on Pay lands on the confirmation', async () => {
    const app = await startFlow({ data: 'sample' });
    await app.tap('Payday');
    const { x, y, width, height } = await app.findControl(PAY_LABEL).boundingBox();
    await app.tap(PAY_LABEL);
    await app.findControl('Confirm').waitFor();

    await app.page.mouse.click(x + width / 2, y + height / 2);

    await app.findControl('Confirm').waitFor({ state: 'detached' });
    expect(await readStoredBalance(app)).toContain(BALANCE_BEFORE);
});

it('leaves no payment and no settlement when the save fails', async () => {
    const app = await openConfirmation();
    await app.setMode('ledgerFile', 'diskFull');

    await app.tap('Confirm');

    await app.waitForText(app.t('errors.DISK_FULL'));
    expect(await readStoredBalance(app)).toContain(BALANCE_BEFORE);
    await app.tap('Earnings');
    await app.tap('Ali Arslan');
    await app.tap(/^Period:/);
    await app.tap('Last month');
    await app.waitForText('Not settled');
});
