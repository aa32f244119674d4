// Labels that the worker screens share. `t` is the translator.
import { sumDecimals } from '../../domain/numbers';

/** Says who owes a signed balance. */
export function getBalanceLabel(t, balanceMinorUnits) {
    if (balanceMinorUnits === 0) {
        return t('workers.balance.zero');
    }
    return t(`workers.balance.${balanceMinorUnits > 0 ? 'owedToWorker' : 'owedByWorker'}`);
}

/** The hours of a worker's totals, overtime included. */
export function formatWorkedHours(formatters, { hours, overtimeHours }) {
    return formatters.formatDecimal(sumDecimals([hours, overtimeHours]));
}
