// Reads and writes the pay_terms table.
import { insertRows } from './rows';

/** Returns the worker's pay terms, oldest first. */
export function listPayTerms(connection, workerId) {
    return connection.execute('SELECT * FROM pay_terms WHERE workerId = ? ORDER BY effectiveFrom', [
        workerId,
    ]);
}

export function insertPayTerms(connection, payTermsRows) {
    return insertRows(connection, 'pay_terms', payTermsRows);
}

/** Makes `payTerms` the only terms from its `effectiveFrom` onwards. */
export async function replacePayTermsFrom(connection, payTerms) {
    await connection.execute('DELETE FROM pay_terms WHERE workerId = ? AND effectiveFrom >= ?', [
        payTerms.workerId,
        payTerms.effectiveFrom,
    ]);
    await insertPayTerms(connection, [payTerms]);
}
