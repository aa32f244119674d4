// The figures behind the charts. Income leaves out opening cash and transfers. Labour is what
// workers earned, paid or not, so advances and payments never count as cost.
import { listSites } from '../database/sites.repository';
import { EMPTY_SITE_TOTALS, getCashTotals, listSiteTotals } from '../database/summaries.repository';
import { MIN_DATE } from '../domain/constants';
import { getToday, listMonths, truncatePeriod } from '../domain/dates';
import { sumBy } from '../domain/numbers';
import { sumBalances } from '../domain/settlement';
import { indexBy } from '../utils/collections';
import { listWorkerBalances } from './shared/workerAccounts';

/** Returns the figures that `totalRows` of listSiteTotals add up to. */
function sumFigures(...totalRows) {
    const sumField = (field) => sumBy(totalRows, (row) => row[field]);
    return {
        incomeMinorUnits: sumField('incomeMinorUnits'),
        labourMinorUnits: sumField('labourMinorUnits'),
        expensesMinorUnits: sumField('expensesMinorUnits'),
        costMinorUnits: sumField('costMinorUnits'),
        resultMinorUnits: sumField('incomeMinorUnits') - sumField('costMinorUnits'),
    };
}

function hasAmounts(row) {
    return Boolean(row.incomeMinorUnits || row.labourMinorUnits || row.expensesMinorUnits);
}

async function listSiteFigures(connection, period) {
    const sites = indexBy(await listSites(connection), (site) => site.id);
    const rows = await listSiteTotals(connection, { period, keys: ['siteId'] });
    return rows
        .filter(hasAmounts)
        .map((row) => ({
            siteId: row.siteId,
            siteName: sites.get(row.siteId)?.name ?? null,
            ...sumFigures(row),
        }))
        .sort((first, second) => second.costMinorUnits - first.costMinorUnits);
}

function listMonthFigures(monthRows, period) {
    const firstRow = monthRows.find(hasAmounts);
    if (!firstRow) {
        return [];
    }
    const rowsByMonth = indexBy(monthRows, (row) => row.month);
    return listMonths({ from: `${firstRow.month}-01`, to: period.to }).map((month) => ({
        month,
        ...sumFigures(rowsByMonth.get(month) ?? EMPTY_SITE_TOTALS),
    }));
}

async function getPosition(connection, today) {
    const cash = await getCashTotals(connection, { from: MIN_DATE, to: today });
    const balances = await listWorkerBalances(connection, { today });
    return {
        cashBalanceMinorUnits: cash.balanceMinorUnits,
        ...sumBalances(balances),
        netMinorUnits: cash.balanceMinorUnits - sumBy(balances, (item) => item.balanceMinorUnits),
    };
}

/**
 * Returns `totals`, `sites` and `months` for the dates of `period` up to today, and today's
 * `position`. `sites` is by descending cost; a null siteId holds the records with no site.
 * `months` has no gap, and starts at the first month with an amount.
 */
export function loadAnalytics({ database, clock }, { period: requestedPeriod }) {
    const today = getToday(clock);
    const period = truncatePeriod(requestedPeriod, today);
    return database.runExclusive(async (connection) => {
        const monthRows = await listSiteTotals(connection, { period, keys: ['month'] });
        const months = listMonthFigures(monthRows, period);
        return {
            totals: sumFigures(...months),
            sites: await listSiteFigures(connection, period),
            months,
            position: await getPosition(connection, today),
        };
    });
}
