import { listStoredEntries, openDailyAttendance } from '../support/attendance';
import { createLedgerWithWorker } from '../support/createLedger';
import { tap, typeText } from '../support/renderApp';

it('pays 1375.00 for 2 overtime hours at a daily rate of 1000', async () => {
    const ledger = await createLedgerWithWorker();
    await openDailyAttendance(ledger);

    await tap('Ali: Overtime');
    await typeText('Ali: Overtime hours', '2');
    await tap('Save attendance');

    expect(await listStoredEntries(ledger, ledger.worker)).toMatchObject([
        { status: 'overtime', overtimeHours: 2, amountMinorUnits: 137_500 },
    ]);
});
