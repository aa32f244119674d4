import { screen } from '@testing-library/react-native';

import { addCash, createLedgerWithWorker, MARCH, saveFullDays } from '../support/createLedger';
import { openWorkerProfile } from '../support/workerScreens';

it('shows a balance due of 2000.00 after earnings of 3000 and an advance of 1000', async () => {
    const ledger = await createLedgerWithWorker();
    await saveFullDays(ledger.services, ledger.worker, MARCH, 3);
    await addCash(ledger.services, 'advance', 100_000, { workerId: ledger.worker.id });

    await openWorkerProfile(ledger);

    expect(await screen.findByText('You owe')).toBeOnTheScreen();
    expect(screen.getByText('₺2,000.00')).toBeOnTheScreen();
});
