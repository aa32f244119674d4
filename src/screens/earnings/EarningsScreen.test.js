import { screen } from '@testing-library/react-native';

import { getRowAmount, getRowAmounts } from '../../../test/support/amountRows';
import {
    acceptWarnings,
    addCash,
    APRIL,
    createLedger,
    createLedgerWithWorker,
    MARCH,
    saveFullDays,
    settlePeriod,
    TODAY,
} from '../../../test/support/createLedger';
import { openEarnings } from '../../../test/support/openEarnings';
import { findControl, pickDate, renderApp, tap, typeText } from '../../../test/support/renderApp';

/** Ali has earned 5,000 in March. */
async function createMarchLedger(workerValues) {
    const ledger = await createLedgerWithWorker(workerValues);
    await saveFullDays(ledger.services, ledger.worker, MARCH, 5);
    return ledger;
}

function addAdvance({ services, worker }, amountMinorUnits, date, writeOptions) {
    const values = { workerId: worker.id, date };
    return addCash(services, 'advance', amountMinorUnits, values, writeOptions);
}

function loadMarch({ services, worker }) {
    return services.settlements.loadEarnings(worker.id, MARCH);
}

async function openSettlementForm(ledger) {
    await openEarnings(ledger);
    await tap('Record settlement');
}

describe('choosing a worker', () => {
    it('offers to add one when there is none', async () => {
        await renderApp(await createLedger());

        await tap('Earnings');

        expect(screen.getByText('No workers yet')).toBeOnTheScreen();
    });

    it('reaches an inactive worker', async () => {
        const ledger = await createMarchLedger();
        await ledger.services.workers.deactivateWorker(ledger.worker.id);

        await openEarnings(ledger);

        expect(getRowAmount('To pay')).toBe('₺5,000.00');
    });
});

describe('the lines', () => {
    it('add wages and adjustments up to the net due', async () => {
        const ledger = await createMarchLedger();
        await addAdvance(ledger, 100_000, '2027-03-15');
        await ledger.services.adjustments.addAdjustment({
            workerId: ledger.worker.id,
            type: 'deduction',
            amountMinorUnits: 30_000,
            date: '2027-03-20',
            reason: 'Broken drill',
        });

        await openEarnings(ledger);

        expect(
            getRowAmounts('Wages', 'Deduction', 'Gross earnings', 'Advances', 'Net due'),
        ).toEqual(['₺5,000.00', '−₺300.00', '₺4,700.00', '−₺1,000.00', '₺3,700.00']);
    });

    it('add what is carried in and a later advance up to the amount to pay', async () => {
        const ledger = await createMarchLedger({ openingAmountMinorUnits: 70_000 });
        await addAdvance(ledger, 200_000, TODAY);

        await openEarnings(ledger);

        expect(
            getRowAmounts(
                'Carried in',
                'Net due for the period',
                'Later advances and deductions',
                'To pay',
            ),
        ).toEqual(['₺700.00', '₺5,000.00', '−₺2,000.00', '₺3,700.00']);
    });

    it('carry a negative result forward, which leaves nothing to pay', async () => {
        const ledger = await createMarchLedger();
        await addAdvance(ledger, 700_000, '2027-03-15');

        await openEarnings(ledger);

        expect(getRowAmounts('Result', 'Debt carried forward', 'To pay')).toEqual([
            '−₺2,000.00',
            '₺2,000.00',
            '₺0.00',
        ]);
    });

    it('give way to a message for a period after today', async () => {
        await openEarnings(await createMarchLedger());

        await tap(/^Period:/);
        await tap('Next month');
        await pickDate(/^From:/, '2027-04-20');
        await tap('Apply');

        expect(screen.getByText('This period has not started')).toBeOnTheScreen();
    });
});

