import { screen } from '@testing-library/react-native';

import { getRowAmounts } from '../../../../test/support/amountRows';
import {
    addCash,
    APRIL,
    createLedger,
    createLedgerWithWorker,
    createSite,
    createWorker,
    dumpTables,
    MARCH,
    saveFullDays,
    settlePeriod,
    TODAY,
} from '../../../../test/support/createLedger';
import {
    findControl,
    pickDate,
    renderApp,
    tap,
    typeText,
} from '../../../../test/support/renderApp';

/** In March, Ali earned 3,000 at Çamlık, and Cem 2,000 at Gebze. */
async function createCrewLedger() {
    const ledger = await createLedgerWithWorker();
    const { services, worker: ali } = ledger;
    const gebze = await createSite(services, { name: 'Gebze' });
    const cem = await createWorker(services, { name: 'Cem', defaultSiteId: gebze.id });
    await saveFullDays(services, ali, MARCH, 3);
    await saveFullDays(services, cem, MARCH, 2);
    return { ...ledger, ali, cem };
}

async function openPayrollRun(ledger) {
    await renderApp(ledger);
    await tap('Payday');
    return ledger;
}

async function changeLine(workerName, { amount, method }) {
    await tap(new RegExp(`^${workerName}`));
    if (amount) {
        await typeText('Amount', amount);
    }
    if (method) {
        await tap(method);
    }
    await tap('Apply');
}

async function payAndConfirm() {
    await tap(/^Pay \d/);
    await tap('Confirm');
}

async function listPayments({ services }, worker) {
    const { cashTransactions } = await services.settlements.loadEarnings(worker.id, MARCH);
    return cashTransactions.filter(({ type }) => type === 'payment');
}

/** Marks 4 March at Çamlık through the warning, which adds 1,000 to Ali's earnings. */
async function markMissingDay() {
    await tap('Mark 4 March');
    await tap('Mark all full');
    await tap('Save attendance');
    await tap('Back');
}

describe('on opening', () => {
    it('selects everyone who is owed for last month', async () => {
        await openPayrollRun(await createCrewLedger());

        expect(await findControl('Pay 2 workers · ₺5,000.00')).toBeEnabled();
    });

    it('takes this month so far when last month has no rows', async () => {
        const ledger = await createLedgerWithWorker();
        await saveFullDays(ledger.services, ledger.worker, APRIL, 2);

        await openPayrollRun(ledger);

        expect(await findControl('Period: 1–6 Apr 2027')).toBeOnTheScreen();
    });

    it('takes this month when last month has only the opening balance of a later starter', async () => {
        const ledger = await createLedgerWithWorker({
            startDate: APRIL.from,
            openingAmountMinorUnits: 50_000,
        });
        await saveFullDays(ledger.services, ledger.worker, APRIL, 2);

        await openPayrollRun(ledger);

        expect(await findControl('Period: 1–6 Apr 2027')).toBeOnTheScreen();
    });

    it('says when there is nobody to pay', async () => {
        await openPayrollRun(await createLedger());

        expect(screen.getByText('Nobody to pay')).toBeOnTheScreen();
    });

    it('names the sites and days with no attendance', async () => {
        await openPayrollRun(await createCrewLedger());

        expect(screen.getByText(/^Çamlık, 4, 5, 6 March and 21 more/)).toBeOnTheScreen();
    });

    it('shows a settled worker apart, with no checkbox', async () => {
        const ledger = await createCrewLedger();
        await settlePeriod(ledger, ledger.ali, MARCH);

        await openPayrollRun(ledger);

        expect(screen.getByText('Settled')).toBeOnTheScreen();
        expect(screen.queryByRole('checkbox', { name: 'Include Ali' })).toBeNull();
    });
});

describe('a worker who owes', () => {
    async function openWithDebtor() {
        const ledger = await createCrewLedger();
        const values = { workerId: ledger.cem.id, date: '2027-03-15' };
        await addCash(ledger.services, 'advance', 400_000, values);
        return openPayrollRun(ledger);
    }

    it('is listed with the debt, and not selected', async () => {
        await openWithDebtor();

        expect(screen.getByText('Owes you ₺2,000 · carries to April')).toBeOnTheScreen();
        expect(await findControl('Include Cem')).not.toBeChecked();
    });

    it('is settled with no payment when selected', async () => {
        const { services, cem } = await openWithDebtor();

        await tap('Include Cem');
        await payAndConfirm();

        expect(await services.settlements.listSettlements(cem.id)).toMatchObject([
            { status: 'paid', paymentsMinorUnits: 0 },
        ]);
    });
});

