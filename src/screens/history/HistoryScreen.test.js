import { screen } from '@testing-library/react-native';

import { addCash, createLedgerWithWorker } from '../../../test/support/createLedger';
import { renderApp, tap } from '../../../test/support/renderApp';

async function openHistory(ledger) {
    await renderApp(ledger);
    await tap('Cash book');
    await tap('More actions');
    await tap('History');
}

async function createLedgerWithEdits() {
    const ledger = await createLedgerWithWorker({}, { now: '2027-04-06T14:30' });
    const { services, worker } = ledger;
    const { id } = await addCash(services, 'expense', 900_000);
    await services.cash.updateCashTransaction(id, { amountMinorUnits: 960_000 });
    await services.payTerms.updatePayTerms(worker.id, { rateMinorUnits: 120_000 });
    return ledger;
}

it('shows an edit with its time and its old and new values', async () => {
    await openHistory(await createLedgerWithEdits());

    expect(screen.getByText('14:30')).toBeOnTheScreen();
    expect(screen.getByText('Amount: ₺9,000.00 → ₺9,600.00')).toBeOnTheScreen();
});

it('filters by record type', async () => {
    await openHistory(await createLedgerWithEdits());

    await tap(/^Record:/);
    await tap(/Pay terms/);

    expect(screen.getByText('Pay terms changed')).toBeOnTheScreen();
    expect(screen.queryByText('Expense changed')).toBeNull();
});

it('explains an empty history', async () => {
    await openHistory(await createLedgerWithWorker());

    expect(screen.getByText('No changes yet')).toBeOnTheScreen();
});
