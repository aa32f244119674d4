// Period totals. Each is the sum of the months that the period touches, less the records in the
// first and last month that fall outside it, so its cost does not grow with the ledger.
import { MIN_DATE } from '../domain/constants';
import { getMonth, getMonthPeriod } from '../domain/dates';
import { combineConditions, ID_LIST } from './rows';

const WORKER_COLUMNS = [
    'entryCount',
    'halfDayCount',
    'absenceCount',
    'leaveCount',
    'hoursHundredths',
    'overtimeHundredths',
    'wagesMinorUnits',
    'adjustmentsMinorUnits',
    'advancesMinorUnits',
    'paymentsMinorUnits',
];
const SITE_COLUMNS = [
    'entryCount',
    'wagesMinorUnits',
    'adjustmentsMinorUnits',
    'incomeMinorUnits',
    'expensesMinorUnits',
];
const CASH_COLUMNS = [
    'incomeMinorUnits',
    'openingCashMinorUnits',
    'expensesMinorUnits',
    'advancesMinorUnits',
    'paymentsMinorUnits',
    'cashMinorUnits',
    'bankMinorUnits',
];

const WORKER_TOTALS = `
    ifnull(sum(entryCount), 0) AS entryCount,
    total(halfDayCount) / 2 AS dayCount,
    ifnull(sum(absenceCount), 0) AS absenceCount,
    ifnull(sum(leaveCount), 0) AS leaveCount,
    total(hoursHundredths) / 100 AS hours,
    total(overtimeHundredths) / 100 AS overtimeHours,
    ifnull(sum(wagesMinorUnits), 0) AS wagesMinorUnits,
    ifnull(sum(adjustmentsMinorUnits), 0) AS adjustmentsMinorUnits,
    ifnull(sum(wagesMinorUnits + adjustmentsMinorUnits), 0) AS earnedMinorUnits,
    ifnull(sum(advancesMinorUnits), 0) AS advancesMinorUnits,
    ifnull(sum(paymentsMinorUnits), 0) AS paymentsMinorUnits`;

export const EMPTY_WORKER_TOTALS = {
    entryCount: 0,
    dayCount: 0,
    absenceCount: 0,
    leaveCount: 0,
    hours: 0,
    overtimeHours: 0,
    wagesMinorUnits: 0,
    adjustmentsMinorUnits: 0,
    earnedMinorUnits: 0,
    advancesMinorUnits: 0,
    paymentsMinorUnits: 0,
};

/** Returns `{ table, sign, condition }` terms whose signed sum is the total for `period`. */
function listPeriodTerms(prefix, { from, to }) {
    const summaries = `${prefix}_month_summaries`;
    const movements = `${prefix}_movements`;
    const firstMonthStart = getMonthPeriod(getMonth(from)).from;
    const lastMonthEnd = getMonthPeriod(getMonth(to)).to;
    // Workers also have all-time rows, which spare a balance the sum over every month.
    const terms =
        prefix === 'worker' && from === MIN_DATE
            ? [
                  { table: 'worker_summaries', sign: '+', condition: ['true'] },
                  { table: summaries, sign: '-', condition: ['month > ?', getMonth(to)] },
              ]
            : [
                  {
                      table: summaries,
                      sign: '+',
                      condition: ['month BETWEEN ? AND ?', getMonth(from), getMonth(to)],
                  },
              ];
    if (from > firstMonthStart) {
        const condition = ['date >= ? AND date < ?', firstMonthStart, from];
        terms.push({ table: movements, sign: '-', condition });
    }
    if (to < lastMonthEnd) {
        const condition = ['date > ? AND date <= ?', to, lastMonthEnd];
        terms.push({ table: movements, sign: '-', condition });
    }
    return terms;
}

/** Returns `{ sql, parameters }` of a subquery whose rows sum to the totals for `period`. */
function selectPeriodRows({ prefix, keys, columns, period, filter = ['true'] }) {
    const selects = listPeriodTerms(prefix, period).map(({ table, sign, condition }) => {
        const where = combineConditions([condition, filter]);
        const month = table.endsWith('_movements') ? 'substr(date, 1, 7) AS month' : 'month';
        const selection = [
            ...keys.map((key) => (key === 'month' ? month : key)),
            ...columns.map((column) => `${sign}${column} AS ${column}`),
        ];
        return { ...where, sql: `SELECT ${selection} FROM ${table} WHERE ${where.sql}` };
    });
    // A reversed period, such as a future month truncated to today, is empty.
    const limit = period.from > period.to ? 'LIMIT 0' : '';
    return {
        sql: `(${selects.map(({ sql }) => sql).join(' UNION ALL ')} ${limit})`,
        parameters: selects.flatMap(({ parameters }) => parameters),
    };
}

