import { screen } from '@testing-library/react-native';

import { getRowAmount, getRowAmounts } from '../../../test/support/amountRows';
import {
    addCash,
    createLedger,
    createLedgerWithWorker,
    MARCH,
    saveFullDays,
    TODAY,
} from '../../../test/support/createLedger';
import { renderApp, tap } from '../../../test/support/renderApp';

async function openAnalytics(ledger) {
    await renderApp(ledger);
    await tap('Analytics');
    await screen.findByText('Overall position today');
}

/** March has wages of 3,000, expenses of 1,000 and income of 9,000. */
async function openMarchAnalytics() {
    const ledger = await createLedgerWithWorker();
    const values = { siteId: ledger.site.id, date: '2027-03-10' };
    await saveFullDays(ledger.services, ledger.worker, MARCH, 3);
    await addCash(ledger.services, 'expense', 100_000, values);
    await addCash(ledger.services, 'income', 900_000, values);
    await openAnalytics(ledger);
}

it('says why an empty ledger has no charts', async () => {
    await openAnalytics(await createLedger());

    expect(screen.getByText('Nothing to chart for this period')).toBeOnTheScreen();
});

it.each([/^Bar chart/, /^Line chart/, 'Pie chart: labour is 75% of the cost.'])(
    'describes a chart to screen readers as %s',
    async (name) => {
        await openMarchAnalytics();

        expect(screen.getByRole('image', { name })).toBeOnTheScreen();
    },
);

it('gives a site’s cost and its income less cost as rows', async () => {
    await openMarchAnalytics();

    expect(getRowAmounts('1. Çamlık', 'Çamlık')).toEqual(['₺4,000.00', '+₺5,000.00']);
});

it('counts wages in a month by default', async () => {
    await openMarchAnalytics();

    expect(getRowAmount('March 2027')).toBe('+₺5,000.00');
});

it('leaves wages out of a month on request', async () => {
    await openMarchAnalytics();

    await tap('Without wages');

    expect(getRowAmount('March 2027')).toBe('+₺8,000.00');
});

it('subtracts unpaid wages from the cash in the overall position', async () => {
    await openMarchAnalytics();

    expect(getRowAmounts('Cash balance', 'You owe workers', 'Net position')).toEqual([
        '₺8,000.00',
        '−₺3,000.00',
        '₺5,000.00',
    ]);
});

it('follows the chosen period', async () => {
    await openMarchAnalytics();

    await tap(/^Period:/);
    await tap('This month');

    expect(await screen.findByText('Nothing to chart for this period')).toBeOnTheScreen();
});

it('explains a negative labour cost in place of the pie', async () => {
    const ledger = await createLedgerWithWorker();
    await ledger.services.adjustments.addAdjustment({
        workerId: ledger.worker.id,
        type: 'deduction',
        amountMinorUnits: 50_000,
        date: TODAY,
        reason: 'Broken drill',
    });

    await openAnalytics(ledger);

    expect(screen.getByText(/^Deductions exceed wages/)).toBeOnTheScreen();
});
