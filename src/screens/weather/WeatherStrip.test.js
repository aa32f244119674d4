import { screen } from '@testing-library/react-native';

import { createLedgerWithWorker } from '../../../test/support/createLedger';
import { renderApp, tap } from '../../../test/support/renderApp';
import { createLedgerWithLocation } from '../../../test/support/weatherFixtures';

async function openSiteDetail(ledger) {
    await renderApp(ledger);
    await tap(/Çamlık/);
}

it('shows the dates from yesterday to three days ahead', async () => {
    await openSiteDetail(await createLedgerWithLocation());

    const columns = await screen.findAllByLabelText(/April: .* km\/h$/);

    expect(columns.map(({ props }) => props['aria-label'].split(':')[0])).toEqual([
        'Monday 5 April',
        'Tuesday 6 April',
        'Wednesday 7 April',
        'Thursday 8 April',
        'Friday 9 April',
    ]);
});

it('shows the unavailable message when offline with nothing cached', async () => {
    const ledger = await createLedgerWithLocation();
    ledger.adapters.network.mode = 'offline';

    await openSiteDetail(ledger);

    expect(await screen.findByText('Weather unavailable offline')).toBeOnTheScreen();
});

it('shows the weather as soon as the site gets a location', async () => {
    await openSiteDetail(await createLedgerWithWorker());

    await tap(/Add a location to see weather/);
    await tap('Use my location');
    await tap('Save');

    expect(await screen.findByLabelText(/^Tuesday 6 April: 12° \/ 5°/)).toBeOnTheScreen();
});
