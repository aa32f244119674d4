import { screen, waitFor } from '@testing-library/react-native';

import { addCash, createLedgerWithWorker } from '../../../test/support/createLedger';
import { findControl, renderApp, tap, typeText } from '../../../test/support/renderApp';

/** Each item of `createItems(ledger)` is `[type, amountMinorUnits, values]`. */
async function openCashBook(createItems = () => [], options) {
    const ledger = await createLedgerWithWorker({ name: 'İsmail Işık' }, options);
    for (const item of createItems(ledger)) {
        await addCash(ledger.services, ...item);
    }
    await renderApp(ledger);
    await tap(/^(Cash book|Kasa defteri)$/);
    return ledger;
}

function createMixedItems({ site, worker }) {
    return [
        ['income', 500_000, { date: '2027-04-05', method: 'bank' }],
        ['expense', 120_000, { category: '@materials', siteId: site.id, note: 'Cement' }],
        ['advance', 80_000, { workerId: worker.id }],
    ];
}

function listRowAmounts() {
    return screen.queryAllByText(/^[+−]₺[\d.,]+[.,]\d\d$/).map((text) => text.props.children);
}

async function searchFor(text) {
    await tap('Search');
    await typeText('Search worker, category or note', text);
}

it('shows the totals in and out, the balance, and the cash and bank subtotals', async () => {
    await openCashBook(createMixedItems);

    for (const text of ['₺5,000', '₺2,000', '₺3,000', 'Cash −₺2,000.00', 'Bank ₺5,000.00']) {
        expect(screen.getByText(text)).toBeOnTheScreen();
    }
});

it('lists a later month’s transaction as scheduled, outside the balance', async () => {
    await openCashBook(() => [
        ['income', 500_000],
        ['expense', 120_000, { date: '2027-06-10' }],
    ]);

    expect(screen.getByText('Scheduled')).toBeOnTheScreen();
    expect(await findControl(/10 June/)).toBeOnTheScreen();
    expect(screen.getByText('Cash ₺5,000.00')).toBeOnTheScreen();
});

it('groups transactions by day, newest first', async () => {
    await openCashBook(createMixedItems);

    const [, today, yesterday] = screen.getAllByRole('heading');
    expect(today).toHaveTextContent('Today');
    expect(yesterday).toHaveTextContent('Yesterday');
});

it.each([
    ['Type', 'Income', '+₺5,000.00'],
    ['Site', 'Çamlık', '−₺1,200.00'],
    ['Worker', /İsmail/, '−₺800.00'],
])('filters by %s', async (chipName, optionName, amount) => {
    await openCashBook(createMixedItems);

    await tap(chipName);
    await tap(optionName);

    expect(listRowAmounts()).toEqual([amount]);
});

it('keeps the whole ledger’s running balance in a filtered list', async () => {
    await openCashBook(createMixedItems);

    await tap('Type');
    await tap('Expense');

    expect(await findControl(/Materials/)).toHaveTextContent(/₺3,800\.00$/);
});

it.each([
    ['isik', '−₺800.00'],
    [' CEMENT ', '−₺1,200.00'],
])('finds a transaction by the search text "%s"', async (text, amount) => {
    await openCashBook(createMixedItems);

    await searchFor(text);

    await waitFor(() => expect(listRowAmounts()).toEqual([amount]));
});

it('finds a built-in category by its Turkish label', async () => {
    await openCashBook(createMixedItems, { languageTag: 'tr-TR' });

    await tap('Ara');
    await typeText('İşçi, kategori ya da not ara', 'malz');

    await waitFor(() => expect(listRowAmounts()).toEqual(['−₺1.200,00']));
});

it('restores the list with "Clear filters" after a search without matches', async () => {
    await openCashBook(createMixedItems);
    await searchFor('gravel');

    await tap('Clear filters');

    await waitFor(() => expect(listRowAmounts()).toHaveLength(3));
});

it('offers all dates when the period is empty', async () => {
    await openCashBook(() => [['income', 500_000, { date: '2027-02-01' }]]);

    await tap('Show all dates');

    expect(listRowAmounts()).toEqual(['+₺5,000.00']);
});

it('offers opening cash on first use', async () => {
    await openCashBook();

    await tap('Enter opening cash');
    await typeText('Amount', '2500');
    await tap('Save');

    expect(await findControl(/Opening cash/)).toHaveTextContent(/\+₺2,500\.00/);
});
