// What a ledger holds, for the user to see before it is replaced, restored or deleted.
import { listSites } from '../../database/sites.repository';
import { getCashTotals, getWorkerTotals } from '../../database/summaries.repository';
import { MIN_DATE } from '../../domain/constants';
import { ALL_DATES } from '../../domain/dates';
import { sumBy } from '../../domain/numbers';
import { sumBalances } from '../../domain/settlement';
import { listWorkerBalances } from '../shared/workerAccounts';

export async function getLedgerOverview(connection, today) {
    const siteCount = (await listSites(connection)).length;
    const balances = await listWorkerBalances(connection, { today });
    const cash = await getCashTotals(connection, { from: MIN_DATE, to: today });
    const hasCash = Object.values(await getCashTotals(connection, ALL_DATES)).some(Boolean);
    const workerTotals = await getWorkerTotals(connection, ALL_DATES);
    return {
        isEmpty: siteCount === 0 && balances.length === 0 && !hasCash,
        siteCount,
        workerCount: balances.length,
        entryCount: sumBy([...workerTotals.values()], (totals) => totals.entryCount),
        cashBalanceMinorUnits: cash.balanceMinorUnits,
        owedWorkerCount: balances.filter((balance) => balance.balanceMinorUnits > 0).length,
        ...sumBalances(balances),
    };
}