describe('choices', () => {
    it('disable paying once the selection is cleared', async () => {
        await openPayrollRun(await createCrewLedger());

        await tap('Clear');

        expect(await findControl('Select workers to pay')).toBeDisabled();
    });

    it('take everyone again with Select all', async () => {
        await openPayrollRun(await createCrewLedger());

        await tap('Clear');
        await tap('Select all');

        expect(screen.getByText('2 selected')).toBeOnTheScreen();
    });

    it('keep a typed amount over a reload', async () => {
        await openPayrollRun(await createCrewLedger());
        await changeLine('Ali', { amount: '1500' });

        await markMissingDay();

        expect(await findControl(/^Ali/)).toHaveTextContent(/Instead of ₺4,000₺1,500.00/);
    });

    it('keep a changed method over a reload, with the new amount', async () => {
        await openPayrollRun(await createCrewLedger());
        await changeLine('Ali', { method: 'Bank' });

        await markMissingDay();

        expect(screen.getByText('Bank ₺4,000.00')).toBeOnTheScreen();
    });

    it('are not dropped by a change of period without a question', async () => {
        await openPayrollRun(await createCrewLedger());
        await changeLine('Ali', { amount: '1500' });

        await tap(/^Period:/);
        await tap('This month');
        await tap('Keep editing');

        expect(await findControl('Pay 2 workers · ₺3,500.00')).toBeOnTheScreen();
    });

    it('do not pass to another period', async () => {
        await openPayrollRun(await createCrewLedger());
        await changeLine('Ali', { amount: '1500' });

        await tap(/^Period:/);
        await tap('This month');
        await tap('Discard');

        expect(await findControl('Pay 2 workers · ₺5,000.00')).toBeOnTheScreen();
    });
});

describe('saving', () => {
    it('confirms with the cash and bank totals', async () => {
        await openPayrollRun(await createCrewLedger());
        await changeLine('Cem', { method: 'Bank' });

        await tap(/^Pay \d/);

        expect(getRowAmounts('Cash', 'Bank', 'Total')).toEqual([
            '₺3,000.00',
            '₺2,000.00',
            '₺5,000.00',
        ]);
    });

    it('ends in the all-paid state', async () => {
        await openPayrollRun(await createCrewLedger());

        await payAndConfirm();

        expect(await screen.findByText('Everyone is paid')).toBeOnTheScreen();
    });

    it('stores a changed amount and method', async () => {
        const ledger = await openPayrollRun(await createCrewLedger());
        await changeLine('Ali', { amount: '1,250.50', method: 'Bank' });

        await payAndConfirm();

        expect(await listPayments(ledger, ledger.ali)).toMatchObject([
            { amountMinorUnits: 125_050, method: 'bank', date: TODAY },
        ]);
    });

    it('stores the chosen payment date', async () => {
        const ledger = await openPayrollRun(await createCrewLedger());

        await tap(/^Pay \d/);
        await pickDate(/^Payment date:/, '2027-04-02');
        await tap('Confirm');

        expect(await listPayments(ledger, ledger.ali)).toMatchObject([{ date: '2027-04-02' }]);
    });

    it('leaves a skipped worker unsettled', async () => {
        const { services, cem } = await openPayrollRun(await createCrewLedger());

        await tap('Include Cem');
        await payAndConfirm();

        expect(await services.settlements.listSettlements(cem.id)).toEqual([]);
    });

    it('pays only the workers of the chosen site', async () => {
        const ledger = await openPayrollRun(await createCrewLedger());

        await tap('Site: All sites');
        await tap('Gebze');
        await payAndConfirm();

        expect(await listPayments(ledger, ledger.cem)).toHaveLength(1);
        expect(await listPayments(ledger, ledger.ali)).toEqual([]);
    });

    it('does not select the rest of a partial payment', async () => {
        await openPayrollRun(await createCrewLedger());
        await changeLine('Ali', { amount: '1000' });

        await payAndConfirm();

        expect(await findControl('Include Ali')).not.toBeChecked();
    });

    it('refuses an amount that changed after it was shown', async () => {
        const ledger = await openPayrollRun(await createCrewLedger());
        await addCash(ledger.services, 'advance', 50_000, { workerId: ledger.ali.id });

        await payAndConfirm();

        expect(screen.getByText(/^The amount owed to Ali has changed/)).toBeOnTheScreen();
    });

    it('stores nothing when a statement fails halfway', async () => {
        const ledger = await openPayrollRun(await createCrewLedger());
        const tablesBefore = await dumpTables(ledger.context);
        ledger.adapters.ledgerFile.onExecute = (sql) => {
            if (sql.includes('INSERT INTO cash_transactions')) {
                throw new Error('database or disk is full');
            }
        };

        await payAndConfirm();

        expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
        expect(await dumpTables(ledger.context)).toEqual(tablesBefore);
    });
});

it('exports the payday sheet of the shown period', async () => {
    await openPayrollRun(await createCrewLedger());

    await tap('Export payday sheet');

    expect(await findControl(/^Payday sheet/)).toBeChecked();
});

it('pays every selected worker by bank after one tap in the confirmation', async () => {
    const ledger = await openPayrollRun(await createCrewLedger());

    await tap(/^Pay \d/);
    await tap('Pay all by bank');
    await tap('Confirm');

    expect(await listPayments(ledger, ledger.ali)).toMatchObject([{ method: 'bank' }]);
    expect(await listPayments(ledger, ledger.cem)).toMatchObject([{ method: 'bank' }]);
});

it('names a debt that is carried in, with no minus sign', async () => {
    const ledger = await createCrewLedger();
    await addCash(ledger.services, 'advance', 50_000, {
        workerId: ledger.ali.id,
        date: '2027-02-20',
    });

    await openPayrollRun(ledger);

    expect(await screen.findByText('3 days · debt carried in ₺500')).toBeOnTheScreen();
});
