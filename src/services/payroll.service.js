// The payroll run: settles and pays a whole crew for one period.
import { listSiteWorkerIds } from '../database/assignments.repository';
import { getLastPaymentMethods } from '../database/cashTransactions.repository';
import { listUnmarkedSiteDays } from '../database/missingAttendance.queries';
import { listSettlements } from '../database/settlements.repository';
import { getToday, truncatePeriod } from '../domain/dates';
import { payrollRunSchema } from '../domain/schemas/earnings';
import { validateInput } from '../domain/schemas/fields';
import { findUnsettledPeriods } from '../domain/settlement';
import { groupBy } from '../utils/collections';
import { assertNotFuture } from './shared/assertNotFuture';
import { settleWorkers } from './shared/settlementWrites';
import { listWorkerStatements } from './shared/workerAccounts';

async function getSettlementsByWorker(connection, workerIds, period) {
    const settlements = await listSettlements(connection, { workerIds, period });
    return groupBy(settlements, (settlement) => settlement.workerId);
}

/** Returns `{ siteId, siteName, dates }` for each active site with a crew and unmarked weekdays. */
async function listMissingAttendance(connection, period, siteId) {
    const days = await listUnmarkedSiteDays(connection, { period, siteId });
    return [...groupBy(days, (day) => day.siteId).values()].map((siteDays) => ({
        siteId: siteDays[0].siteId,
        siteName: siteDays[0].siteName,
        dates: siteDays.map((day) => day.date),
    }));
}

function hasActivity({ totals }) {
    return (
        totals.entryCount > 0 ||
        totals.adjustmentsMinorUnits !== 0 ||
        totals.advancesMinorUnits > 0 ||
        totals.paymentsMinorUnits > 0
    );
}

function isSettled(period, settlements) {
    return (
        settlements.every((settlement) => settlement.status === 'paid') &&
        findUnsettledPeriods(period, settlements).length === 0
    );
}

/**
 * Returns a statement (see workerAccounts.js) for each worker with a balance or with records in
 * the period, which ends today at the latest. `isDone` marks those with a zero balance and nothing
 * to settle. `siteId` chooses workers and changes no amount.
 */
export function loadPayrollRun({ database, clock }, { period: requestedPeriod, siteId }) {
    const today = getToday(clock);
    const period = truncatePeriod(requestedPeriod, today);
    return database.runExclusive(async (connection) => {
        const siteWorkerIds = siteId ? await listSiteWorkerIds(connection, siteId, period) : null;
        const statements = (
            await listWorkerStatements(connection, { period, today, workerIds: siteWorkerIds })
        ).filter(
            (statement) =>
                hasActivity(statement) ||
                statement.payableMinorUnits > 0 ||
                (statement.closingBalanceMinorUnits < 0 && statement.signedPayableMinorUnits < 0),
        );
        const workerIds = statements.map((statement) => statement.worker.id);
        const methods = await getLastPaymentMethods(connection, workerIds);
        const settlements = await getSettlementsByWorker(connection, workerIds, period);
        const rows = statements.map((statement) => {
            const isPeriodSettled = isSettled(period, settlements.get(statement.worker.id) ?? []);
            return {
                ...statement,
                method: methods.get(statement.worker.id) ?? 'cash',
                isSettled: isPeriodSettled,
                isDone: isPeriodSettled && statement.payableMinorUnits === 0,
            };
        });
        return {
            period,
            rows,
            missingAttendance: await listMissingAttendance(connection, period, siteId),
        };
    });
}

/**
 * Settles each worker's unsettled dates of the period and stores the payments, all or nothing.
 * Where no date is unsettled, the payment links to the last settlement in the period.
 */
export async function savePayrollRun(context, input, writeOptions) {
    const run = validateInput(payrollRunSchema, input);
    assertNotFuture(context.clock, run.period.to, 'period.to');
    await context.database.runInTransaction(async (connection) => {
        const workerIds = run.payments.map((payment) => payment.workerId);
        const settlementsByWorker = await getSettlementsByWorker(connection, workerIds, run.period);
        const payments = run.payments.map((payment) => {
            const settlements = settlementsByWorker.get(payment.workerId) ?? [];
            return {
                ...payment,
                newPeriods: findUnsettledPeriods(run.period, settlements),
                existingSettlement: settlements.at(-1),
            };
        });
        await settleWorkers(connection, context, { ...run, payments }, writeOptions);
    });
}
