import { screen } from '@testing-library/react-native';

import {
    createLedgerWithWorker,
    MARCH,
    saveFullDays,
    settlePeriod,
} from '../../../test/support/createLedger';
import { openEarnings } from '../../../test/support/openEarnings';
import { findControl, tap } from '../../../test/support/renderApp';
import { getMonthPeriod } from '../../domain/dates';

const FEBRUARY = getMonthPeriod('2027-02');

/** February is paid, and March is open with 1,000 remaining. */
async function openSettlements() {
    const ledger = await createLedgerWithWorker();
    const { services, worker } = ledger;
    await saveFullDays(services, worker, FEBRUARY, 2);
    await settlePeriod(ledger, worker, FEBRUARY);
    await saveFullDays(services, worker, MARCH, 3);
    await settlePeriod(ledger, worker, MARCH, { amountMinorUnits: 200_000 });
    await openEarnings(ledger);
    await tap('Settlements');
    return () => services.settlements.listSettlements(worker.id);
}

it('says when there is no settlement', async () => {
    await openEarnings(await createLedgerWithWorker());

    await tap('Settlements');

    expect(screen.getByText('No settlements yet')).toBeOnTheScreen();
});

it('shows what remains of an open settlement', async () => {
    await openSettlements();

    expect(await findControl(/^March 2027/)).toHaveTextContent(/Open · ₺1,000.00 remaining/);
});

it('reopens a paid settlement', async () => {
    const listSettlements = await openSettlements();

    await tap(/^February 2027/);
    await tap('Reopen settlement');
    await tap('Reopen');

    expect(await listSettlements()).toMatchObject([{ status: 'open' }, { status: 'open' }]);
});

it('deletes an open settlement', async () => {
    const listSettlements = await openSettlements();

    await tap(/^March 2027/);
    await tap('Delete settlement');
    await tap('Delete');

    expect(await listSettlements()).toMatchObject([{ periodFrom: FEBRUARY.from }]);
});

it('leads to the earnings of a settlement’s period', async () => {
    await openSettlements();

    await tap(/^February 2027/);
    await tap('Show earnings');

    expect(await findControl('Period: February 2027')).toBeOnTheScreen();
});
