import { screen } from '@testing-library/react-native';

import { createLedgerWithWorker, MARCH, saveFullDays } from '../../../test/support/createLedger';
import { pickDate, tap, typeText } from '../../../test/support/renderApp';
import { openWorkerProfile } from '../../../test/support/workerScreens';

/** Ali has three full days from 1 March, at 1000. */
async function saveRaise(effectiveFrom) {
    const ledger = await createLedgerWithWorker();
    await saveFullDays(ledger.services, ledger.worker, MARCH, 3);
    await openWorkerProfile(ledger);
    await tap('Change pay');
    await typeText('Daily rate', '1200');
    await pickDate(/^Applies from:/, effectiveFrom);
    await tap('Save');
}

it('offers to recalculate the entries that the new terms cover', async () => {
    await saveRaise('2027-03-02');

    expect(screen.getByText(/Ali already has attendance for 2–3 Mar 2027/)).toBeOnTheScreen();
});

it('opens the recalculation of the covered dates', async () => {
    await saveRaise('2027-03-02');

    await tap('Recalculate period');

    expect(await screen.findByText('₺2,400.00')).toBeOnTheScreen();
});

it('keeps the balance when the recalculation is declined', async () => {
    await saveRaise('2027-03-02');

    await tap('Keep the saved amounts');

    expect(await screen.findByText('₺3,000.00')).toBeOnTheScreen();
});

it('lists the earlier terms', async () => {
    await saveRaise('2027-04-01');

    await tap('Change pay');

    expect(await screen.findByText('₺1,000.00 a day')).toBeOnTheScreen();
});

it('shows a later raise on the profile beside today’s terms', async () => {
    await saveRaise('2027-05-01');

    expect(await screen.findByText(/From 1 May 2027/)).toBeOnTheScreen();
    expect(screen.getByText('₺1,000.00 a day · Çamlık')).toBeOnTheScreen();
});
