import { screen, waitFor } from '@testing-library/react-native';

import {
    createLedger,
    createLedgerWithWorker,
    createSite,
    createWorker,
    MARCH,
    saveFullDays,
} from '../../../test/support/createLedger';
import { tap, typeText } from '../../../test/support/renderApp';
import { openWorkerList } from '../../../test/support/workerScreens';

/** Ali works at Çamlık, and İsmail at Gebze. */
async function createTwoCrews() {
    const ledger = await createLedgerWithWorker();
    const otherSite = await createSite(ledger.services, { name: 'Gebze' });
    await createWorker(ledger.services, { name: 'İsmail IŞIK', defaultSiteId: otherSite.id });
    return ledger;
}

it('says what to do on first use', async () => {
    await openWorkerList(await createLedger());

    expect(await screen.findByText('No workers yet')).toBeOnTheScreen();
});

it('shows each worker’s balance', async () => {
    const ledger = await createTwoCrews();
    await saveFullDays(ledger.services, ledger.worker, MARCH, 3);

    await openWorkerList(ledger);

    expect(await screen.findByRole('button', { name: /^Ali/ })).toHaveTextContent(/₺3,000\.00/);
});

it('finds a name typed without Turkish letters', async () => {
    await openWorkerList(await createTwoCrews());

    await typeText('Search by name', 'isik');

    await waitFor(() => expect(screen.queryByText('Ali')).not.toBeOnTheScreen());
    expect(screen.getByText('İsmail IŞIK')).toBeOnTheScreen();
});

it('filters by site', async () => {
    await openWorkerList(await createTwoCrews());

    await tap('Site: All sites');
    await tap('Gebze');

    expect(screen.queryByText('Ali')).not.toBeOnTheScreen();
    expect(screen.getByText('İsmail IŞIK')).toBeOnTheScreen();
});

it('filters by status', async () => {
    const ledger = await createTwoCrews();
    await ledger.services.workers.deactivateWorker(ledger.worker.id);
    await openWorkerList(ledger);

    await tap('Status');
    await tap('Inactive');

    expect(screen.getByText('Ali')).toBeOnTheScreen();
    expect(screen.queryByText('İsmail IŞIK')).not.toBeOnTheScreen();
});

it('clears filters that match nobody', async () => {
    await openWorkerList(await createTwoCrews());
    await typeText('Search by name', 'Zeki');

    await tap('Clear filters');

    expect(await screen.findByText('Ali')).toBeOnTheScreen();
});
