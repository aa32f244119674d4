// Cost and income by site, by project and by month, and expenses by category.
import { sumBy } from '../../domain/numbers';
import { groupBy } from '../../utils/collections';
import { createTable, defineColumn, defineSummedColumn } from '../tableModel';

const AMOUNT_COLUMNS = [
    ['wages', (row) => row.wagesMinorUnits],
    ['adjustments', (row) => row.adjustmentsMinorUnits],
    ['labour', (row) => row.labourMinorUnits],
    ['expenses', (row) => row.expensesMinorUnits],
    ['cost', (row) => row.costMinorUnits],
    ['income', (row) => row.incomeMinorUnits],
    ['margin', (row) => row.incomeMinorUnits - row.costMinorUnits],
].map(([key, getValue]) => defineSummedColumn(key, 'money', ({ rows }) => sumBy(rows, getValue)));

/** Returns `{ name, rows }` for each of `records` that has rows, then for the rows with no id. */
function groupByRecord(rows, idField, records, unlinkedName) {
    const groups = groupBy(rows, (row) => row[idField]);
    return [...records, { id: null, name: unlinkedName }]
        .filter(({ id }) => groups.has(id))
        .map(({ id, name }) => ({ name, rows: groups.get(id) }));
}

/** `totals` has one row of listSiteTotals for each month, site and project, in month order. */
export function buildSiteCostTables(locale, { totals, sites, projects, expenses }) {
    const { t, formatters } = locale;
    const siteGroups = groupByRecord(totals, 'siteId', sites, t('common.noSite'));
    const projectGroups = siteGroups
        .filter((site) => site.rows.some((row) => row.projectId))
        .flatMap((site) =>
            groupByRecord(site.rows, 'projectId', projects, t('common.noProject')).map(
                ({ name, rows }) => ({ name: `${site.name} · ${name}`, rows }),
            ),
        );
    const monthGroups = Array.from(
        groupBy(totals, (row) => row.month),
        ([month, rows]) => ({ name: formatters.formatMonth(month), rows }),
    );
    const createCostTable = (tableKey, columnKey, records, notes) =>
        createTable(locale, {
            name: t(`reports.tables.${tableKey}`),
            columns: [defineColumn(columnKey, 'text', (group) => group.name), ...AMOUNT_COLUMNS],
            records,
            notes,
        });
    return [
        createCostTable('bySite', 'site', siteGroups, [t('reports.notes.siteCost')]),
        createCostTable('byProject', 'project', projectGroups),
        createCostTable('byMonth', 'month', monthGroups.length > 1 ? monthGroups : []),
        createTable(locale, {
            name: t('reports.tables.byCategory'),
            columns: [
                defineColumn(
                    'category',
                    'text',
                    ({ category }) => locale.getCategory(category) ?? t('reports.noCategory'),
                ),
                defineSummedColumn('amount', 'money', (row) => row.amountMinorUnits),
            ],
            records: expenses,
        }),
    ];
}
