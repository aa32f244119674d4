import { createFullPayrollRun } from '../../test/support/createFullPayrollRun';
import {
    addCash,
    createLedgerWithWorker,
    createSite,
    createWorker,
    dumpTables,
    MARCH,
    saveEntry,
    saveFullDays,
    settlePeriod,
    TODAY,
} from '../../test/support/createLedger';

/** Ali has 20 days in March and Veli has 10. */
async function createCrewLedger() {
    const ledger = await createLedgerWithWorker();
    const { services, site, worker } = ledger;
    const otherWorker = await createWorker(services, { name: 'Veli', defaultSiteId: site.id });
    await saveFullDays(services, worker, MARCH, 20);
    await saveFullDays(services, otherWorker, MARCH, 10);
    return { ...ledger, otherWorker };
}

async function loadRows(services, filter) {
    return (await services.payroll.loadPayrollRun({ period: MARCH, ...filter })).rows;
}

async function payCrew(services) {
    await services.payroll.savePayrollRun(await createFullPayrollRun(services, MARCH, TODAY));
}

it('pays every worker what is payable', async () => {
    const { services } = await createCrewLedger();

    await payCrew(services);

    expect((await services.dashboard.loadDashboard()).cash.paymentsMinorUnits).toBe(3_000_000);
});

it('marks paid workers as done', async () => {
    const { services } = await createCrewLedger();

    await payCrew(services);

    expect((await loadRows(services)).map((row) => row.isDone)).toEqual([true, true]);
});

it('settles only the dates that no settlement covers', async () => {
    const ledger = await createCrewLedger();
    const { services, worker, otherWorker } = ledger;
    await settlePeriod(ledger, worker, { from: '2027-03-01', to: '2027-03-15' });

    await payCrew(services);

    expect([
        ...(await services.settlements.listSettlements(worker.id)),
        ...(await services.settlements.listSettlements(otherWorker.id)),
    ]).toMatchObject([
        { periodFrom: '2027-03-16', periodTo: '2027-03-31', paymentsMinorUnits: 500_000 },
        { periodFrom: '2027-03-01', periodTo: '2027-03-15' },
        { periodFrom: '2027-03-01', periodTo: '2027-03-31', paymentsMinorUnits: 1_000_000 },
    ]);
});

it('links the payment to the last settlement when every date is covered', async () => {
    const ledger = await createCrewLedger();
    await settlePeriod(ledger, ledger.worker, MARCH, { amountMinorUnits: 100 });

    await payCrew(ledger.services);

    expect(await ledger.services.settlements.listSettlements(ledger.worker.id)).toMatchObject([
        { status: 'paid', paymentsMinorUnits: 2_000_000 },
    ]);
});

it('stores nothing when the same run is sent twice', async () => {
    const { services, context } = await createCrewLedger();
    const run = await createFullPayrollRun(services, MARCH, TODAY);
    await services.payroll.savePayrollRun(run);
    const expectedTables = await dumpTables(context);

    await expect(services.payroll.savePayrollRun(run)).rejects.toThrow('PAYABLE_CHANGED');

    expect(await dumpTables(context)).toEqual(expectedTables);
});

it('chooses workers by site without changing their amounts', async () => {
    const { services, worker } = await createCrewLedger();
    const otherSite = await createSite(services, { name: 'Gebze' });
    await saveEntry(services, worker, '2027-03-25', { siteId: otherSite.id });

    expect(await loadRows(services, { siteId: otherSite.id })).toMatchObject([
        { worker: { name: 'Ali' }, payableMinorUnits: 2_100_000 },
    ]);
});

it.each([
    ['is owed', 'owedToWorker', 500],
    ['owes', 'owedByWorker', -500],
])('lists an inactive worker who %s', async (_title, openingDirection, expectedMinorUnits) => {
    const { services, worker } = await createLedgerWithWorker({
        openingAmountMinorUnits: 500,
        openingDirection,
    });
    await services.workers.deactivateWorker(worker.id);

    expect(await loadRows(services)).toMatchObject([
        { signedPayableMinorUnits: expectedMinorUnits },
    ]);
});

it('leaves out a worker with no balance and no records', async () => {
    const { services } = await createLedgerWithWorker();

    expect(await loadRows(services)).toEqual([]);
});

it("offers each worker's last payment method", async () => {
    const { services, worker } = await createCrewLedger();
    await addCash(services, 'payment', 100, { workerId: worker.id, method: 'bank' });

    expect((await loadRows(services)).map((row) => row.method)).toEqual(['bank', 'cash']);
});

it('reports working days with no attendance, except Sundays and stoppages', async () => {
    const { services, site, worker } = await createLedgerWithWorker();
    await saveFullDays(services, worker, MARCH, 27);
    await services.attendance.saveDailyAttendance({
        siteId: site.id,
        date: '2027-03-30',
        entries: [],
        dayLog: { isWeatherStoppage: true },
    });

    const { missingAttendance } = await services.payroll.loadPayrollRun({ period: MARCH });

    expect(missingAttendance).toMatchObject([
        { siteName: 'Çamlık', dates: ['2027-03-29', '2027-03-31'] },
    ]);
});
