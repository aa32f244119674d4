// Gathers each report's data through the services and queries that the screens use.
//
// A source is `{ period, rowCount, readTables(addTable) }`. `period` is what the report covers, and
// `rowCount` is 0 if there is nothing to export. `readTables` awaits `addTable` for each table, or
// for each page of a long one.
import { countCashBookRows, getCashBookTotals } from '../../database/cashBook.queries';
import { listEntries } from '../../database/entries.repository';
import { countRecords, listRecords, RECORD_KINDS } from '../../database/fullData.queries';
import {
    listAllProjects,
    listAttendanceMonths,
    listExpensesByCategory,
} from '../../database/reports.queries';
import { listSites } from '../../database/sites.repository';
import { getCashTotals, listSiteTotals } from '../../database/summaries.repository';
import { MIN_DATE } from '../../domain/constants';
import {
    getLaterDate,
    getMonthPeriod,
    getToday,
    shiftDate,
    truncatePeriod,
} from '../../domain/dates';
import { sumBy } from '../../domain/numbers';
import { buildAttendanceTable } from '../../reports/tables/attendanceTable';
import { buildCashBalances, buildCashBookPage } from '../../reports/tables/cashBook';
import { buildRecordPage } from '../../reports/tables/fullData';
import { buildPayrollSheet } from '../../reports/tables/payrollSheet';
import { buildSiteCostTables } from '../../reports/tables/siteCost';
import { buildStatementTables } from '../../reports/tables/workerStatement';
import { loadAttendanceTable } from '../attendanceTable.service';
import { listCashTransactions } from '../cash.service';
import { loadPayrollRun } from '../payroll.service';
import { loadEarnings } from '../settlements.service';

const PAGE_ROW_COUNT = 1000;

/** Calls `onPage` with each page of `listPage({ cursor, limit })`. */
async function readPages(listPage, onPage) {
    let records = [];
    do {
        records = await listPage({ cursor: records.at(-1), limit: PAGE_ROW_COUNT });
        await onPage(records);
    } while (records.length === PAGE_ROW_COUNT);
}

/** The source of a report that is small enough to build at once. */
function createLoadedSource(period, tables) {
    return {
        period,
        rowCount: sumBy(tables, (table) => table.rows.length),
        async readTables(addTable) {
            for (const table of tables) {
                await addTable(table);
            }
        },
    };
}

async function openAttendanceTable(context, locale, request) {
    const { period } = request;
    const months = await context.database.runExclusive((connection) =>
        listAttendanceMonths(connection, request),
    );
    return {
        period,
        rowCount: sumBy(months, (month) => month.rowCount),
        async readTables(addTable) {
            for (const { month } of months) {
                const { from, to } = truncatePeriod(getMonthPeriod(month), period.to);
                const filter = {
                    ...request,
                    period: { from: getLaterDate(from, period.from), to },
                };
                const attendance = await loadAttendanceTable(context, filter);
                await addTable(buildAttendanceTable(locale, attendance));
            }
        },
    };
}

/** Returns loadEarnings' result with `entries` and `today`, or null if it has nothing to state. */
export async function loadStatement(context, { workerId, period }) {
    const today = getToday(context.clock);
    const earnings = await loadEarnings(context, workerId, period);
    const entries = await context.database.runExclusive((connection) =>
        listEntries(connection, [workerId], earnings.period),
    );
    const recordCount =
        entries.length + earnings.adjustments.length + earnings.cashTransactions.length;
    const hasContent = recordCount > 0 || earnings.previousBalanceMinorUnits !== 0;
    return hasContent && period.from <= today ? { ...earnings, entries, today } : null;
}

async function openWorkerStatement(context, locale, request) {
    const statement = await loadStatement(context, request);
    return statement
        ? createLoadedSource(statement.period, buildStatementTables(locale, statement))
        : createLoadedSource(request.period, []);
}

async function openPayrollSheet(context, locale, request) {
    const run = await loadPayrollRun(context, request);
    const hasStarted = run.period.from <= run.period.to;
    return createLoadedSource(run.period, hasStarted ? [buildPayrollSheet(locale, run)] : []);
}

