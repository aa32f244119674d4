import { screen } from '@testing-library/react-native';

import { listStoredEntries, openAttendanceTable } from '../support/attendance';
import { createLedgerWithWorker, MARCH, saveEntry, settlePeriod } from '../support/createLedger';
import { tap } from '../support/renderApp';

it('blocks an edit in a paid period with a prompt to reopen the settlement', async () => {
    const ledger = await createLedgerWithWorker();
    await saveEntry(ledger.services, ledger.worker, '2027-03-04');
    await settlePeriod(ledger, ledger.worker, MARCH);
    await openAttendanceTable(ledger);

    await tap('Previous month');
    await tap(/^Ali · 4 March/);
    await tap('Ali: Half');

    expect(screen.getByText(/Reopen the settlement to make this change/)).toBeOnTheScreen();
    await tap('Cancel');
    await tap('Save');
    expect(await listStoredEntries(ledger, ledger.worker, '2027-03-04')).toMatchObject([
        { status: 'full' },
    ]);
});
