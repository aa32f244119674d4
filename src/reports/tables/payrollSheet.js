// The payday sheet, from the result of loadPayrollRun. In each row,
// carried in + earned − advances − paid + after the period = to pay − worker owes.
import { PAYMENT_METHODS } from '../../domain/constants';
import { sumBy } from '../../domain/numbers';
import {
    createLabelledRow,
    createTable,
    defineColumn,
    defineSummedColumn,
    listApprovalLabels,
    ROW_NUMBER_COLUMN,
    SIGNATURE_COLUMN,
} from '../tableModel';

function listColumns({ getLabel }, rows) {
    const defineAmount = (key, getValue) => defineSummedColumn(key, 'money', getValue);
    const defineAmountIfUsed = (key, getValue) =>
        rows.some((row) => getValue(row) !== 0)
            ? [defineAmount(key, (row) => getValue(row) || null)]
            : [];
    return [
        ROW_NUMBER_COLUMN,
        defineColumn('fullName', 'text', (row) => row.worker.name),
        defineSummedColumn('days', 'number', (row) => row.totals.dayCount),
        defineAmount('previousBalance', (row) => row.previousBalanceMinorUnits),
        defineAmount('earned', (row) => row.totals.earnedMinorUnits),
        defineAmount('advances', (row) => row.totals.advancesMinorUnits),
        defineAmount('paid', (row) => row.totals.paymentsMinorUnits),
        ...defineAmountIfUsed(
            'afterPeriod',
            (row) => row.signedPayableMinorUnits - row.closingBalanceMinorUnits,
        ),
        ...defineAmountIfUsed(
            'owedByWorker',
            (row) => row.payableMinorUnits - row.signedPayableMinorUnits,
        ),
        defineAmount('payable', (row) => row.payableMinorUnits),
        defineColumn('method', 'text', (row) => getLabel(`terms.method.${row.method}`)),
        SIGNATURE_COLUMN,
    ];
}

export function buildPayrollSheet(locale, { rows, missingAttendance }) {
    const { t } = locale;
    const columns = listColumns(locale, rows);
    const hasColumn = (key) => columns.some((column) => column.key === key);
    const siteNames = missingAttendance.map((site) => site.siteName);
    const table = createTable(locale, {
        name: t('reports.types.payrollSheet.title'),
        columns,
        records: rows,
        notes: [
            hasColumn('afterPeriod') && t('reports.notes.afterPeriod'),
            siteNames.length > 0 && t('reports.notes.missingAttendance', { siteNames }),
        ].filter(Boolean),
        signatureLabels: listApprovalLabels(locale),
    });
    const methodRows = PAYMENT_METHODS.map((method) =>
        createLabelledRow(columns, t(`terms.method.${method}`), {
            payable: sumBy(rows, (row) => (row.method === method ? row.payableMinorUnits : 0)),
        }),
    );
    return { ...table, totalRows: [...table.totalRows, ...methodRows] };
}
