// Format version 1: monthly and all-time summary tables, which keep totals independent of the ledger's age.
//
// A source states once what a record contributes to a summary, with `record` as its row. That
// statement yields both the triggers that maintain the summary and a `…_movements` view with one
// row a record, which queries use for the part of a month that a period excludes.

const WORKER_SOURCES = [
    {
        table: 'attendance_entries',
        date: 'record.date',
        values: {
            entryCount: '1',
            halfDayCount: `CASE record.status
                WHEN 'full' THEN 2 WHEN 'overtime' THEN 2 WHEN 'half' THEN 1 ELSE 0 END`,
            absenceCount: "record.status = 'absent'",
            leaveCount: "record.status = 'leave'",
            hoursHundredths: 'CAST(round(record.hours * 100) AS INTEGER)',
            overtimeHundredths: 'CAST(round(record.overtimeHours * 100) AS INTEGER)',
            wagesMinorUnits: 'record.amountMinorUnits',
        },
    },
    {
        table: 'adjustments',
        date: 'record.date',
        values: { adjustmentsMinorUnits: 'record.signedAmountMinorUnits' },
    },
    {
        table: 'cash_transactions',
        date: 'record.effectiveDate',
        condition: 'record.workerId IS NOT NULL',
        values: {
            advancesMinorUnits: selectAmountIf("record.type = 'advance'"),
            paymentsMinorUnits: selectAmountIf("record.type = 'payment'"),
        },
    },
];

const IS_OPENING_CASH = "record.category IS '@openingCash'";
const INCOME = selectAmountIf(`record.type = 'income' AND NOT ${IS_OPENING_CASH}`);
const EXPENSES = selectAmountIf("record.type = 'expense'");

const SITE_SOURCES = [
    {
        table: 'attendance_entries',
        date: 'record.date',
        values: { entryCount: '1', wagesMinorUnits: 'record.amountMinorUnits' },
    },
    {
        table: 'adjustments',
        date: 'record.date',
        values: { adjustmentsMinorUnits: 'record.signedAmountMinorUnits' },
    },
    {
        table: 'cash_transactions',
        date: 'record.date',
        condition: "(record.type = 'income' OR record.type = 'expense')",
        values: { incomeMinorUnits: INCOME, expensesMinorUnits: EXPENSES },
    },
];

const CASH_SOURCES = [
    {
        table: 'cash_transactions',
        date: 'record.date',
        values: {
            incomeMinorUnits: INCOME,
            openingCashMinorUnits: selectAmountIf(`record.type = 'income' AND ${IS_OPENING_CASH}`),
            expensesMinorUnits: EXPENSES,
            advancesMinorUnits: selectAmountIf("record.type = 'advance'"),
            paymentsMinorUnits: selectAmountIf("record.type = 'payment'"),
            cashMinorUnits: selectAccountChange('cash'),
            bankMinorUnits: selectAccountChange('bank'),
        },
    },
];

const WORKER_KEYS = { workerId: 'record.workerId' };
// A primary key cannot hold NULL, so '' stands for "no site" and "no project".
const SITE_KEYS = {
    siteId: "ifnull(record.siteId, '')",
    projectId: "ifnull(record.projectId, '')",
};

function selectAmountIf(condition) {
    return `iif(${condition}, record.amountMinorUnits, 0)`;
}

function selectAccountChange(method) {
    return `CASE
        WHEN record.type = 'transfer'
            THEN iif(record.method = '${method}', -1, 1) * record.amountMinorUnits
        WHEN record.method = '${method}' THEN record.signedAmountMinorUnits
        ELSE 0 END`;
}

function listValueColumns(sources) {
    return sources.flatMap((source) => Object.keys(source.values));
}

function createMovementsView(viewName, keys, sources) {
    const selects = sources.map(({ table, date, condition = '1', values }) => {
        const columns = [
            `${date} AS date`,
            ...Object.entries(keys).map(([name, expression]) => `${expression} AS ${name}`),
            ...listValueColumns(sources).map((name) => `${values[name] ?? 0} AS ${name}`),
        ];
        return `SELECT ${columns.join(', ')} FROM ${table} AS record WHERE ${condition}`;
    });
    return `CREATE VIEW ${viewName} AS ${selects.join(' UNION ALL ')}`;
}

/** Returns the upsert that adds (`sign` 1) or subtracts (`sign` -1) a trigger's row. */
function createUpsert(tableName, keys, { condition = '1', values }, rowName, sign) {
    const valueColumns = Object.keys(values);
    const expressions = [
        ...Object.values(keys),
        ...Object.values(values).map((expression) => `${sign} * (${expression})`),
    ];
    return `INSERT INTO ${tableName} (${[...Object.keys(keys), ...valueColumns].join(', ')})
        SELECT ${expressions.join(', ')} WHERE ${condition}
        ON CONFLICT DO UPDATE SET
            ${valueColumns.map((name) => `${name} = ${name} + excluded.${name}`).join(', ')};`.replace(
        /\brecord\./g,
        `${rowName}.`,
    );
}

/** `getKeys(source)` returns the primary key's columns and their expressions. */
function createSummaryTable(tableName, getKeys, sources) {
    const keyColumns = Object.keys(getKeys(sources[0]));
    const table = `CREATE TABLE ${tableName} (
        ${keyColumns.map((name) => `${name} TEXT NOT NULL`).join(', ')},
        ${listValueColumns(sources)
            .map((name) => `${name} INTEGER NOT NULL DEFAULT 0`)
            .join(', ')},
        PRIMARY KEY (${keyColumns.join(', ')})
    ) STRICT, WITHOUT ROWID`;
    const triggers = sources.flatMap((source) => {
        const addition = createUpsert(tableName, getKeys(source), source, 'NEW', 1);
        const subtraction = createUpsert(tableName, getKeys(source), source, 'OLD', -1);
        const bodies = { insert: addition, delete: subtraction, update: subtraction + addition };
        return Object.entries(bodies).map(
            ([event, body]) => `CREATE TRIGGER ${tableName}_after_${source.table}_${event}
                AFTER ${event} ON ${source.table} BEGIN ${body} END`,
        );
    });
    return [table, ...triggers];
}

function createMonthlySummary(prefix, keys, sources) {
    const getKeys = (source) => ({ month: `substr(${source.date}, 1, 7)`, ...keys });
    return [
        createMovementsView(`${prefix}_movements`, keys, sources),
        ...createSummaryTable(`${prefix}_month_summaries`, getKeys, sources),
    ];
}

export const SUMMARY_STATEMENTS = [
    ...createMonthlySummary('worker', WORKER_KEYS, WORKER_SOURCES),
    'CREATE INDEX worker_month_summaries_by_worker ON worker_month_summaries (workerId, month)',
    ...createSummaryTable('worker_summaries', () => WORKER_KEYS, WORKER_SOURCES),
    ...createMonthlySummary('site', SITE_KEYS, SITE_SOURCES),
    ...createSummaryTable('site_summaries', () => SITE_KEYS, SITE_SOURCES),
    ...createMonthlySummary('cash', {}, CASH_SOURCES),
];