function hasAmounts(row) {
    const { wagesMinorUnits, adjustmentsMinorUnits, expensesMinorUnits, incomeMinorUnits } = row;
    return Boolean(
        wagesMinorUnits || adjustmentsMinorUnits || expensesMinorUnits || incomeMinorUnits,
    );
}

function openSiteCost({ database, clock }, locale, { period: fullPeriod, siteId, projectId }) {
    const period = truncatePeriod(fullPeriod, getToday(clock));
    return database.runExclusive(async (connection) => {
        const totals = await listSiteTotals(connection, {
            period,
            keys: ['month', 'siteId', 'projectId'],
            siteIds: siteId && [siteId],
        });
        const tables = buildSiteCostTables(locale, {
            totals: totals.filter(
                (row) => hasAmounts(row) && (!projectId || row.projectId === projectId),
            ),
            sites: await listSites(connection),
            projects: await listAllProjects(connection),
            expenses: await listExpensesByCategory(connection, { period, siteId, projectId }),
        });
        return createLoadedSource(period, tables);
    });
}

/** As on the screen, transactions after today are listed and summed apart. */
function openCashBook(context, locale, { period, cashType, siteId, workerId }) {
    const today = getToday(context.clock);
    const isFiltered = Boolean(cashType || siteId || workerId);
    const pastPeriod = truncatePeriod(period, today);
    const futurePeriod = { from: getLaterDate(period.from, shiftDate(today, 1)), to: period.to };
    return context.database.runExclusive(async (connection) => {
        const loadPart = async (tableKey, partPeriod) => {
            const filter = { period: partPeriod, type: cashType, siteId, workerId };
            return {
                name: locale.t(`reports.tables.${tableKey}`),
                filter,
                isFiltered,
                rowCount: await countCashBookRows(connection, filter),
                totals: await getCashBookTotals(connection, filter),
            };
        };
        const parts = [
            await loadPart('cashTransactions', pastPeriod),
            await loadPart('scheduled', futurePeriod),
        ];
        const getBalance = (date) => getCashTotals(connection, { from: MIN_DATE, to: date });
        const balances = buildCashBalances(locale, {
            opening: await getBalance(shiftDate(period.from, -1)),
            closing: await getBalance(pastPeriod.to),
        });
        const hasBalances = !isFiltered && parts[0].rowCount > 0;
        const summary = createLoadedSource(period, hasBalances ? [balances] : []);
        return {
            period,
            rowCount: summary.rowCount + sumBy(parts, (part) => part.rowCount),
            async readTables(addTable) {
                await summary.readTables(addTable);
                for (const part of parts) {
                    await readPages(
                        (page) =>
                            listCashTransactions(context, part.filter, {
                                ...page,
                                isOldestFirst: true,
                            }),
                        (records) => addTable(buildCashBookPage(locale, { ...part, records })),
                    );
                }
            },
        };
    });
}

async function openFullData({ database }, locale, request) {
    let rowCount = 0;
    for (const kind of RECORD_KINDS) {
        rowCount += await database.runExclusive((connection) =>
            countRecords(connection, kind, request),
        );
    }

    async function readKind(kind, addTable) {
        let table = null;
        await readPages(
            (page) =>
                database.runExclusive((connection) => listRecords(connection, kind, request, page)),
            (records) => {
                table = buildRecordPage(locale, kind, records, table);
                return addTable(table);
            },
        );
    }

    return {
        period: request.period,
        rowCount,
        async readTables(addTable) {
            for (const kind of RECORD_KINDS) {
                await readKind(kind, addTable);
            }
        },
    };
}

const SOURCE_OPENERS = {
    attendanceTable: openAttendanceTable,
    workerStatement: openWorkerStatement,
    payrollSheet: openPayrollSheet,
    siteCost: openSiteCost,
    cashBook: openCashBook,
    fullData: openFullData,
};

export function openReportSource(context, locale, request) {
    return SOURCE_OPENERS[request.type](context, locale, request);
}
