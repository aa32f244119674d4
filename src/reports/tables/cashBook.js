// The cash book: its transactions, page by page, and the balances around them.
import { joinDetails } from '../../i18n/labels';
import { createLabelledRow, createTable, defineColumn, defineSummedColumn } from '../tableModel';

/** The columns of a cash transaction, which the full data shares. */
export function listCashColumns({ getLabel, getCategory, getSettlementLabel }) {
    const defineAmount = (key, isIncluded) =>
        defineSummedColumn(key, 'money', (row) => (isIncluded(row) ? row.amountMinorUnits : null));
    return [
        defineColumn('date', 'date', (row) => row.date),
        defineColumn('type', 'text', (row) => getLabel(`terms.cashType.${row.type}`)),
        defineColumn(
            'categoryOrWorker',
            'text',
            (row) => row.workerName ?? getCategory(row.category),
        ),
        defineColumn('site', 'text', (row) => joinDetails(row.siteName, row.projectName) || null),
        defineColumn(
            'note',
            'text',
            (row) => joinDetails(getSettlementLabel(row), row.note) || null,
        ),
        defineColumn('method', 'text', ({ type, method }) =>
            getLabel(`terms.${type === 'transfer' ? 'transferFrom' : 'method'}.${method}`),
        ),
        defineAmount('in', (row) => row.signedAmountMinorUnits > 0),
        defineAmount('out', (row) => row.signedAmountMinorUnits < 0),
        { ...defineAmount('transfer', (row) => row.type === 'transfer'), isSummed: false },
    ];
}

/** `totals` covers every page. `name` tells the cash book from its scheduled transactions. */
export function buildCashBookPage(locale, { name, records, totals, isFiltered }) {
    const { t } = locale;
    const columns = [
        ...listCashColumns(locale),
        defineColumn('balance', 'money', (row) => row.runningBalanceMinorUnits),
    ];
    const totalValues = { in: totals.inMinorUnits, out: totals.outMinorUnits };
    return createTable(locale, {
        name,
        columns,
        records,
        totalRows: [createLabelledRow(columns, t('common.total'), totalValues)],
        notes: isFiltered ? [t('reports.notes.ledgerBalance')] : [],
        isFilterable: true,
    });
}

/** `opening` and `closing` are results of getCashTotals, before the period and at its end. */
export function buildCashBalances(locale, { opening, closing }) {
    const columns = [
        defineColumn('item', 'text', (row) => row.label),
        defineColumn('cash', 'money', (row) => row.cashMinorUnits),
        defineColumn('bank', 'money', (row) => row.bankMinorUnits),
        defineColumn('balance', 'money', (row) => row.balanceMinorUnits),
    ];
    return createTable(locale, {
        name: locale.t('reports.tables.balances'),
        columns,
        records: [
            { ...opening, label: locale.t('reports.statement.previousBalance') },
            { ...closing, label: locale.t('reports.statement.closingBalance') },
        ],
    });
}
