import { screen } from '@testing-library/react-native';

import { getRowAmount } from '../../../test/support/amountRows';
import { createLedgerWithWorker, MARCH, settlePeriod } from '../../../test/support/createLedger';
import { openEarnings } from '../../../test/support/openEarnings';
import { tap, typeText } from '../../../test/support/renderApp';

async function fillNewAdjustment(ledger, reason = 'Plaster, block A') {
    await openEarnings(ledger);
    await tap('Add adjustment');
    await typeText('Amount', '1,250.50');
    await typeText('Reason', reason);
}

async function openBonus() {
    const ledger = await createLedgerWithWorker();
    await ledger.services.adjustments.addAdjustment({
        workerId: ledger.worker.id,
        type: 'bonus',
        amountMinorUnits: 75_000,
        date: '2027-03-20',
        reason: 'Night pour',
    });
    await openEarnings(ledger);
    await tap(/Night pour/);
}

it('dates a lump-sum job at the end of the shown period, at the default site', async () => {
    const ledger = await createLedgerWithWorker();
    await fillNewAdjustment(ledger);

    await tap('Lump-sum job');
    await tap('Save');

    const { adjustments } = await ledger.services.settlements.loadEarnings(ledger.worker.id, MARCH);
    expect(adjustments).toMatchObject([
        { type: 'lumpSum', amountMinorUnits: 125_050, date: MARCH.to, siteId: ledger.site.id },
    ]);
});

it('refuses a blank reason', async () => {
    await fillNewAdjustment(await createLedgerWithWorker(), '  ');

    await tap('Save');

    expect(screen.getByText('Enter a reason.')).toBeOnTheScreen();
});

it('offers to reopen a paid period', async () => {
    const ledger = await createLedgerWithWorker();
    await settlePeriod(ledger, ledger.worker, MARCH);
    await fillNewAdjustment(ledger);

    await tap('Save');
    await tap('Reopen settlement');

    expect(await screen.findByText('Open · ₺1,250.50 remaining')).toBeOnTheScreen();
});

it('shows an edit in the earnings', async () => {
    await openBonus();

    await tap('Deduction');
    await tap('Save');

    expect(getRowAmount('Gross earnings')).toBe('−₺750.00');
});

it('names the adjustment before deleting it', async () => {
    await openBonus();

    await tap('Delete adjustment');

    expect(screen.getByText(/^Bonus of ₺750.00 for Ali, 20 Mar 2027/)).toBeOnTheScreen();
});

it('takes a deleted adjustment out of the earnings', async () => {
    await openBonus();

    await tap('Delete adjustment');
    await tap('Delete');

    expect(getRowAmount('Gross earnings')).toBe('₺0.00');
});
