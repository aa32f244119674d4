// The invariants that hold in every state of a ledger. Expected values come from the raw records,
// in plain JavaScript, so that they share no SQL with the summaries.
import { getDayCount } from '../../src/domain/attendance';
import { OPENING_CASH_CATEGORY } from '../../src/domain/constants';
import { ALL_DATES, getMonth, getToday, isDateInPeriod } from '../../src/domain/dates';
import { sumBy, toHundredths } from '../../src/domain/numbers';
import { getSettlementPeriod } from '../../src/domain/settlement';
import { createServices } from '../../src/services';
import { groupBy } from '../../src/utils/collections';

const TABLE_NAMES = [
    'workers',
    'attendance_entries',
    'adjustments',
    'cash_transactions',
    'settlements',
    'worker_summaries',
    'worker_month_summaries',
    'site_summaries',
    'site_month_summaries',
    'cash_month_summaries',
];

export function readTables({ database }) {
    return database.runExclusive(async (connection) => {
        const tables = {};
        for (const name of TABLE_NAMES) {
            tables[name] = await connection.execute(`SELECT * FROM ${name}`);
        }
        return tables;
    });
}

function getAdjustmentAmount({ type, amountMinorUnits }) {
    return type === 'deduction' ? -amountMinorUnits : amountMinorUnits;
}

/** Returns entries and adjustments as `{ workerId, date, amountMinorUnits }`. */
export function listEarnings(tables) {
    return [
        ...tables.attendance_entries,
        ...tables.adjustments.map((row) => ({
            ...row,
            amountMinorUnits: getAdjustmentAmount(row),
        })),
    ];
}

function sumAmounts(rows) {
    return sumBy(rows, (row) => row.amountMinorUnits);
}

function getAccountChange({ type, method, amountMinorUnits }, account) {
    if (type === 'transfer') {
        return method === account ? -amountMinorUnits : amountMinorUnits;
    }
    const signedAmount = type === 'income' ? amountMinorUnits : -amountMinorUnits;
    return method === account ? signedAmount : 0;
}

function getCashValues(row) {
    const isOpeningCash = row.type === 'income' && row.category === OPENING_CASH_CATEGORY;
    const amountIf = (condition) => (condition ? row.amountMinorUnits : 0);
    return {
        incomeMinorUnits: amountIf(row.type === 'income' && !isOpeningCash),
        openingCashMinorUnits: amountIf(isOpeningCash),
        expensesMinorUnits: amountIf(row.type === 'expense'),
        advancesMinorUnits: amountIf(row.type === 'advance'),
        paymentsMinorUnits: amountIf(row.type === 'payment'),
        cashMinorUnits: getAccountChange(row, 'cash'),
        bankMinorUnits: getAccountChange(row, 'bank'),
    };
}

/** Returns each record with its contribution to the summary columns. */
function listContributions(tables) {
    const entries = tables.attendance_entries.map((row) => ({
        ...row,
        entryCount: 1,
        halfDayCount: getDayCount(row.status) * 2,
        absenceCount: Number(row.status === 'absent'),
        leaveCount: Number(row.status === 'leave'),
        hoursHundredths: toHundredths(row.hours),
        overtimeHundredths: toHundredths(row.overtimeHours),
        wagesMinorUnits: row.amountMinorUnits,
    }));
    const adjustments = tables.adjustments.map((row) => ({
        ...row,
        adjustmentsMinorUnits: getAdjustmentAmount(row),
    }));
    const cash = tables.cash_transactions.map((row) => ({ ...row, ...getCashValues(row) }));
    const workerCash = cash
        .filter((row) => row.workerId)
        .map((row) => ({ ...row, date: row.effectiveDate }));
    const siteCash = cash.filter((row) => row.type === 'income' || row.type === 'expense');
    return {
        worker: [...entries, ...adjustments, ...workerCash],
        site: [...entries, ...adjustments, ...siteCash],
        cash,
    };
}

function compareSummary(tableName, summaryRows, records, keyColumns) {
    const getKey = (row) =>
        keyColumns
            .map((column) =>
                column === 'month' ? (row.month ?? getMonth(row.date)) : (row[column] ?? ''),
            )
            .join('/');
    const recordsByKey = groupBy(records, getKey);
    const summaryKeys = new Set(summaryRows.map(getKey));
    const missingRows = [...recordsByKey.keys()].filter((key) => !summaryKeys.has(key));
    const wrongValues = summaryRows.flatMap((row) =>
        Object.keys(row)
            .filter((column) => !keyColumns.includes(column))
            .filter(
                (column) =>
                    row[column] !==
                    sumBy(recordsByKey.get(getKey(row)) ?? [], (record) => record[column] ?? 0),
            )
            .map((column) => `${getKey(row)} ${column}`),
    );
    return [...missingRows, ...wrongValues].map(
        (item) => `${tableName} differs from its records at ${item}`,
    );
}

export function checkSummaryRows(tables) {
    const { worker, site, cash } = listContributions(tables);
    return [
        ['worker_summaries', worker, ['workerId']],
        ['worker_month_summaries', worker, ['month', 'workerId']],
        ['site_summaries', site, ['siteId', 'projectId']],
        ['site_month_summaries', site, ['month', 'siteId', 'projectId']],
        ['cash_month_summaries', cash, ['month']],
    ].flatMap(([name, records, keyColumns]) =>
        compareSummary(name, tables[name], records, keyColumns),
    );
}

export function checkPaidSettlements(tables) {
    const earningsByWorker = groupBy(listEarnings(tables), (row) => row.workerId);
    const getEarned = (settlement) =>
        sumAmounts(
            (earningsByWorker.get(settlement.workerId) ?? []).filter((row) =>
                isDateInPeriod(row.date, getSettlementPeriod(settlement)),
            ),
        );
    return tables.settlements
        .filter((settlement) => settlement.status === 'paid')
        .filter((settlement) => settlement.grossMinorUnits !== getEarned(settlement))
        .map(({ id }) => `grossMinorUnits of paid settlementId=${id} differs from its earnings`);
}

export async function checkLabourTotals(tables, services) {
    const sites = await services.sites.listSitesWithFigures();
    const { rows } = await services.payroll.loadPayrollRun({ period: ALL_DATES });
    const labour =
        sumBy(sites, (site) => site.totals.labourMinorUnits) +
        sumBy(
            tables.adjustments.filter((row) => row.siteId === null),
            getAdjustmentAmount,
        );
    const earned = sumBy(rows, (row) => row.totals.earnedMinorUnits);
    return labour === earned ? [] : [`labour ${labour} differs from earnings ${earned}`];
}

export async function checkCashBalance(tables, services, today) {
    const { cash } = await services.dashboard.loadDashboard();
    const signs = { income: 1, expense: -1, advance: -1, payment: -1, transfer: 0 };
    const expected = sumBy(
        tables.cash_transactions.filter((row) => row.date <= today),
        (row) => signs[row.type] * row.amountMinorUnits,
    );
    const isCorrect =
        cash.balanceMinorUnits === expected &&
        cash.cashMinorUnits + cash.bankMinorUnits === expected;
    return isCorrect ? [] : [`cash ${JSON.stringify(cash)} differs from the balance ${expected}`];
}

/** Returns a line for each violation in the open ledger of `context`. */
export async function findInvariantViolations(context) {
    const services = createServices(context);
    const tables = await readTables(context);
    return [
        ...checkSummaryRows(tables),
        ...checkPaidSettlements(tables),
        ...(await checkLabourTotals(tables, services)),
        ...(await checkCashBalance(tables, services, getToday(context.clock))),
    ];
}
