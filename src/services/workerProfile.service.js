// The reads behind a worker's profile.
import { listAdjustments } from '../database/adjustments.repository';
import { listAssignments } from '../database/assignments.repository';
import { listCashBookRows } from '../database/cashBook.queries';
import { listEntries } from '../database/entries.repository';
import { listPayTerms } from '../database/payTerms.repository';
import { listSettlements } from '../database/settlements.repository';
import { getTotalsForWorker } from '../database/summaries.repository';
import { getWorker, hasWorkerRecords } from '../database/workers.repository';
import { MAX_DATE, MIN_DATE } from '../domain/constants';
import { ALL_DATES, getMonthPeriod, getToday } from '../domain/dates';
import { findPayTermsOn } from '../domain/worker';
import { listWorkerBalances } from './shared/workerAccounts';

const RECENT_TRANSACTION_COUNT = 5;

/** Returns `{ worker, totals, balanceMinorUnits, scheduled…MinorUnits }` up to today. */
export function getWorkerBalance({ database, clock }, workerId) {
    return database.runExclusive(async (connection) => {
        const today = getToday(clock);
        const [balance] = await listWorkerBalances(connection, { today, workerIds: [workerId] });
        return balance;
    });
}

export function loadWorkerProfile({ database, clock }, workerId) {
    return database.runExclusive(async (connection) => {
        const today = getToday(clock);
        const worker = await getWorker(connection, workerId);
        const [balance] = await listWorkerBalances(connection, { today, workerIds: [workerId] });
        const payTermsHistory = await listPayTerms(connection, workerId);
        return {
            ...balance,
            worker,
            totals: {
                ...(await getTotalsForWorker(connection, workerId, { from: MIN_DATE, to: today })),
                ...balance.totals,
            },
            payTerms: findPayTermsOn(payTermsHistory, today),
            payTermsHistory,
            hasRecords: await hasWorkerRecords(connection, workerId),
            assignments: await listAssignments(connection, {
                period: { from: today, to: MAX_DATE },
                workerId,
            }),
            recentCashTransactions: await listCashBookRows(
                connection,
                { period: ALL_DATES, workerId },
                { limit: RECENT_TRANSACTION_COUNT },
            ),
        };
    });
}

/** Returns what the profile's month grid shows. */
export function loadWorkerMonth({ database }, workerId, month) {
    const period = getMonthPeriod(month);
    return database.runExclusive(async (connection) => ({
        period,
        totals: await getTotalsForWorker(connection, workerId, period),
        entries: await listEntries(connection, [workerId], period),
        adjustments: await listAdjustments(connection, workerId, period),
        settlements: await listSettlements(connection, { workerIds: [workerId], period }),
    }));
}
