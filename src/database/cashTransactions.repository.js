// Reads and writes the cash_transactions table.
import { normalizeSearchText } from '../domain/search';
import { deleteRow, getRowById, insertRows, updateRow } from './rows';

function addSearchText(cashTransaction) {
    const { category, note } = cashTransaction;
    const userCategory = category?.startsWith('@') ? null : category;
    const searchText = normalizeSearchText([userCategory, note].filter(Boolean).join(' '));
    return { ...cashTransaction, searchText };
}

export function getCashTransaction(connection, cashTransactionId) {
    return getRowById(connection, 'cash_transactions', cashTransactionId);
}

/** Returns the worker's advances and payments that are effective in `period`, oldest first. */
export function listWorkerCashTransactions(connection, workerId, period) {
    return connection.execute(
        `SELECT cash_transactions.*, periodFrom AS settlementFrom, periodTo AS settlementTo
        FROM cash_transactions LEFT JOIN settlements ON settlements.id = settlementId
        WHERE cash_transactions.workerId = ? AND effectiveDate BETWEEN ? AND ?
        ORDER BY date, sequence`,
        [workerId, period.from, period.to],
    );
}

/** Returns the advances and payments dated after `today`, of every worker. */
export function listScheduledWorkerCash(connection, today) {
    return connection.execute(
        `SELECT workerId, type, amountMinorUnits, effectiveDate FROM cash_transactions
        WHERE date > ? AND +workerId IS NOT NULL`,
        [today],
    );
}

export function listSettlementPayments(connection, settlementId) {
    return connection.execute('SELECT * FROM cash_transactions WHERE settlementId = ?', [
        settlementId,
    ]);
}

/** Returns a Map from workerId to the method of the worker's latest payment, or null. */
export async function getLastPaymentMethods(connection, workerIds) {
    const rows = await connection.execute(
        `SELECT value AS workerId, (
            SELECT method FROM cash_transactions WHERE workerId = value AND type = 'payment'
            ORDER BY effectiveDate DESC, sequence DESC LIMIT 1) AS method
        FROM json_each(?)`,
        [JSON.stringify(workerIds)],
    );
    return new Map(rows.map((row) => [row.workerId, row.method]));
}

/** Returns the categories of the latest 500 transactions that are of `type`, newest first. */
export async function listRecentCategories(connection, type) {
    const rows = await connection.execute(
        `SELECT category FROM (SELECT * FROM cash_transactions ORDER BY sequence DESC LIMIT 500)
        WHERE type = ? AND category IS NOT NULL GROUP BY category ORDER BY max(sequence) DESC`,
        [type],
    );
    return rows.map((row) => row.category);
}

export function insertCashTransactions(connection, cashTransactions) {
    return insertRows(connection, 'cash_transactions', cashTransactions.map(addSearchText));
}

export function updateCashTransactionRow(connection, cashTransactionId, values) {
    return updateRow(connection, 'cash_transactions', cashTransactionId, addSearchText(values));
}

export async function unlinkSettlementPayments(connection, settlementId) {
    await connection.execute(
        'UPDATE cash_transactions SET settlementId = NULL, effectiveDate = date WHERE settlementId = ?',
        [settlementId],
    );
}

export function deleteCashTransactionRow(connection, cashTransactionId) {
    return deleteRow(connection, 'cash_transactions', cashTransactionId);
}
