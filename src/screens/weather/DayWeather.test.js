import { screen } from '@testing-library/react-native';

import { listStoredEntries, openDailyAttendance } from '../../../test/support/attendance';
import { createLedgerWithWorker, TODAY } from '../../../test/support/createLedger';
import { flushUpdates, tap } from '../../../test/support/renderApp';
import { createLedgerWithLocation, suspendCalls } from '../../../test/support/weatherFixtures';

const TODAY_SUMMARY = '12° / 5° · Light rain';

async function openWithSourceMode(mode) {
    const ledger = await createLedgerWithLocation();
    ledger.adapters.weatherSource.mode = mode;
    await openDailyAttendance(ledger);
    return { ...ledger, source: ledger.adapters.weatherSource };
}

it('credits Open-Meteo beside the weather', async () => {
    await openWithSourceMode('record');

    expect(await screen.findByText('Weather data by Open-Meteo.com')).toBeOnTheScreen();
});

it('opens the site form from the message for a site without coordinates', async () => {
    await openDailyAttendance(await createLedgerWithWorker());

    await tap(/Add a location to see weather/);

    expect(await screen.findByText('Use my location')).toBeOnTheScreen();
});

it.each(['timeout', 'rateLimited'])('shows the unavailable message on %s', async (mode) => {
    await openWithSourceMode(mode);

    expect(await screen.findByText('Weather unavailable offline')).toBeOnTheScreen();
});

it('fetches again on Try again', async () => {
    const { source } = await openWithSourceMode('timeout');
    await screen.findByText('Weather unavailable offline');
    source.mode = 'record';

    await tap(/Try again/);

    expect(await screen.findByText(TODAY_SUMMARY)).toBeOnTheScreen();
});

it('shows an expired cached value while the request is pending', async () => {
    const ledger = await createLedgerWithLocation();
    await ledger.services.weather.refreshWeather(ledger.site.id, { from: TODAY, to: TODAY });
    ledger.adapters.clock.setNow(`${TODAY}T17:00`);
    ledger.adapters.weatherSource.mode = 'pending';

    await openDailyAttendance(ledger);

    expect(await screen.findByText(TODAY_SUMMARY)).toBeOnTheScreen();
});

it('saves attendance while the request is pending', async () => {
    const ledger = await openWithSourceMode('pending');

    await tap('Mark all full');
    await tap('Save attendance');

    expect(await listStoredEntries(ledger, ledger.worker)).toHaveLength(1);
});

it('keeps unsaved marks when the weather arrives', async () => {
    const ledger = await createLedgerWithLocation();
    const request = suspendCalls(ledger.adapters.weatherSource, 'fetchForecast');
    await openDailyAttendance(ledger);
    await tap('Ali: Half');

    request.release();
    await screen.findByText(TODAY_SUMMARY);
    await tap('Save attendance');

    expect(await listStoredEntries(ledger, ledger.worker)).toMatchObject([{ status: 'half' }]);
});

it('sends no second request after caching the first response', async () => {
    const { source } = await openWithSourceMode('record');

    await screen.findByText(TODAY_SUMMARY);
    await flushUpdates();

    expect(source.requests).toHaveLength(1);
});

it('does not repeat a failed request after a save', async () => {
    const { source } = await openWithSourceMode('rateLimited');
    await tap('Previous day');
    await screen.findByText('Weather unavailable offline');
    source.requests = [];

    await tap('Mark all full');
    await tap('Save attendance');

    expect(source.requests).toEqual([]);
});
