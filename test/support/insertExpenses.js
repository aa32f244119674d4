// Fills a ledger with many transactions in one statement, for tests of large exports.
import { insertCashTransactions } from '../../src/database/cashTransactions.repository';
import { listDates } from '../../src/domain/dates';
import { MARCH } from './createLedger';

/** Inserts `rowCount` expenses of 1.00 over March, with the notes `#0`, `#1` and so on. */
export function insertExpenses({ database }, rowCount) {
    const dates = listDates(MARCH);
    const expenses = Array.from({ length: rowCount }, (_, index) => {
        const date = dates[index % dates.length];
        const values = { type: 'expense', amountMinorUnits: 100, method: 'cash' };
        return { ...values, id: `expense-${index}`, date, effectiveDate: date, note: `#${index}` };
    });
    return database.runInTransaction((connection) => insertCashTransactions(connection, expenses));
}
