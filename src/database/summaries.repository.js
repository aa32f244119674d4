// Period totals for workers, sites and cash, from the summary tables.
import { indexBy } from '../utils/collections';
import { selectPeriodRows } from './periodRows';
import { ID_LIST } from './rows';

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

const WORKER_AMOUNT_COLUMNS = WORKER_COLUMNS.filter((column) => column.endsWith('MinorUnits'));

const WORKER_AMOUNTS = `
    sum(wagesMinorUnits + adjustmentsMinorUnits) AS earnedMinorUnits,
    sum(advancesMinorUnits) AS advancesMinorUnits,
    sum(paymentsMinorUnits) AS paymentsMinorUnits`;

const WORKER_TOTALS = `${WORKER_AMOUNTS},
    sum(entryCount) AS entryCount,
    total(halfDayCount) / 2 AS dayCount,
    sum(absenceCount) AS absenceCount,
    sum(leaveCount) AS leaveCount,
    total(hoursHundredths) / 100 AS hours,
    total(overtimeHundredths) / 100 AS overtimeHours,
    sum(wagesMinorUnits) AS wagesMinorUnits,
    sum(adjustmentsMinorUnits) AS adjustmentsMinorUnits`;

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

function selectSums(columns) {
    return columns.map((column) => `ifnull(sum(${column}), 0) AS ${column}`).join(', ');
}

async function sumByWorker(connection, { selection, columns, period, workerIds }) {
    // For several workers, the unary plus makes SQLite scan the month instead of seeking each one.
    const filter =
        workerIds?.length === 1
            ? ['workerId = ?', workerIds[0]]
            : [`+workerId IN ${ID_LIST}`, workerIds && JSON.stringify(workerIds)];
    const keys = ['workerId'];
    const source = selectPeriodRows({ prefix: 'worker', keys, columns, period, filter });
    const rows = await connection.execute(
        `SELECT workerId, ${selection} FROM ${source.sql} GROUP BY workerId`,
        source.parameters,
    );
    return indexBy(rows, (row) => row.workerId);
}

/**
 * Returns a Map from workerId to totals; a worker with no records may be absent. Advances and
 * payments count on their effective date. Null `workerIds` selects every worker.
 */
export function getWorkerTotals(connection, period, workerIds = null) {
    const columns = WORKER_COLUMNS;
    return sumByWorker(connection, { selection: WORKER_TOTALS, columns, period, workerIds });
}

/** Like getWorkerTotals, with only what was earned, advanced and paid. */
export function getWorkerAmounts(connection, period, workerIds = null) {
    const columns = WORKER_AMOUNT_COLUMNS;
    return sumByWorker(connection, { selection: WORKER_AMOUNTS, columns, period, workerIds });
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
