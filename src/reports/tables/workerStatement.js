// A worker's statement, from the result of loadEarnings with the period's `entries` and `today`.
// It goes to the worker, so it leaves out the notes on entries and transactions.
import { listLaterAmounts } from '../../domain/laterAmounts';
import { joinDetails } from '../../i18n/labels';
import { createLabelledRow, createTable, defineColumn, defineSummedColumn } from '../tableModel';

const LINE_COLUMNS = [
    defineColumn('item', 'text', (line) => line.label),
    defineColumn('amount', 'money', (line) => line.amountMinorUnits),
];
const SUMMARY_COLUMNS = [
    LINE_COLUMNS[0],
    defineColumn('days', 'number', (line) => line.dayCount),
    defineColumn('overtimeHours', 'number', (line) => line.overtimeHours),
    LINE_COLUMNS[1],
];
const DATE_COLUMN = defineColumn('date', 'date', (record) => record.date);

function createLine({ t }, key, amountMinorUnits) {
    return { key, label: t(`reports.statement.${key}`), amountMinorUnits };
}

/** Returns the signed lines that add up to the closing balance. */
export function listSummaryLines(locale, { previousBalanceMinorUnits, totals }) {
    const { dayCount, overtimeHours } = totals;
    return [
        createLine(locale, 'previousBalance', previousBalanceMinorUnits),
        { ...createLine(locale, 'wages', totals.wagesMinorUnits), dayCount, overtimeHours },
        createLine(locale, 'adjustments', totals.adjustmentsMinorUnits),
        createLine(locale, 'advances', 0 - totals.advancesMinorUnits),
        createLine(locale, 'payments', 0 - totals.paymentsMinorUnits),
    ];
}

/** Returns the signed lines that lead from the closing balance to what is payable today. */
export function listLaterLines({ t }, statement) {
    return listLaterAmounts(statement).map(({ id, minorUnits }) => ({
        label: t(`earnings.lines.${id}`),
        amountMinorUnits: minorUnits,
    }));
}

/** Says in words who owes whom, since a sign alone is easy to misread. */
export function describeBalance({ t, currency }, statement) {
    const { signedPayableMinorUnits, scheduledPaymentsMinorUnits, isPaidInFull } = statement;
    if (signedPayableMinorUnits === 0) {
        return isPaidInFull
            ? t('reports.statement.nothingOwed')
            : t('reports.statement.paymentScheduled', {
                  amount: scheduledPaymentsMinorUnits,
                  currency,
              });
    }
    const key = signedPayableMinorUnits > 0 ? 'owedToWorker' : 'owedByWorker';
    return t(`reports.statement.${key}`, { amount: Math.abs(signedPayableMinorUnits), currency });
}

/** `Bank · for March 2027 · Scheduled` */
export function describeWorkerCash({ getLabel, getSettlementLabel }, cashTransaction, today) {
    return joinDetails(
        getLabel(`terms.method.${cashTransaction.method}`),
        getSettlementLabel(cashTransaction),
        cashTransaction.date > today && getLabel('reports.tables.scheduled'),
    );
}

function buildBalanceTables(locale, statement) {
    const { t } = locale;
    const closingLine = createLine(locale, 'closingBalance', statement.closingBalanceMinorUnits);
    const laterLines = listLaterLines(locale, statement);
    const notes = [describeBalance(locale, statement)];
    const createTotalRow = (columns, { label, amountMinorUnits }) =>
        createLabelledRow(columns, label, { amount: amountMinorUnits });
    const remainingLine = createLine(locale, 'remaining', statement.signedPayableMinorUnits);
    return [
        createTable(locale, {
            name: t('reports.tables.summary'),
            columns: SUMMARY_COLUMNS,
            records: listSummaryLines(locale, statement),
            totalRows: [createTotalRow(SUMMARY_COLUMNS, closingLine)],
            notes: laterLines.length > 0 ? [] : notes,
        }),
        createTable(locale, {
            name: t('reports.tables.afterPeriod'),
            columns: LINE_COLUMNS,
            records: laterLines.length > 0 ? [closingLine, ...laterLines] : [],
            totalRows: [createTotalRow(LINE_COLUMNS, remainingLine)],
            notes,
        }),
    ];
}

function buildRecordTables(locale, { adjustments, cashTransactions, entries, today }) {
    const { t, getLabel } = locale;
    return [
        createTable(locale, {
            name: t('reports.tables.workerCash'),
            records: cashTransactions,
            columns: [
                DATE_COLUMN,
                defineColumn('type', 'text', ({ type }) => getLabel(`terms.cashType.${type}`)),
                defineColumn('details', 'text', (item) => describeWorkerCash(locale, item, today)),
                defineSummedColumn('amount', 'money', (item) => item.amountMinorUnits),
            ],
        }),
        createTable(locale, {
            name: t('reports.tables.adjustments'),
            records: adjustments,
            columns: [
                DATE_COLUMN,
                defineColumn('type', 'text', ({ type }) => t(`terms.adjustmentType.${type}`)),
                defineColumn('reason', 'text', (item) => item.reason),
                defineSummedColumn('amount', 'money', (item) => item.signedAmountMinorUnits),
            ],
        }),
        createTable(locale, {
            name: t('reports.tables.entries'),
            records: entries,
            isDense: true,
            columns: [
                DATE_COLUMN,
                defineColumn('site', 'text', (entry) => entry.siteName),
                defineColumn('status', 'text', ({ status }) =>
                    getLabel(`terms.attendanceStatus.${status}`),
                ),
                defineSummedColumn('hours', 'number', (entry) => entry.hours),
                defineSummedColumn(
                    'overtimeHours',
                    'number',
                    (entry) => entry.overtimeHours || null,
                ),
                defineColumn('rate', 'money', (entry) => entry.rateMinorUnits),
                defineSummedColumn('amount', 'money', (entry) => entry.amountMinorUnits),
            ],
        }),
    ];
}

export function buildStatementTables(locale, statement) {
    const tables = [
        ...buildBalanceTables(locale, statement),
        ...buildRecordTables(locale, statement),
    ].filter((table) => table.rows.length > 0);
    const signatureLabels = [locale.t('reports.print.preparedBy'), locale.t('common.worker')];
    return [...tables.slice(0, -1), { ...tables.at(-1), signatureLabels }];
}