describe('recording a settlement', () => {
    it('pays in full by the chosen method', async () => {
        const ledger = await createMarchLedger();
        await openSettlementForm(ledger);

        await tap('Bank');
        await tap('Save');

        expect(await loadMarch(ledger)).toMatchObject({
            settlement: { status: 'paid' },
            cashTransactions: [{ amountMinorUnits: 500_000, method: 'bank', date: TODAY }],
        });
    });

    it('shows the remainder after a partial payment', async () => {
        await openSettlementForm(await createMarchLedger());

        await tap('In part');
        await typeText('Amount', '3,500');
        await tap('Save');

        expect(await screen.findByText('Open · ₺1,500.00 remaining')).toBeOnTheScreen();
    });

    it('refuses a partial payment with no amount', async () => {
        await openSettlementForm(await createMarchLedger());

        await tap('In part');
        await tap('Save');

        expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
    });

    it('ignores a typed amount once no payment is chosen', async () => {
        const ledger = await createMarchLedger();
        await openSettlementForm(ledger);

        await tap('In part');
        await typeText('Amount', '3500');
        await tap('No payment');
        await tap('Save');

        expect(await loadMarch(ledger)).toMatchObject({
            settlement: { status: 'open' },
            cashTransactions: [],
        });
    });

    it('warns before an overpayment', async () => {
        await openSettlementForm(await createMarchLedger());

        await tap('In part');
        await typeText('Amount', '6000');
        await tap('Save');

        expect(screen.getByText(/₺1,000.00 more than you owe/)).toBeOnTheScreen();
    });

    it('leaves it open when the payment is dated after today', async () => {
        await openSettlementForm(await createMarchLedger());

        await pickDate(/^Payment date:/, '2027-04-30');
        await tap('Save');

        expect(await screen.findByText('Open · Payment scheduled')).toBeOnTheScreen();
    });

    it('closes a negative balance with no payment', async () => {
        const ledger = await createMarchLedger();
        await addAdvance(ledger, 700_000, '2027-03-15');
        await openSettlementForm(ledger);

        await tap('Save');

        expect(await loadMarch(ledger)).toMatchObject({
            settlement: { status: 'paid', paymentsMinorUnits: 0 },
        });
    });

    it('ends this month’s period today', async () => {
        const ledger = await createMarchLedger();
        await renderApp(ledger);
        await tap('Earnings');
        await tap('Ali');

        await tap('Record settlement');
        await tap('Save');

        expect(await ledger.services.settlements.listSettlements(ledger.worker.id)).toMatchObject([
            { periodFrom: APRIL.from, periodTo: TODAY },
        ]);
    });
});

describe('a period that overlaps a settlement', () => {
    async function openOverlappingPeriod() {
        const ledger = await createMarchLedger();
        await settlePeriod(ledger, ledger.worker, { from: MARCH.from, to: '2027-03-15' });
        await openEarnings(ledger);
    }

    it('leads to that settlement', async () => {
        await openOverlappingPeriod();

        await tap('Show 1–15 Mar 2027');

        expect(await screen.findByText('Paid')).toBeOnTheScreen();
    });

    it('leads to the unsettled dates', async () => {
        await openOverlappingPeriod();

        await tap(/^Go to unsettled dates/);

        expect(await findControl('Period: 16–31 Mar 2027')).toBeOnTheScreen();
    });
});

describe('a recorded settlement', () => {
    it('shows as changed after a forgotten advance', async () => {
        const ledger = await createMarchLedger();
        await settlePeriod(ledger, ledger.worker, MARCH);
        await addAdvance(ledger, 50_000, '2027-03-10', acceptWarnings('ADDED_TO_PAID_PERIOD'));

        await openEarnings(ledger);

        expect(screen.getByText('Paid · changed after settlement')).toBeOnTheScreen();
    });

    it('takes no payment, once paid, for the remainder of a later settlement', async () => {
        const ledger = await createMarchLedger();
        await settlePeriod(ledger, ledger.worker, MARCH);
        await saveFullDays(ledger.services, ledger.worker, APRIL, 2);
        await settlePeriod(ledger, ledger.worker, { ...APRIL, to: TODAY }, { amountMinorUnits: 0 });

        await openEarnings(ledger);

        expect(screen.queryByText('Record settlement')).toBeNull();
    });

    it('reopens after a confirmation', async () => {
        const ledger = await createMarchLedger();
        await settlePeriod(ledger, ledger.worker, MARCH);
        await openEarnings(ledger);

        await tap('Reopen settlement');
        await tap('Reopen');

        expect(await screen.findByText('Open')).toBeOnTheScreen();
    });

    it('is deleted, while open, after a confirmation', async () => {
        const ledger = await createMarchLedger();
        await settlePeriod(ledger, ledger.worker, MARCH, { amountMinorUnits: 100_000 });
        await openEarnings(ledger);

        await tap('Delete settlement');
        await tap('Delete');

        expect(await screen.findByText('Not settled')).toBeOnTheScreen();
    });
});
