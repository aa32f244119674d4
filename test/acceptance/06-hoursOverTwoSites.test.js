import { screen } from '@testing-library/react-native';

import {
    chooseSite,
    createLedgerWithCrew,
    listStoredEntries,
    openDailyAttendance,
} from '../support/attendance';
import { saveEntry, TODAY } from '../support/createLedger';
import { tap, typeText } from '../support/renderApp';

it('rejects 16 hours beside 10 at another site, and names that site', async () => {
    const ledger = await createLedgerWithCrew({ payBasis: 'hourly', rateMinorUnits: 15_000 });
    await saveEntry(ledger.services, ledger.worker, TODAY, { hours: 10 });
    await openDailyAttendance(ledger);

    await chooseSite('Gebze');
    await tap('Borrow a worker');
    await tap('Ali');
    await tap('Ali: Full');
    await typeText('Ali: Hours', '16');
    await tap('Save attendance');

    expect(screen.getByText(/Ali already has 10 hours at Çamlık that day/)).toBeOnTheScreen();
    expect(await listStoredEntries(ledger, ledger.worker)).toMatchObject([{ siteName: 'Çamlık' }]);
});
