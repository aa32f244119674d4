import { screen } from '@testing-library/react-native';

import { listStoredEntries, openDailyAttendance } from '../support/attendance';
import { TODAY } from '../support/createLedger';
import { tap } from '../support/renderApp';
import { createLedgerWithLocation } from '../support/weatherFixtures';

it('saves attendance in airplane mode', async () => {
    const ledger = await createLedgerWithLocation();
    ledger.adapters.network.mode = 'offline';
    await openDailyAttendance(ledger);

    await tap('Mark all full');
    await tap('Save attendance');

    expect(await listStoredEntries(ledger, ledger.worker)).toMatchObject([{ status: 'full' }]);
});

it('shows the unavailable message in airplane mode when nothing is cached', async () => {
    const ledger = await createLedgerWithLocation();
    ledger.adapters.network.mode = 'offline';

    await openDailyAttendance(ledger);

    expect(await screen.findByText('Weather unavailable offline')).toBeOnTheScreen();
});

it('shows the cached weather in airplane mode, even after it has expired', async () => {
    const ledger = await createLedgerWithLocation();
    await ledger.services.weather.refreshWeather(ledger.site.id, { from: TODAY, to: TODAY });
    ledger.adapters.clock.setNow(`${TODAY}T17:00`);
    ledger.adapters.network.mode = 'offline';

    await openDailyAttendance(ledger);

    expect(await screen.findByText('12° / 5° · Light rain')).toBeOnTheScreen();
});
