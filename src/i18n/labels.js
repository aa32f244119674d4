// Labels for stored values, which screens and reports share. `t` is the translator.
import { MIN_DATE } from '../domain/constants';

export function getCategoryLabel(t, category) {
    const key = `terms.category.${category.slice(1)}`;
    return category.startsWith('@') ? t(key, { defaultValue: category }) : category;
}

/** Returns the attendance table's code for an entry: F, H, F+2, A or L in English. */
export function getDayCode(t, formatters, { status, overtimeHours }) {
    const code = t(`terms.dayCode.${status}`);
    return overtimeHours > 0 ? `${code}+${formatters.formatDecimal(overtimeHours)}` : code;
}

export function getPeriodLabel(t, formatters, period) {
    return period.from === MIN_DATE ? t('terms.period.allDates') : formatters.formatPeriod(period);
}

/** `₺1,000.00 a day` */
export function getRateLabel(t, formatters, { payBasis, rateMinorUnits }) {
    return t(`terms.ratePer.${payBasis}`, { rate: formatters.formatMoney(rateMinorUnits) });
}

/** Joins the parts that are present: `Cash · Çamlık`. */
export function joinDetails(...parts) {
    return parts.filter(Boolean).join(' · ');
}

/** The category of an income or expense, and otherwise the type. */
export function getCashTransactionTitle(t, { type, category }) {
    const isCategorized = category && (type === 'income' || type === 'expense');
    return isCategorized ? getCategoryLabel(t, category) : t(`terms.cashType.${type}`);
}

/** `Bank · for March 2027 · Çamlık · note` */
export function getCashTransactionDetails(t, formatters, cashTransaction) {
    const { type, method, settlementFrom, settlementTo, siteName, note } = cashTransaction;
    const settlementPeriod =
        settlementFrom && formatters.formatPeriod({ from: settlementFrom, to: settlementTo });
    return joinDetails(
        t(`terms.${type === 'transfer' ? 'transferFrom' : 'method'}.${method}`),
        settlementPeriod && t('terms.forPeriod', { period: settlementPeriod }),
        siteName,
        note,
    );
}

/** Returns `{ value, label }` options whose labels are the keys `keyPrefix.value`. */
export function createOptions(t, keyPrefix, values) {
    return values.map((value) => ({ value, label: t(`${keyPrefix}.${value}`) }));
}
