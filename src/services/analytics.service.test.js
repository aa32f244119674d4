import {
    addCash,
    APRIL,
    createLedger,
    createLedgerWithWorker,
    createSite,
    createWorker,
    MARCH,
    saveEntry,
    saveFullDays,
    settlePeriod,
} from '../../test/support/createLedger';
import { OPENING_CASH_CATEGORY } from '../domain/constants';
import { ALL_DATES } from '../domain/dates';

function loadAnalytics({ services }, period = ALL_DATES) {
    return services.analytics.loadAnalytics({ period });
}

it('has no sites and no months on an empty ledger', async () => {
    expect(await loadAnalytics(await createLedger())).toMatchObject({
        sites: [],
        months: [],
        totals: { incomeMinorUnits: 0, costMinorUnits: 0 },
    });
});

it('gives a site its income less labour and expenses', async () => {
    const ledger = await createLedgerWithWorker();
    const { services, site, worker } = ledger;
    await saveFullDays(services, worker, MARCH, 3);
    await addCash(services, 'expense', 50_000, { siteId: site.id });
    await addCash(services, 'income', 200_000, { siteId: site.id });

    expect((await loadAnalytics(ledger)).sites).toEqual([
        {
            siteId: site.id,
            siteName: 'Çamlık',
            incomeMinorUnits: 200_000,
            labourMinorUnits: 300_000,
            expensesMinorUnits: 50_000,
            costMinorUnits: 350_000,
            resultMinorUnits: -150_000,
        },
    ]);
});

it('counts wages once after an advance and their payment', async () => {
    const ledger = await createLedgerWithWorker();
    const { services, site, worker } = ledger;
    await saveFullDays(services, worker, MARCH, 3);
    await addCash(services, 'advance', 50_000, { workerId: worker.id, siteId: site.id });
    await settlePeriod(ledger, worker, MARCH);

    expect((await loadAnalytics(ledger)).totals.costMinorUnits).toBe(300_000);
});

it('leaves out opening cash and transfers', async () => {
    const ledger = await createLedger();
    await addCash(ledger.services, 'income', 900_000, { category: OPENING_CASH_CATEGORY });
    await addCash(ledger.services, 'transfer', 400_000);

    expect(await loadAnalytics(ledger)).toMatchObject({ sites: [], months: [] });
});

it('leaves out transactions after today', async () => {
    const ledger = await createLedger();
    await addCash(ledger.services, 'expense', 10_000);
    await addCash(ledger.services, 'expense', 70_000, { date: '2027-04-07' });

    expect(await loadAnalytics(ledger, APRIL)).toMatchObject({
        totals: { expensesMinorUnits: 10_000 },
        position: { cashBalanceMinorUnits: -10_000 },
    });
});

it('counts only the dates of a period that splits a month', async () => {
    const ledger = await createLedgerWithWorker();
    await saveFullDays(ledger.services, ledger.worker, MARCH, 10);

    const { totals } = await loadAnalytics(ledger, { from: '2027-03-04', to: '2027-03-07' });

    expect(totals.labourMinorUnits).toBe(400_000);
});

it('has no months for a period after today', async () => {
    const ledger = await createLedger();
    await addCash(ledger.services, 'expense', 70_000, { date: '2027-04-20' });

    const { months } = await loadAnalytics(ledger, { from: '2027-04-10', to: '2027-04-30' });

    expect(months).toEqual([]);
});

it('lists every month from the first amount to today', async () => {
    const ledger = await createLedger();
    await addCash(ledger.services, 'income', 100_000, { date: '2027-01-15' });
    await addCash(ledger.services, 'income', 300_000, { date: '2027-03-15' });

    const { months } = await loadAnalytics(ledger);

    expect(months.map(({ month, incomeMinorUnits }) => [month, incomeMinorUnits])).toEqual([
        ['2027-01', 100_000],
        ['2027-02', 0],
        ['2027-03', 300_000],
        ['2027-04', 0],
    ]);
});

it('orders sites by cost, with the records of no site as one of them', async () => {
    const ledger = await createLedgerWithWorker();
    const gebze = await createSite(ledger.services, { name: 'Gebze' });
    await saveEntry(ledger.services, ledger.worker, '2027-03-01');
    await addCash(ledger.services, 'expense', 900_000, { siteId: gebze.id });
    await addCash(ledger.services, 'expense', 500_000);

    const { sites } = await loadAnalytics(ledger);

    expect(sites.map((site) => site.siteName)).toEqual(['Gebze', null, 'Çamlık']);
});

it('keeps what workers owe apart from what they are owed, whatever the period', async () => {
    const ledger = await createLedgerWithWorker();
    const { services, worker } = ledger;
    const debtor = await createWorker(services, { name: 'Cem' });
    await addCash(services, 'income', 1_000_000);
    await saveFullDays(services, worker, MARCH, 3);
    await addCash(services, 'advance', 80_000, { workerId: debtor.id });

    const { position } = await loadAnalytics(ledger, { from: '2026-01-01', to: '2026-01-31' });

    expect(position).toEqual({
        cashBalanceMinorUnits: 920_000,
        owedToWorkersMinorUnits: 300_000,
        owedByWorkersMinorUnits: 80_000,
        netMinorUnits: 700_000,
    });
});

it('runs as many statements for six sites and workers as for one', async () => {
    const ledger = await createLedgerWithWorker();
    const { adapters, services } = ledger;
    async function countStatements() {
        adapters.ledgerFile.onExecute = jest.fn();
        await loadAnalytics(ledger);
        return adapters.ledgerFile.onExecute.mock.calls.length;
    }
    await saveEntry(services, ledger.worker, '2027-03-01');
    const initialCount = await countStatements();

    for (const name of ['A', 'B', 'C', 'D', 'E']) {
        const site = await createSite(services, { name });
        const worker = await createWorker(services, { name, defaultSiteId: site.id });
        await saveEntry(services, worker, '2027-02-01');
    }

    expect(await countStatements()).toBe(initialCount);
});
