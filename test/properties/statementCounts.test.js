import { createFullPayrollRun } from '../support/createFullPayrollRun';
import { ALL_DATES } from '../../src/domain/dates';
import { addCash, createLedger, createSite, MARCH, TODAY } from '../support/createLedger';

const DATE = '2027-03-04';

function saveDay({ services, site, workers }, status) {
    const entries = workers.map(({ id }) => ({ workerId: id, status }));
    return services.attendance.saveDailyAttendance({ siteId: site.id, date: DATE, entries });
}

async function countStatements(workerCount, callServices) {
    const ledger = await createLedger();
    const { services, adapters } = ledger;
    const site = await createSite(services);
    const workers = await services.workers.createWorkers(
        Array.from({ length: workerCount }, (_, index) => ({
            name: `Worker ${index}`,
            rateMinorUnits: 100_000,
            startDate: MARCH.from,
            defaultSiteId: site.id,
        })),
    );
    await saveDay({ services, site, workers }, 'full');
    await Promise.all(workers.map(({ id }) => addCash(services, 'advance', 100, { workerId: id })));
    adapters.ledgerFile.onExecute = jest.fn();
    await callServices({ services, site, workers });
    return adapters.ledgerFile.onExecute.mock.calls.length;
}

it.each([
    ['Home', ({ services }) => services.dashboard.loadDashboard()],
    ['the worker list', ({ services }) => services.workers.listWorkerBalances()],
    ['site detail', ({ services, site }) => services.sites.loadSiteDetail(site.id)],
    [
        'daily attendance',
        ({ services, site }) =>
            services.attendance.loadDailyAttendance({ siteId: site.id, date: DATE }),
    ],
    ['saving attendance', (ledger) => saveDay(ledger, 'half')],
    [
        'the attendance table',
        ({ services }) => services.attendanceTable.loadAttendanceTable({ period: MARCH }),
    ],
    ['the cash book', ({ services }) => services.cash.listCashTransactions({ period: ALL_DATES })],
    [
        'a payroll run',
        async ({ services }) =>
            services.payroll.savePayrollRun(await createFullPayrollRun(services, MARCH, TODAY)),
    ],
    ['analytics', ({ services }) => services.analytics.loadAnalytics({ period: MARCH })],
])('makes as many database calls for 40 workers as for 2 in %s', async (_title, callServices) => {
    expect(await countStatements(40, callServices)).toBe(await countStatements(2, callServices));
});
