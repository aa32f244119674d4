import { screen } from '@testing-library/react-native';

import { listStoredEntries, openDailyAttendance } from '../support/attendance';
import { createLedgerWithWorker, saveEntry } from '../support/createLedger';
import { findControl, tap } from '../support/renderApp';

it('pays 500.00 for a half day and raises the site cost on Home by 500', async () => {
    const ledger = await createLedgerWithWorker();
    await saveEntry(ledger.services, ledger.worker, '2027-04-05');
    await openDailyAttendance(ledger);

    await tap('Ali: Half');
    await tap('Save attendance');

    expect(await listStoredEntries(ledger, ledger.worker)).toMatchObject([
        { amountMinorUnits: 50_000 },
    ]);
    expect(await findControl('Çamlık')).toContainElement(await screen.findByText('₺1,500'));
});
