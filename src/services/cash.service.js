// The cash book and its transactions.
import { getCashBookTotals, listCashBookRows } from '../database/cashBook.queries';
import * as cashRepository from '../database/cashTransactions.repository';
import { getSettlement } from '../database/settlements.repository';
import { getCashTotals } from '../database/summaries.repository';
import { MIN_DATE, PAGE_ROW_COUNT } from '../domain/constants';
import { getToday, truncatePeriod } from '../domain/dates';
import { assertWarningAccepted, LedgerError } from '../domain/errors';
import { cashTransactionSchema } from '../domain/schemas/cash';
import { validateInput } from '../domain/schemas/fields';
import { getSettlementPeriod } from '../domain/settlement';
import { hasChanges } from '../utils/collections';
import { recordChanges } from './shared/historyEvents';
import { assertDateUnlocked, findDateLock } from './shared/periodLock';
import { assertOverpaymentsAccepted, refreshSettlements } from './shared/settlementWrites';
import { getWorkerStatement } from './shared/workerAccounts';

/**
 * Returns the ledger's `balance` (with cash and bank subtotals) and the filter's `totals` in and
 * out, both up to today. See cashBook.queries.js for `filter`.
 */
export function loadCashBookSummary({ database, clock }, filter) {
    const today = getToday(clock);
    return database.runExclusive(async (connection) => ({
        balance: await getCashTotals(connection, { from: MIN_DATE, to: today }),
        totals: await getCashBookTotals(connection, {
            ...filter,
            period: truncatePeriod(filter.period, today),
        }),
    }));
}

/** `page` is `{ cursor, limit, isOldestFirst }`; the cursor is the previous page's last row. */
export function listCashTransactions({ database }, filter, page) {
    return database.runExclusive((connection) =>
        listCashBookRows(connection, filter, { limit: PAGE_ROW_COUNT, ...page }),
    );
}

export function getCashTransaction({ database }, cashTransactionId) {
    return database.runExclusive((connection) =>
        cashRepository.getCashTransaction(connection, cashTransactionId),
    );
}

export function listRecentCategories({ database }, type) {
    return database.runExclusive((connection) =>
        cashRepository.listRecentCategories(connection, type),
    );
}

async function getLinkedSettlement(connection, { settlementId, workerId }) {
    if (!settlementId) {
        return null;
    }
    const settlement = await getSettlement(connection, settlementId);
    if (settlement.workerId !== workerId) {
        throw new LedgerError(
            'SETTLEMENT_OF_OTHER_WORKER',
            `settlementId=${settlementId} does not belong to workerId=${workerId}`,
            { field: 'workerId' },
        );
    }
    return settlement;
}

async function assertWorkerCashUnlocked(connection, { workerId, effectiveDate }) {
    if (workerId) {
        await assertDateUnlocked(connection, [workerId], effectiveDate);
    }
}

async function assertPaidPeriodAccepted(connection, { workerId, effectiveDate }, writeOptions) {
    const lock = workerId && (await findDateLock(connection, [workerId], effectiveDate));
    if (lock) {
        const message = `effectiveDate ${effectiveDate} is in settlementId=${lock.settlementId}`;
        assertWarningAccepted(writeOptions, 'ADDED_TO_PAID_PERIOD', message, lock);
    }
}

/** Warns if paying the worker `amountMinorUnits` more exceeds what is owed up to today. */
async function assertPaymentAccepted(
    connection,
    clock,
    { workerId, amountMinorUnits },
    writeOptions,
) {
    const today = getToday(clock);
    const statement = await getWorkerStatement(
        connection,
        workerId,
        { from: MIN_DATE, to: today },
        today,
    );
    assertOverpaymentsAccepted([{ statement, amountMinorUnits }], writeOptions);
}

async function closeSettlementIfPaid(connection, clock, settlement) {
    if (settlement?.status === 'open') {
        await refreshSettlements(connection, clock, [settlement], getSettlementPeriod(settlement));
    }
}

/** A payment that is linked to an open settlement closes it once nothing remains to pay. */
export async function addCashTransaction({ database, clock, idGenerator }, input, writeOptions) {
    const values = validateInput(cashTransactionSchema, input);
    return database.runInTransaction(async (connection) => {
        const settlement = await getLinkedSettlement(connection, values);
        const cashTransaction = {
            ...values,
            id: idGenerator.generateId(),
            effectiveDate: settlement?.periodTo ?? values.date,
        };
        await assertPaidPeriodAccepted(connection, cashTransaction, writeOptions);
        if (values.type === 'payment') {
            await assertPaymentAccepted(connection, clock, values, writeOptions);
        }
        await cashRepository.insertCashTransactions(connection, [cashTransaction]);
        await closeSettlementIfPaid(connection, clock, settlement);
        return cashTransaction;
    });
}

/** Fields missing from `changes` keep their values. Throws PERIOD_LOCKED for a paid period. */
export function updateCashTransaction(
    { database, clock },
    cashTransactionId,
    changes,
    writeOptions,
) {
    return database.runInTransaction(async (connection) => {
        const oldRecord = await cashRepository.getCashTransaction(connection, cashTransactionId);
        const values = validateInput(cashTransactionSchema, { ...oldRecord, ...changes });
        if (!hasChanges(oldRecord, values)) {
            return;
        }
        const settlement = await getLinkedSettlement(connection, values);
        const newRecord = { ...values, effectiveDate: settlement?.periodTo ?? values.date };
        await assertWorkerCashUnlocked(connection, oldRecord);
        await assertWorkerCashUnlocked(connection, newRecord);
        if (values.type === 'payment') {
            const oldAmountMinorUnits =
                oldRecord.workerId === values.workerId ? oldRecord.amountMinorUnits : 0;
            const increase = {
                ...values,
                amountMinorUnits: values.amountMinorUnits - oldAmountMinorUnits,
            };
            await assertPaymentAccepted(connection, clock, increase, writeOptions);
        }
        await cashRepository.updateCashTransactionRow(connection, cashTransactionId, newRecord);
        await recordChanges(connection, clock, [
            { recordType: 'cashTransaction', oldRecord, newRecord },
        ]);
        // Any other edit leaves a reopened settlement open for the next correction.
        const raisesPaidAmount =
            values.settlementId !== oldRecord.settlementId ||
            values.amountMinorUnits > oldRecord.amountMinorUnits ||
            oldRecord.date > getToday(clock);
        if (raisesPaidAmount) {
            await closeSettlementIfPaid(connection, clock, settlement);
        }
    });
}

/** Throws PERIOD_LOCKED if a paid settlement covers the transaction. */
export function deleteCashTransaction({ database, clock }, cashTransactionId) {
    return database.runInTransaction(async (connection) => {
        const oldRecord = await cashRepository.getCashTransaction(connection, cashTransactionId);
        await assertWorkerCashUnlocked(connection, oldRecord);
        await cashRepository.deleteCashTransactionRow(connection, cashTransactionId);
        await recordChanges(connection, clock, [{ recordType: 'cashTransaction', oldRecord }]);
    });
}