function selectSums(columns) {
    return columns.map((column) => `ifnull(sum(${column}), 0) AS ${column}`).join(', ');
}

/**
 * Returns a Map from workerId to totals; a worker with no records may be absent. Advances and
 * payments count on their effective date. Null `workerIds` selects every worker.
 */
export async function getWorkerTotals(connection, period, workerIds = null) {
    const filter =
        workerIds?.length === 1
            ? ['workerId = ?', workerIds[0]]
            : [`+workerId IN ${ID_LIST}`, workerIds && JSON.stringify(workerIds)];
    const source = selectPeriodRows({
        prefix: 'worker',
        keys: ['workerId'],
        columns: WORKER_COLUMNS,
        period,
        filter,
    });
    const rows = await connection.execute(
        `SELECT workerId, ${WORKER_TOTALS} FROM ${source.sql} GROUP BY workerId`,
        source.parameters,
    );
    return new Map(rows.map((row) => [row.workerId, row]));
}

export async function getTotalsForWorker(connection, workerId, period) {
    return (
        (await getWorkerTotals(connection, period, [workerId])).get(workerId) ?? EMPTY_WORKER_TOTALS
    );
}

/**
 * Returns cost and income for each value of `keys`: any of siteId, projectId and month. A null
 * siteId or projectId stands for the records that have none. Null `siteIds` selects every site.
 */
export function listSiteTotals(connection, { period, keys, siteIds = null }) {
    const source = selectPeriodRows({
        prefix: 'site',
        keys,
        columns: SITE_COLUMNS,
        period,
        filter: [`siteId IN ${ID_LIST}`, siteIds && JSON.stringify(siteIds)],
    });
    return connection.execute(
        `SELECT ${keys.map((key) => `nullif(${key}, '') AS ${key}`)}, ${selectSums(SITE_COLUMNS)},
            sum(wagesMinorUnits + adjustmentsMinorUnits) AS labourMinorUnits,
            sum(wagesMinorUnits + adjustmentsMinorUnits + expensesMinorUnits) AS costMinorUnits
        FROM ${source.sql} GROUP BY ${keys} ORDER BY ${keys}`,
        source.parameters,
    );
}

export const EMPTY_SITE_TOTALS = {
    ...Object.fromEntries(SITE_COLUMNS.map((column) => [column, 0])),
    labourMinorUnits: 0,
    costMinorUnits: 0,
};

/** Returns the totals by type, and the net change of cash, of the bank and of both. */
export function getCashTotals(connection, period) {
    const source = selectPeriodRows({ prefix: 'cash', keys: [], columns: CASH_COLUMNS, period });
    return connection.getFirstRow(
        `SELECT ${selectSums(CASH_COLUMNS)},
            ifnull(sum(cashMinorUnits + bankMinorUnits), 0) AS balanceMinorUnits
        FROM ${source.sql}`,
        source.parameters,
    );
}

export function listMonthlyCashTotals(connection, period) {
    const source = selectPeriodRows({
        prefix: 'cash',
        keys: ['month'],
        columns: CASH_COLUMNS,
        period,
    });
    return connection.execute(
        `SELECT month, ${selectSums(CASH_COLUMNS)} FROM ${source.sql} GROUP BY month ORDER BY month`,
        source.parameters,
    );
}

/**
 * Returns the earnings, advances and payments of each `{ workerId, from, to }`, in order. It
 * reads the records, because the periods differ from worker to worker.
 */
export function listTotalsForPeriods(connection, workerPeriods) {
    const sumRecords = (expression, tableName, dateColumn, condition = 'true') => `(
        SELECT ifnull(sum(${expression}), 0) FROM ${tableName}
        WHERE workerId = item.value ->> 0 AND ${condition}
            AND ${dateColumn} BETWEEN item.value ->> 1 AND item.value ->> 2)`;
    const sumCash = (type) =>
        sumRecords('amountMinorUnits', 'cash_transactions', 'effectiveDate', `type = '${type}'`);
    return connection.execute(
        `SELECT
            ${sumRecords('amountMinorUnits', 'attendance_entries', 'date')}
                + ${sumRecords('signedAmountMinorUnits', 'adjustments', 'date')} AS earnedMinorUnits,
            ${sumCash('advance')} AS advancesMinorUnits,
            ${sumCash('payment')} AS paymentsMinorUnits
        FROM json_each(?) AS item ORDER BY item.key`,
        [JSON.stringify(workerPeriods.map(({ workerId, from, to }) => [workerId, from, to]))],
    );
}
