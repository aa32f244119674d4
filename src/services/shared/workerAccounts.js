// Workers' balances and period statements, in a number of queries that no worker count changes.
import { listScheduledWorkerCash } from '../../database/cashTransactions.repository';
import { listLaterSettlementEnds } from '../../database/settlements.repository';
import {
    EMPTY_WORKER_TOTALS,
    getWorkerAmounts,
    getWorkerTotals,
    listTotalsForPeriods,
} from '../../database/summaries.repository';
import { listWorkers } from '../../database/workers.repository';
import { MIN_DATE } from '../../domain/constants';
import { shiftDate, truncatePeriod } from '../../domain/dates';
import { sumBy } from '../../domain/numbers';
import { calculateDebt, calculatePayableSteps } from '../../domain/settlement';
import { groupBy } from '../../utils/collections';

function getNet(totals) {
    return totals.earnedMinorUnits - totals.advancesMinorUnits - totals.paymentsMinorUnits;
}

function sumScheduled(items, type, effectiveAfter = '') {
    return sumBy(items, (item) =>
        item.type === type && item.effectiveDate > effectiveAfter ? item.amountMinorUnits : 0,
    );
}

async function loadAccounts(connection, today, workerIds) {
    const workers = await listWorkers(connection, workerIds);
    const totals = await getWorkerAmounts(connection, { from: MIN_DATE, to: today }, workerIds);
    const scheduled = groupBy(
        await listScheduledWorkerCash(connection, today),
        (item) => item.workerId,
    );
    return workers.map((worker) => {
        const effectiveTotals = totals.get(worker.id) ?? EMPTY_WORKER_TOTALS;
        const scheduledItems = scheduled.get(worker.id) ?? [];
        // A scheduled payment that is linked to a settlement is already effective, yet not paid.
        const allPayments =
            effectiveTotals.paymentsMinorUnits + sumScheduled(scheduledItems, 'payment', today);
        const scheduledPayments = sumScheduled(scheduledItems, 'payment');
        const currentBalance =
            worker.openingBalanceMinorUnits +
            effectiveTotals.earnedMinorUnits -
            effectiveTotals.advancesMinorUnits -
            (allPayments - scheduledPayments);
        return {
            worker,
            effectiveTotals,
            scheduledItems,
            allPayments,
            scheduledPayments,
            currentBalance,
        };
    });
}

/** Returns each worker's amounts and balance over all dates up to today, scheduled items apart. */
export async function listWorkerBalances(connection, { today, workerIds = null }) {
    const accounts = await loadAccounts(connection, today, workerIds);
    return accounts.map((account) => ({
        worker: account.worker,
        totals: {
            ...account.effectiveTotals,
            paymentsMinorUnits: account.allPayments - account.scheduledPayments,
        },
        balanceMinorUnits: account.currentBalance,
        scheduledAdvancesMinorUnits: sumScheduled(account.scheduledItems, 'advance'),
        scheduledPaymentsMinorUnits: account.scheduledPayments,
    }));
}

/** Returns a Map from workerId to `{ cutoffDate, totalsAfter }`, for workers settled past `date`. */
async function getLaterCutoffs(connection, workerIds, date, today) {
    const ends = await listLaterSettlementEnds(connection, workerIds, date);
    const nextDates = new Map(
        [...new Set(ends.map((end) => end.periodTo))].map((end) => [end, shiftDate(end, 1)]),
    );
    const totals = await listTotalsForPeriods(
        connection,
        ends.map(({ workerId, periodTo }) => ({
            workerId,
            from: nextDates.get(periodTo),
            to: today,
        })),
    );
    return new Map(
        ends.map(({ workerId, periodTo }, index) => [
            workerId,
            { cutoffDate: periodTo, totalsAfter: totals[index] },
        ]),
    );
}

