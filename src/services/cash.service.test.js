import {
    addCash,
    createLedger,
    createLedgerWithWorker,
    MARCH,
    saveFullDays,
    TODAY,
} from '../../test/support/createLedger';
import { OPENING_CASH_CATEGORY } from '../domain/constants';
import { ALL_DATES } from '../domain/dates';

async function getCash(services) {
    return (await services.dashboard.loadDashboard()).cash;
}

async function getSiteTotals(services, site) {
    return (await services.sites.loadSiteDetail(site.id)).site.totals;
}

describe('the balance', () => {
    async function createLedgerWithScheduledExpense() {
        const ledger = await createLedger();
        await addCash(ledger.services, 'income', 500_000);
        await addCash(ledger.services, 'expense', 120_000, { date: '2027-04-07' });
        return ledger;
    }

    it("leaves out tomorrow's expense today", async () => {
        const { services } = await createLedgerWithScheduledExpense();

        expect((await getCash(services)).balanceMinorUnits).toBe(500_000);
    });

    it("counts tomorrow's expense tomorrow", async () => {
        const { services, adapters } = await createLedgerWithScheduledExpense();

        adapters.clock.setNow('2027-04-07T00:01');

        expect((await getCash(services)).balanceMinorUnits).toBe(380_000);
    });

    it('moves money from the bank to cash by a transfer, and nothing else', async () => {
        const { services } = await createLedger();
        await addCash(services, 'income', 1_000_000, { method: 'bank' });

        await addCash(services, 'transfer', 400_000, { method: 'bank' });

        expect(await getCash(services)).toMatchObject({
            bankMinorUnits: 600_000,
            cashMinorUnits: 400_000,
            incomeMinorUnits: 1_000_000,
            expensesMinorUnits: 0,
        });
    });
});

describe('the cash book', () => {
    async function createLedgerWithTwoIncomes() {
        const ledger = await createLedger();
        await addCash(ledger.services, 'income', 5000, { note: 'Hurda satışı' });
        await addCash(ledger.services, 'income', 5000, { date: '2027-04-05', note: '100%' });
        return ledger;
    }

    it("shows the whole ledger's running balance under a filter", async () => {
        const { services } = await createLedgerWithTwoIncomes();

        const rows = await services.cash.listCashTransactions({
            period: { from: TODAY, to: TODAY },
        });

        expect(rows).toMatchObject([{ runningBalanceMinorUnits: 10_000 }]);
    });

    it('totals only the matching transactions', async () => {
        const { services } = await createLedgerWithTwoIncomes();

        const { totals } = await services.cash.loadCashBookSummary({
            period: ALL_DATES,
            searchText: 'SATISI',
        });

        expect(totals).toEqual({ inMinorUnits: 5000, outMinorUnits: 0 });
    });

    it('searches for a percent sign as text', async () => {
        const { services } = await createLedgerWithTwoIncomes();

        const rows = await services.cash.listCashTransactions({
            period: ALL_DATES,
            searchText: '%',
        });

        expect(rows).toMatchObject([{ note: '100%' }]);
    });

    it('continues a page in the middle of a date', async () => {
        const { services } = await createLedgerWithTwoIncomes();
        await addCash(services, 'expense', 100);
        const [cursor] = await services.cash.listCashTransactions(
            { period: ALL_DATES },
            { limit: 1 },
        );

        const rows = await services.cash.listCashTransactions({ period: ALL_DATES }, { cursor });

        expect(rows.map((row) => row.note)).toEqual(['Hurda satışı', '100%']);
    });
});

describe('a transaction', () => {
    it.each([
        ['expense', 0, {}, 'AMOUNT_ZERO'],
        ['expense', 100_000_000_000, {}, 'AMOUNT_TOO_LARGE'],
        ['advance', 100, {}, 'WORKER_REQUIRED'],
        ['expense', 100, { date: '2101-01-01' }, 'DATE_OUT_OF_RANGE'],
        ['expense', 100, { date: '2027-02-30' }, 'DATE_REQUIRED'],
        ['expense', 100, { note: 'x'.repeat(1001) }, 'NOTE_TOO_LONG'],
    ])('is refused (case %#)', async (type, amountMinorUnits, values, code) => {
        const { services } = await createLedger();

        await expect(addCash(services, type, amountMinorUnits, values)).rejects.toMatchObject({
            code,
        });
    });

    it('stores the largest amount exactly', async () => {
        const { services } = await createLedger();

        await addCash(services, 'income', 99_999_999_999);

        expect((await getCash(services)).balanceMinorUnits).toBe(99_999_999_999);
    });

    it('takes no worker if it is an expense', async () => {
        const { services, worker } = await createLedgerWithWorker();

        const { id } = await addCash(services, 'expense', 100, { workerId: worker.id });

        expect((await services.cash.getCashTransaction(id)).workerId).toBeNull();
    });

    it('warns if it pays a worker more than is owed', async () => {
        const { services, worker } = await createLedgerWithWorker();
        await saveFullDays(services, worker, MARCH, 1);

        const save = addCash(services, 'payment', 100_001, { workerId: worker.id });

        await expect(save).rejects.toMatchObject({
            code: 'OVERPAYMENT',
            parameters: { excessMinorUnits: 1 },
        });
    });
});

describe('site cost', () => {
    it('counts wages once when they are paid', async () => {
        const { services, site, worker } = await createLedgerWithWorker();
        await saveFullDays(services, worker, MARCH, 26);

        await addCash(services, 'payment', 2_600_000, { workerId: worker.id, siteId: site.id });

        expect((await getSiteTotals(services, site)).costMinorUnits).toBe(2_600_000);
    });

    it("leaves opening cash out of the site's income", async () => {
        const { services, site } = await createLedgerWithWorker();

        await addCash(services, 'income', 100, {
            siteId: site.id,
            category: OPENING_CASH_CATEGORY,
        });

        expect((await getSiteTotals(services, site)).incomeMinorUnits).toBe(0);
    });

    it('counts a site-wide expense in no project', async () => {
        const { services, site } = await createLedgerWithWorker();
        const project = await services.projects.createProject(site.id, { name: 'Block A' });

        await addCash(services, 'expense', 700, { siteId: site.id, projectId: project.id });
        await addCash(services, 'expense', 300, { siteId: site.id });

        expect(await services.sites.loadSiteDetail(site.id)).toMatchObject({
            site: { totals: { costMinorUnits: 1000 } },
            projects: [{ totals: { costMinorUnits: 700 } }],
            totalsWithoutProject: { costMinorUnits: 300 },
        });
    });
});
