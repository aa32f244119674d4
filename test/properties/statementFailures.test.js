import { ALL_DATES } from '../../src/domain/dates';
import {
    addCash,
    createLedgerWithWorker,
    createSite,
    createWorker,
    dumpTables,
    MARCH,
    saveEntry,
    settlePeriod,
    TODAY,
} from '../support/createLedger';
import { ACCEPT_ALL_WARNINGS } from '../support/randomOperations';

const DATE = '2027-03-04';
const FEBRUARY = { from: '2027-02-01', to: '2027-02-28' };
const FAILURE_MESSAGE = 'disk I/O error';
const REMINDER = { title: 'Wages', type: 'payment', fireAt: '2027-04-07T09:00', repeat: 'none' };

/** A ledger with one record of each kind, so that every write has something to change. */
async function createFullLedger() {
    const ledger = await createLedgerWithWorker();
    const { services, site, worker } = ledger;
    const workerId = worker.id;
    await saveEntry(services, worker, DATE);
    const otherSite = await createSite(services, { name: 'Gebze' });
    const newWorker = await createWorker(services, {
        name: 'Veli',
        startDate: TODAY,
        defaultSiteId: site.id,
    });
    const inactiveWorker = await createWorker(services, { name: 'Zeki', defaultSiteId: site.id });
    await services.workers.deactivateWorker(inactiveWorker.id);
    const paidSettlement = await settlePeriod(ledger, worker, FEBRUARY);
    const openSettlement = await settlePeriod(ledger, worker, MARCH, { amountMinorUnits: 100 });
    await services.payTerms.updatePayTerms(workerId, { rateMinorUnits: 120_000 });
    return {
        ...ledger,
        workerId,
        otherSite,
        newWorker,
        inactiveWorker,
        paidSettlement,
        openSettlement,
        project: await services.projects.createProject(site.id, { name: 'Block A' }),
        entry: (await services.attendance.loadWorkerDay({ workerId, date: DATE })).entries[0],
        advance: await addCash(services, 'advance', 100, { workerId }),
        bonus: await services.adjustments.addAdjustment({
            workerId,
            type: 'bonus',
            amountMinorUnits: 100,
            date: TODAY,
            reason: 'Roof',
        }),
        reminder: await services.reminders.createReminder(REMINDER),
        payment: { workerId, amountMinorUnits: 99_900, expectedPayableMinorUnits: 99_900 },
    };
}

/** For each write use case, a function from the ledger to the call's arguments. */
const WRITE_ARGUMENTS = {
    'sites.createSite': () => [{ name: 'Kartal', startDate: TODAY }],
    'sites.updateSite': ({ site }) => [site.id, { location: { latitude: 41, longitude: 29 } }],
    'sites.deleteSite': ({ otherSite }) => [otherSite.id],
    'projects.createProject': ({ site }) => [site.id, { name: 'Block B' }],
    'projects.updateProject': ({ project }) => [project.id, { status: 'finished' }],
    'workers.createWorker': ({ site }) => [
        { name: 'Cem', rateMinorUnits: 1, startDate: TODAY, defaultSiteId: site.id },
    ],
    'workers.createWorkers': ({ site }) => [
        [{ name: 'Cem', rateMinorUnits: 1, startDate: TODAY, defaultSiteId: site.id }],
    ],
    'workers.updateWorker': ({ workerId, otherSite }) => [
        workerId,
        { startDate: '2027-02-01', defaultSiteId: otherSite.id, openingAmountMinorUnits: 100 },
        ACCEPT_ALL_WARNINGS,
    ],
    'workers.deactivateWorker': ({ workerId }) => [workerId],
    'workers.activateWorker': ({ inactiveWorker }) => [inactiveWorker.id],
    'workers.deleteWorker': ({ newWorker }) => [newWorker.id],
    'assignments.assignWorker': ({ workerId, otherSite }) => [
        workerId,
        { siteId: otherSite.id, fromDate: TODAY },
    ],
    'assignments.unassignWorker': ({ workerId, site }) => [workerId, site.id],
    'payTerms.updatePayTerms': ({ workerId }) => [workerId, { rateMinorUnits: 130_000 }],
    'payTerms.recalculatePeriod': ({ workerId }) => [
        { workerId, period: MARCH, appliesCurrentTerms: true },
    ],
    'attendance.saveDailyAttendance': ({ site, workerId, newWorker }) => [
        {
            siteId: site.id,
            date: DATE,
            entries: [workerId, newWorker.id].map((id) => ({
                workerId: id,
                status: 'overtime',
                overtimeHours: 2,
            })),
            dayLog: { isWeatherStoppage: true },
        },
        ACCEPT_ALL_WARNINGS,
    ],
    'attendance.deleteEntry': ({ entry }) => [entry.id],
    'cash.addCashTransaction': ({ payment, openSettlement }) => [
        { ...payment, type: 'payment', date: TODAY, settlementId: openSettlement.id },
    ],
    'cash.updateCashTransaction': ({ advance }) => [advance.id, { amountMinorUnits: 200 }],
    'cash.deleteCashTransaction': ({ advance }) => [advance.id],
    'adjustments.addAdjustment': ({ bonus }) => [bonus],
    'adjustments.updateAdjustment': ({ bonus }) => [bonus.id, { type: 'deduction' }],
    'adjustments.deleteAdjustment': ({ bonus }) => [bonus.id],
    'settlements.recordSettlement': ({ payment }) => [
        { ...payment, period: MARCH, paymentDate: TODAY },
    ],
    'settlements.reopenSettlement': ({ paidSettlement }) => [paidSettlement.id],
    'settlements.deleteSettlement': ({ openSettlement }) => [openSettlement.id],
    'payroll.savePayrollRun': ({ payment }) => [
        { period: { ...ALL_DATES, to: TODAY }, paymentDate: TODAY, payments: [payment] },
    ],
    'reminders.createReminder': () => [REMINDER],
    'reminders.updateReminder': ({ reminder }) => [reminder.id, { title: 'Advances' }],
    'reminders.deleteReminder': ({ reminder }) => [reminder.id],
};

/** Makes the statement at `failingIndex` fail, unless the commit has come first. */
function failStatement(ledgerFile, failingIndex) {
    let statementIndex = -1;
    ledgerFile.onExecute = (sql) => {
        statementIndex += 1;
        if (statementIndex === failingIndex || sql === 'COMMIT') {
            ledgerFile.onExecute = null;
        }
        if (statementIndex === failingIndex) {
            throw new Error(FAILURE_MESSAGE);
        }
    };
}

it.each(Object.keys(WRITE_ARGUMENTS))(
    'leaves the ledger unchanged when any statement of %s fails',
    async (useCaseName) => {
        const ledger = await createFullLedger();
        const [serviceName, functionName] = useCaseName.split('.');
        const write = () =>
            ledger.services[serviceName][functionName](...WRITE_ARGUMENTS[useCaseName](ledger));
        const tablesBefore = await dumpTables(ledger.context);

        for (let failingIndex = 0; ; failingIndex += 1) {
            failStatement(ledger.adapters.ledgerFile, failingIndex);
            const error = await write().then(
                () => null,
                (rejection) => rejection,
            );
            if (!error) {
                break;
            }
            expect(error.message).toBe(FAILURE_MESSAGE);
            expect(await dumpTables(ledger.context)).toEqual(tablesBefore);
        }

        expect(await dumpTables(ledger.context)).not.toEqual(tablesBefore);
    },
);
