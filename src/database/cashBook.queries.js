// Filtered pages and totals of the cash book.
// A filter is `{ period, type, siteId, workerId, searchText, searchCategories }`.
import { normalizeSearchText } from '../domain/search';
import { combineConditions, ID_LIST } from './rows';
import { getCashTotals } from './summaries.repository';

/** `searchCategories` lists the built-in category keys whose translation matches `searchText`. */
function listRecordConditions({ type, siteId, workerId, searchText = '', searchCategories = [] }) {
    const text = normalizeSearchText(searchText) || null;
    return [
        ['type = ?', type],
        ['siteId = ?', siteId],
        ['workerId = ?', workerId],
        [
            `instr(searchText, ?) > 0 OR category IN ${ID_LIST}
                OR +workerId IN (SELECT id FROM workers WHERE instr(workers.searchText, ?) > 0)`,
            text,
            JSON.stringify(searchCategories),
            text,
        ],
    ];
}

/**
 * Returns up to `limit` transactions after `cursor` (the last row of the previous page). Each has
 * the whole ledger's running balance, by date and then creation, whatever the filter.
 */
export function listCashBookRows(connection, filter, { cursor, limit, isOldestFirst = false }) {
    const { from, to } = filter.period;
    const direction = isOldestFirst ? 'ASC' : 'DESC';
    // The cursor replaces one bound of the period, so that the index scan starts at the cursor.
    const cursorDate = cursor?.date;
    const where = combineConditions([
        ['date >= ?', isOldestFirst ? (cursorDate ?? from) : from],
        ['date <= ?', isOldestFirst ? to : (cursorDate ?? to)],
        [`date <> ? OR sequence ${isOldestFirst ? '>' : '<'} ?`, cursorDate, cursor?.sequence],
        ...listRecordConditions(filter),
    ]);
    return connection.execute(
        `WITH page AS MATERIALIZED (
            SELECT * FROM cash_transactions WHERE ${where.sql}
            ORDER BY date ${direction}, sequence ${direction} LIMIT ?
        ), days AS MATERIALIZED (
            SELECT day.date,
                (SELECT ifnull(sum(cashMinorUnits + bankMinorUnits), 0) FROM cash_month_summaries
                    WHERE month < substr(day.date, 1, 7))
                + (SELECT ifnull(sum(signedAmountMinorUnits), 0) FROM cash_transactions
                    WHERE date >= substr(day.date, 1, 7) AND date < day.date) AS openingMinorUnits
            FROM (SELECT DISTINCT date FROM page) AS day
        )
        SELECT page.*, workers.name AS workerName, sites.name AS siteName,
            projects.name AS projectName, periodFrom AS settlementFrom, periodTo AS settlementTo,
            openingMinorUnits + (SELECT sum(signedAmountMinorUnits) FROM cash_transactions
                WHERE date = page.date AND sequence <= page.sequence) AS runningBalanceMinorUnits
        FROM page JOIN days USING (date)
        LEFT JOIN workers ON workers.id = page.workerId
        LEFT JOIN sites ON sites.id = page.siteId
        LEFT JOIN projects ON projects.id = page.projectId
        LEFT JOIN settlements ON settlements.id = page.settlementId
        ORDER BY page.date ${direction}, page.sequence ${direction}`,
        [...where.parameters, limit],
    );
}

function createWhereClause(filter) {
    return combineConditions([
        ['date BETWEEN ? AND ?', filter.period.from, filter.period.to],
        ...listRecordConditions(filter),
    ]);
}

export async function countCashBookRows(connection, filter) {
    const where = createWhereClause(filter);
    const { rowCount } = await connection.getFirstRow(
        `SELECT count(*) AS rowCount FROM cash_transactions WHERE ${where.sql}`,
        where.parameters,
    );
    return rowCount;
}

/** Returns `{ inMinorUnits, outMinorUnits }` of the matching transactions. */
export async function getCashBookTotals(connection, filter) {
    if (combineConditions(listRecordConditions(filter)).parameters.length === 0) {
        const totals = await getCashTotals(connection, filter.period);
        const inMinorUnits = totals.incomeMinorUnits + totals.openingCashMinorUnits;
        return { inMinorUnits, outMinorUnits: inMinorUnits - totals.balanceMinorUnits };
    }
    const where = createWhereClause(filter);
    return connection.getFirstRow(
        `SELECT ifnull(sum(max(signedAmountMinorUnits, 0)), 0) AS inMinorUnits,
            ifnull(sum(max(-signedAmountMinorUnits, 0)), 0) AS outMinorUnits
        FROM cash_transactions WHERE ${where.sql}`,
        where.parameters,
    );
}
