// The model that the HTML and XLSX renderers both take.
//
// A table is `{ name, columns, rows, totalRows }`, and optionally `legend`, `notes`,
// `signatureLabels`, `startsPage`, `isDense` and `isFilterable`. `name` is its title and its
// sheet's name, so it is unique in the report and never holds a user's text. A row is an array with
// one value a column, or null. A column is `{ label, type }`, optionally with `caption` and
// `isShaded`. The types and their values:
//
//     text, code       a string; a code is a day's narrow, centred cell
//     money            integer minor units
//     number           a number with at most two decimals
//     date, dateTime   YYYY-MM-DD, YYYY-MM-DDTHH:mm
//     signature        always null
import { sumBy, sumDecimals } from '../domain/numbers';

/** Returns a column labelled `reports.columns.<key>`. `getValue(record, index)` fills its cells. */
export function defineColumn(key, type, getValue) {
    return { key, type, getValue };
}

/** Like defineColumn, for a column that has a total. */
export function defineSummedColumn(key, type, getValue) {
    return { key, type, getValue, isSummed: true };
}

export const ROW_NUMBER_COLUMN = defineColumn('rowNumber', 'number', (_, index) => index + 1);
export const SIGNATURE_COLUMN = defineColumn('signature', 'signature', () => null);

/** Returns a row with `label` in the first text column, and `values` by column key. */
export function createLabelledRow(columns, label, values) {
    const labelIndex = columns.findIndex((column) => column.type === 'text');
    return columns.map(({ key }, index) => (index === labelIndex ? label : (values[key] ?? null)));
}

/** Returns the row that sums `rows`, or no row if no column is summed. */
export function createTotalRows({ getLabel }, columns, rows) {
    const totals = columns.flatMap(({ key, type, isSummed }, index) => {
        if (!isSummed) {
            return [];
        }
        const values = rows.map((row) => row[index] ?? 0);
        return [[key, type === 'money' ? sumBy(values, Number) : sumDecimals(values)]];
    });
    return totals.length > 0
        ? [createLabelledRow(columns, getLabel('common.total'), Object.fromEntries(totals))]
        : [];
}

/** Returns the table of `records`. Without `totalRows`, it sums the summed columns. */
export function createTable(locale, { columns, records, totalRows, ...properties }) {
    const rows = records.map((record, index) =>
        columns.map((column) => column.getValue(record, index) ?? null),
    );
    return {
        ...properties,
        columns: columns.map((column) => ({
            ...column,
            label: column.label ?? locale.getLabel(`reports.columns.${column.key}`),
        })),
        rows,
        totalRows: totalRows ?? createTotalRows(locale, columns, rows),
    };
}

export function listApprovalLabels({ t }) {
    return ['preparedBy', 'checkedBy', 'approvedBy'].map((key) => t(`reports.print.${key}`));
}
