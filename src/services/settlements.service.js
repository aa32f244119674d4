// One worker's earnings for a period, and the settlements that close them.
import { listAdjustments } from '../database/adjustments.repository';
import {
    getLastPaymentMethods,
    listSettlementPayments,
    listWorkerCashTransactions,
    unlinkSettlementPayments,
} from '../database/cashTransactions.repository';
import * as settlementsRepository from '../database/settlements.repository';
import { listTotalsForPeriods } from '../database/summaries.repository';
import { getWorker } from '../database/workers.repository';
import { ALL_DATES, getToday } from '../domain/dates';
import { LedgerError } from '../domain/errors';
import { settlementSchema } from '../domain/schemas/earnings';
import { validateInput } from '../domain/schemas/fields';
import { getSettlementFigures, getSettlementPeriod } from '../domain/settlement';
import { hasChanges } from '../utils/collections';
import { assertNotFuture } from './shared/assertNotFuture';
import { recordChanges } from './shared/historyEvents';
import { findDateLock } from './shared/periodLock';
import { settleWorkers } from './shared/settlementWrites';
import { getWorkerStatement } from './shared/workerAccounts';

function coversExactly(settlement, period) {
    return settlement.periodFrom === period.from && settlement.periodTo === period.to;
}

/**
 * Adds to one worker's `settlements` (oldest first) their `currentFigures`, `isChanged` (paid, and
 * the figures have changed since), and for open ones `remainingMinorUnits` and `isPaymentScheduled`.
 */
async function addCurrentState(connection, today, settlements) {
    const totals = await listTotalsForPeriods(
        connection,
        settlements.map((item) => ({ workerId: item.workerId, ...getSettlementPeriod(item) })),
    );
    // The cutoff date is the latest settlement's end, so all open settlements share one remainder.
    const open = settlements.find((settlement) => settlement.status === 'open');
    const statement =
        open &&
        (await getWorkerStatement(connection, open.workerId, getSettlementPeriod(open), today));
    return settlements.map((settlement, index) => {
        const currentFigures = getSettlementFigures(totals[index]);
        const isOpen = settlement.status === 'open';
        return {
            ...settlement,
            currentFigures,
            isChanged: !isOpen && hasChanges(settlement, currentFigures),
            remainingMinorUnits: isOpen ? statement.payableMinorUnits : 0,
            isPaymentScheduled: isOpen && statement.scheduledPaymentsMinorUnits > 0,
        };
    });
}

/**
 * Returns the worker's statement (see workerAccounts.js) with the records behind it. `settlement`
 * covers exactly the period; `overlappingSettlements` are the others that touch it.
 */
export function loadEarnings({ database, clock }, workerId, requestedPeriod) {
    const today = getToday(clock);
    return database.runExclusive(async (connection) => {
        const worker = await getWorker(connection, workerId);
        const statement = await getWorkerStatement(connection, workerId, requestedPeriod, today);
        const { period } = statement;
        const settlements = await addCurrentState(
            connection,
            today,
            await settlementsRepository.listSettlements(connection, {
                workerIds: [workerId],
                period,
            }),
        );
        return {
            ...statement,
            worker,
            adjustments: await listAdjustments(connection, workerId, period),
            cashTransactions: await listWorkerCashTransactions(connection, workerId, period),
            lastPaymentMethod: (await getLastPaymentMethods(connection, [workerId])).get(workerId),
            settlement: settlements.find((item) => coversExactly(item, period)) ?? null,
            overlappingSettlements: settlements.filter((item) => !coversExactly(item, period)),
        };
    });
}

/** Returns the worker's settlements with their current state, newest first. */
export function listSettlements({ database, clock }, workerId, status = null) {
    return database.runExclusive(async (connection) => {
        const settlements = await settlementsRepository.listSettlements(connection, {
            workerIds: [workerId],
            period: ALL_DATES,
            status,
        });
        return (await addCurrentState(connection, getToday(clock), settlements)).reverse();
    });
}

/** Stores the period's figures and an optional linked payment. The same period is updated. */
export async function recordSettlement(context, input, writeOptions) {
    const { period, paymentDate, ...payment } = validateInput(settlementSchema, input);
    assertNotFuture(context.clock, period.to, 'period.to');
    return context.database.runInTransaction(async (connection) => {
        const [existingSettlement] = await settlementsRepository.listSettlements(connection, {
            workerIds: [payment.workerId],
            period,
        });
        if (existingSettlement && !coversExactly(existingSettlement, period)) {
            const { id, periodFrom, periodTo } = existingSettlement;
            throw new LedgerError(
                'SETTLEMENT_OVERLAP',
                `period ${period.from}..${period.to} overlaps settlementId=${id}`,
                { periodFrom, periodTo },
            );
        }
        const newPeriods = existingSettlement ? [] : [period];
        const payments = [{ ...payment, newPeriods, existingSettlement }];
        const run = { period, paymentDate, payments };
        const settlements = await settleWorkers(connection, context, run, writeOptions);
        return settlements.find((settlement) => coversExactly(settlement, period));
    });
}

/** Changes only the status, which unlocks the period. */
export function reopenSettlement({ database, clock }, settlementId) {
    return database.runInTransaction(async (connection) => {
        const oldRecord = await settlementsRepository.getSettlement(connection, settlementId);
        if (oldRecord.status === 'open') {
            return;
        }
        await settlementsRepository.updateSettlementStatus(connection, settlementId, 'open');
        const newRecord = { ...oldRecord, status: 'open' };
        await recordChanges(connection, clock, [
            { recordType: 'settlement', action: 'reopened', oldRecord, newRecord },
        ]);
    });
}

/** Deletes an open settlement. Its payments stay, unlinked, and count on their own dates. */
export function deleteSettlement({ database, clock }, settlementId) {
    return database.runInTransaction(async (connection) => {
        const oldRecord = await settlementsRepository.getSettlement(connection, settlementId);
        if (oldRecord.status === 'paid') {
            throw new LedgerError('SETTLEMENT_PAID', `settlementId=${settlementId} is paid`);
        }
        for (const { workerId, date } of await listSettlementPayments(connection, settlementId)) {
            const lock = await findDateLock(connection, [workerId], date);
            if (lock) {
                throw new LedgerError(
                    'PAYMENT_IN_PAID_PERIOD',
                    `the payment on date=${date} would fall into settlementId=${lock.settlementId}`,
                    { ...lock, date },
                );
            }
        }
        await unlinkSettlementPayments(connection, settlementId);
        await settlementsRepository.deleteSettlementRow(connection, settlementId);
        await recordChanges(connection, clock, [{ recordType: 'settlement', oldRecord }]);
    });
}