function createStatement({ account, period, today, totals, closingTotals, laterCutoff }) {
    const { worker, effectiveTotals, scheduledItems, allPayments, scheduledPayments } = account;
    const cutoffDate = laterCutoff?.cutoffDate ?? period.to;
    const splitAtCutoff = (field) => {
        const amountAfter = laterCutoff
            ? laterCutoff.totalsAfter[field]
            : effectiveTotals[field] - closingTotals[field];
        return [
            { date: cutoffDate, amountMinorUnits: effectiveTotals[field] - amountAfter },
            { date: today, amountMinorUnits: amountAfter },
        ];
    };
    const { unpaidAtCutoff, lowestUnpaid, payable } = calculatePayableSteps({
        openingBalance: worker.openingBalanceMinorUnits,
        earnings: splitAtCutoff('earnedMinorUnits'),
        advances: splitAtCutoff('advancesMinorUnits'),
        payments: [{ date: today, amountMinorUnits: allPayments }],
        cutoffDate,
        today,
    });
    const closingBalance = worker.openingBalanceMinorUnits + getNet(closingTotals);
    const paymentsAfterPeriod = allPayments - closingTotals.paymentsMinorUnits;
    const scheduledAfterPeriod = sumScheduled(scheduledItems, 'payment', period.to);
    const debt = calculateDebt({
        lowestUnpaid,
        closingBalance: closingBalance + scheduledPayments - scheduledAfterPeriod,
        currentBalance: account.currentBalance,
    });
    return {
        worker,
        period,
        totals,
        previousBalanceMinorUnits: closingBalance - getNet(totals),
        netMinorUnits: getNet(totals),
        closingBalanceMinorUnits: closingBalance,
        laterSettledMinorUnits: unpaidAtCutoff + paymentsAfterPeriod - closingBalance,
        laterPaymentsMinorUnits: paymentsAfterPeriod - scheduledAfterPeriod,
        laterScheduledMinorUnits: scheduledAfterPeriod,
        laterAdvancesMinorUnits: unpaidAtCutoff - lowestUnpaid,
        laterEarningsMinorUnits: payable - debt - lowestUnpaid,
        signedPayableMinorUnits: payable - debt,
        payableMinorUnits: payable,
        scheduledPaymentsMinorUnits: scheduledPayments,
        // A scheduled payment lowers the payable amount, yet closes nothing.
        isPaidInFull: lowestUnpaid + scheduledPayments <= 0,
    };
}

/**
 * Returns each worker's statement for the dates of `period` up to today. Its lines add up:
 *
 *     previousBalance + net = closingBalance
 *     closingBalance + laterSettled − laterPayments − laterScheduled − laterAdvances
 *         + laterEarnings = signedPayable, which is negative if the worker owes
 *
 * `laterSettled` is earnings less advances in later settled periods. `laterAdvances` is the part of
 * still later advances and deductions that later earnings do not cover. `laterEarnings` is the part
 * of later payments that pays for work after the period.
 */
export async function listWorkerStatements(connection, { period: fullPeriod, today, workerIds }) {
    const period = truncatePeriod(fullPeriod, today);
    const accounts = await loadAccounts(connection, today, workerIds);
    const periodTotals = await getWorkerTotals(connection, period, workerIds);
    const closingTotals = await getWorkerAmounts(
        connection,
        { from: MIN_DATE, to: period.to },
        workerIds,
    );
    const accountIds = accounts.map(({ worker }) => worker.id);
    const laterCutoffs = await getLaterCutoffs(connection, accountIds, period.to, today);
    return accounts.map((account) =>
        createStatement({
            account,
            period,
            today,
            totals: periodTotals.get(account.worker.id) ?? EMPTY_WORKER_TOTALS,
            closingTotals: closingTotals.get(account.worker.id) ?? EMPTY_WORKER_TOTALS,
            laterCutoff: laterCutoffs.get(account.worker.id),
        }),
    );
}

export async function getWorkerStatement(connection, workerId, period, today) {
    const [statement] = await listWorkerStatements(connection, {
        period,
        today,
        workerIds: [workerId],
    });
    return statement;
}
