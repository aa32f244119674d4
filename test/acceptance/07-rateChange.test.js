import { screen } from '@testing-library/react-native';

import { createLedgerWithWorker, MARCH, saveFullDays } from '../support/createLedger';
import { tap, typeText } from '../support/renderApp';
import { openWorkerProfile } from '../support/workerScreens';

it('keeps the March totals when the rate changes in April', async () => {
    const ledger = await createLedgerWithWorker();
    await saveFullDays(ledger.services, ledger.worker, MARCH, 3);
    await openWorkerProfile(ledger);

    await tap('Change pay');
    await typeText('Daily rate', '1200');
    await tap('Save');
    await tap('Previous month');

    expect(await screen.findByText('₺1,200.00 a day')).toBeOnTheScreen();
    expect(screen.getByText('3 days · 24 h')).toBeOnTheScreen();
    // The balance and the month's earnings.
    expect(screen.getAllByText('₺3,000.00')).toHaveLength(2);
});
