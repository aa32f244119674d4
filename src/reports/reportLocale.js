// The words and formats of a report. What runs once a row is memoized or plain string work,
// because i18next and date-fns each cost more than writing the row.
import { getTranslator } from '../i18n';
import { createFormatters } from '../i18n/formatters';
import { getCategoryLabel } from '../i18n/labels';
import { memoize } from './memoize';

const DATE_SEPARATORS = { en: '/', tr: '.' };

export function createReportLocale({ locale, currency }) {
    const t = getTranslator(locale);
    const formatters = createFormatters({ locale, currency });
    const dateSeparator = DATE_SEPARATORS[locale];
    const getPeriodText = memoize((key) => {
        const [from, to] = key.split(' ');
        return t('terms.forPeriod', { period: formatters.formatPeriod({ from, to }) });
    });
    return {
        t,
        formatters,
        currency,
        dateSeparator,
        languageTag: locale,
        /** `t` for a key without values. */
        getLabel: memoize((key) => t(key)),
        getCategory: memoize((category) => category && getCategoryLabel(t, category)),
        /** `for March 2027`, or null for a transaction that is linked to no settlement. */
        getSettlementLabel: ({ settlementFrom, settlementTo }) =>
            settlementFrom && getPeriodText(`${settlementFrom} ${settlementTo}`),
        /** `31.03.2027` */
        formatNumericDate: (date) =>
            [date.slice(8, 10), date.slice(5, 7), date.slice(0, 4)].join(dateSeparator),
    };
}
