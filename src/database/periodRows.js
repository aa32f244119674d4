// Selects the rows whose sum is a period's total: the summaries of the months that the period
// touches, less the records of the first and last month that fall outside it. The number of rows
// depends on the period, and not on the ledger's age.
import { MIN_DATE } from '../domain/constants';
import { getMonth, getMonthPeriod } from '../domain/dates';
import { combineConditions } from './rows';

const PREFIXES_WITH_ALL_TIME_ROWS = ['worker', 'site'];

function createTerm(sign, table, ...condition) {
    return { sign, table, condition };
}

function listMonthTerms(prefix, { from, to }, keys) {
    const table = `${prefix}_month_summaries`;
    const startsFromAllTime =
        from === MIN_DATE &&
        PREFIXES_WITH_ALL_TIME_ROWS.includes(prefix) &&
        !keys.includes('month');
    if (startsFromAllTime) {
        return [
            createTerm('+', `${prefix}_summaries`, 'true'),
            createTerm('-', table, 'month > ?', getMonth(to)),
        ];
    }
    return [createTerm('+', table, 'month BETWEEN ? AND ?', getMonth(from), getMonth(to))];
}

function listTerms(prefix, period, keys) {
    const { from, to } = period;
    const movements = `${prefix}_movements`;
    const firstMonth = getMonthPeriod(getMonth(from));
    const lastMonth = getMonthPeriod(getMonth(to));
    // A week has fewer records than the rest of its month. A reversed period has none.
    if (from > to || (from > firstMonth.from && to <= firstMonth.to)) {
        return [createTerm('+', movements, 'date BETWEEN ? AND ?', from, to)];
    }
    return [
        ...listMonthTerms(prefix, period, keys),
        from > firstMonth.from &&
            createTerm('-', movements, 'date >= ? AND date < ?', firstMonth.from, from),
        to < lastMonth.to && createTerm('-', movements, 'date > ? AND date <= ?', to, lastMonth.to),
    ].filter(Boolean);
}

/**
 * Returns `{ sql, parameters }` of a subquery with `keys` and signed `columns`. `prefix` is worker,
 * site or cash, and `filter` is a condition for combineConditions.
 */
export function selectPeriodRows({ prefix, keys, columns, period, filter = ['true'] }) {
    const selects = listTerms(prefix, period, keys).map(({ sign, table, condition }) => {
        const where = combineConditions([condition, filter]);
        const month = table.endsWith('_movements') ? 'substr(date, 1, 7) AS month' : 'month';
        const selection = [
            ...keys.map((key) => (key === 'month' ? month : key)),
            ...columns.map((column) => `${sign}${column} AS ${column}`),
        ];
        return { ...where, sql: `SELECT ${selection} FROM ${table} WHERE ${where.sql}` };
    });
    return {
        sql: `(${selects.map(({ sql }) => sql).join(' UNION ALL ')})`,
        parameters: selects.flatMap(({ parameters }) => parameters),
    };
}
