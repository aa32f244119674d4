import { screen } from '@testing-library/react-native';

import { getRowAmount, getRowAmounts } from '../../../test/support/amountRows';
import {
    createLedgerWithWorker,
    MARCH,
    saveFullDays,
    settlePeriod,
} from '../../../test/support/createLedger';
import { openEarnings } from '../../../test/support/openEarnings';
import { findControl, tap } from '../../../test/support/renderApp';

/** 1–4 March are saved at 1,000, and then the rate rises to 1,200 from `effectiveFrom`. */
async function createLedgerWithRaise(effectiveFrom) {
    const ledger = await createLedgerWithWorker();
    await saveFullDays(ledger.services, ledger.worker, MARCH, 4);
    await ledger.services.payTerms.updatePayTerms(ledger.worker.id, {
        rateMinorUnits: 120_000,
        effectiveFrom,
    });
    return ledger;
}

async function openRecalculation(ledger) {
    await openEarnings(ledger);
    await tap('Recalculate period');
}

it('shows the old and new totals first', async () => {
    await openRecalculation(await createLedgerWithRaise('2027-03-03'));

    expect(getRowAmounts('Wages now', 'Wages after', 'Difference')).toEqual([
        '₺4,000.00',
        '₺4,400.00',
        '+₺400.00',
    ]);
});

it('returns to the repriced earnings', async () => {
    await openRecalculation(await createLedgerWithRaise('2027-03-03'));

    await tap('Recalculate');

    expect(getRowAmount('Gross earnings')).toBe('₺4,400.00');
});

it('cannot be run when no entry would change', async () => {
    await openRecalculation(await createLedgerWithRaise('2027-04-01'));

    expect(await findControl('Recalculate')).toBeDisabled();
});

it('applies the current rate from the period’s start on request', async () => {
    await openRecalculation(await createLedgerWithRaise('2027-04-01'));

    await tap(/^Apply the current rate from 1 March/);
    await tap('Recalculate');

    expect(getRowAmount('Gross earnings')).toBe('₺4,800.00');
});

it('offers to reopen a paid period', async () => {
    const ledger = await createLedgerWithRaise('2027-03-03');
    await settlePeriod(ledger, ledger.worker, MARCH);
    await openRecalculation(ledger);

    await tap('Recalculate');
    await tap('Reopen settlement');

    expect(await screen.findByText('Open · ₺400.00 remaining')).toBeOnTheScreen();
});

it('follows a change of period', async () => {
    await openRecalculation(await createLedgerWithRaise('2027-03-03'));

    await tap(/^Period:/);
    await tap('This month');

    expect(screen.getByText('Nothing to recalculate')).toBeOnTheScreen();
});
