// What a ledger holds, for the user to see before it is replaced, restored or deleted.
import { listSites } from '../../database/sites.repository';
import { getCashTotals, getWorkerTotals } from '../../database/summaries.repository';
import { MIN_DATE } from '../../domain/constants';
import { ALL_DATES } from '../../domain/dates';
import { sumBy } from '../../domain/numbers';
import { listWorkerBalances } from '../shared/workerAccounts';

export async function getLedgerOverview(connection, today) {
    const siteCount = (await listSites(connection)).length;
    const balances = await listWorkerBalances(connection, { today });
    const cash = await getCashTotals(connection, { from: MIN_DATE, to: today });
    const hasCash = Object.values(await getCashTotals(connection, ALL_DATES)).some(Boolean);
    const workerTotals = await getWorkerTotals(connection, ALL_DATES);
    const amounts = balances.map((balance) => balance.balanceMinorUnits);
    return {
        isEmpty: siteCount === 0 && balances.length === 0 && !hasCash,
        siteCount,
        workerCount: balances.length,
        entryCount: sumBy([...workerTotals.values()], (totals) => totals.entryCount),
        cashBalanceMinorUnits: cash.balanceMinorUnits,
        owedWorkerCount: amounts.filter((amount) => amount > 0).length,
        owedToWorkersMinorUnits: sumBy(amounts, (amount) => Math.max(amount, 0)),
        owedByWorkersMinorUnits: sumBy(amounts, (amount) => Math.max(-amount, 0)),
    };
}
