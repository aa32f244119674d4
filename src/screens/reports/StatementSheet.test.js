import { screen } from '@testing-library/react-native';

import { createLedgerWithWorker, MARCH, saveFullDays } from '../../../test/support/createLedger';
import { openEarnings } from '../../../test/support/openEarnings';
import { tap } from '../../../test/support/renderApp';
import { waitUntilShared } from '../../../test/support/waitUntilShared';

async function openSheet() {
    const ledger = await createLedgerWithWorker();
    await saveFullDays(ledger.services, ledger.worker, MARCH, 2);
    await openEarnings(ledger);
    await tap('Send statement');
    return ledger;
}

it('shares the text in one tap, and closes', async () => {
    const { adapters } = await openSheet();

    await tap('Text');

    expect(await waitUntilShared(adapters)).toContain('Due to the worker: ₺2,000.00');
    expect(screen.queryByText('A short message for a chat')).toBeNull();
});

it.each([
    ['PDF', 'pdf'],
    ['Excel', 'xlsx'],
])('shares %s in one tap', async (label, extension) => {
    const { adapters } = await openSheet();

    await tap(label);

    const { paths } = await waitUntilShared(adapters);
    expect(paths).toEqual([
        expect.stringContaining(`Worker statement - Ali - March 2027.${extension}`),
    ]);
});

it('shares the period that the user chooses', async () => {
    const { adapters } = await openSheet();

    await tap('Period: March 2027');
    await tap('All dates');
    await tap('Text');

    expect(await waitUntilShared(adapters)).toContain('Worker statement · All dates');
});

it('says that an empty period has nothing to export', async () => {
    await openSheet();

    await tap('Period: March 2027');
    await tap('Last year');
    await tap('Text');

    expect(await screen.findByText('Nothing to export for this period')).toBeOnTheScreen();
});

it('stays open when the share sheet is cancelled', async () => {
    const { adapters } = await openSheet();
    adapters.shareSheet.mode = 'cancelled';

    await tap('Text');
    await waitUntilShared(adapters);

    expect(screen.getByText('A short message for a chat')).toBeOnTheScreen();
});
