// Formats amounts, numbers and dates for a language. Screens and reports share these.
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { tr } from 'date-fns/locale/tr';

import { getMonth, getMonthPeriod, getYearPeriod, parseDateString } from '../domain/dates';
import { formatMoney, formatShortMoney } from '../domain/money';
import { formatDecimal } from '../domain/numbers';

const DATE_LOCALES = { en: enGB, tr };
const WEEKDAY_DATE_PATTERNS = { en: 'EEEE d MMMM', tr: 'd MMMM EEEE' };

/** Dates are `YYYY-MM-DD` strings. With `today`, a date in today's year omits the year. */
export function createFormatters({ locale, currency, today = '' }) {
    const formatInstant = (instant, pattern) =>
        format(instant, pattern, { locale: DATE_LOCALES[locale] });
    const formatDatePattern = (date, pattern) => formatInstant(parseDateString(date), pattern);
    const isCurrentYear = (date) => date.slice(0, 4) === today.slice(0, 4);
    const formatDate = (date) => formatDatePattern(date, 'd MMM yyyy');
    const formatMonth = (month) => formatDatePattern(`${month}-01`, 'LLLL yyyy');

    /** `March 2027`, `2027`, `1–15 Mar 2027` or `15 Mar – 15 Apr 2027`. */
    function formatPeriod({ from, to }) {
        const isWhole = (period) => period.from === from && period.to === to;
        if (isWhole(getMonthPeriod(getMonth(from)))) {
            return formatMonth(getMonth(from));
        }
        if (isWhole(getYearPeriod(from.slice(0, 4)))) {
            return from.slice(0, 4);
        }
        if (from === to) {
            return formatDate(to);
        }
        if (getMonth(from) === getMonth(to)) {
            return `${formatDatePattern(from, 'd')}–${formatDate(to)}`;
        }
        const isSameYear = from.slice(0, 4) === to.slice(0, 4);
        return `${isSameYear ? formatDatePattern(from, 'd MMM') : formatDate(from)} – ${formatDate(to)}`;
    }

    return {
        formatMoney: (minorUnits) => formatMoney(minorUnits, { locale, currency }),
        formatShortMoney: (minorUnits) => formatShortMoney(minorUnits, { locale, currency }),
        formatSignedMoney: (minorUnits) =>
            (minorUnits > 0 ? '+' : '') + formatMoney(minorUnits, { locale, currency }),
        formatDecimal: (value) => formatDecimal(value, locale),
        formatDatePattern,
        formatDate,
        formatMonth,
        formatPeriod,
        /** `6 April` */
        formatDay: (date) =>
            formatDatePattern(date, isCurrentYear(date) ? 'd MMMM' : 'd MMMM yyyy'),
        /** `Tuesday 6 April` */
        formatWeekdayDate: (date) => {
            const pattern = WEEKDAY_DATE_PATTERNS[locale];
            const fullPattern = pattern.replace('MMMM', 'MMMM yyyy');
            return formatDatePattern(date, isCurrentYear(date) ? pattern : fullPattern);
        },
        /** `instant` is a Date or epoch milliseconds. */
        formatDateTime: (instant) => formatInstant(instant, 'd MMM yyyy, HH:mm'),
        formatTime: (instant) => formatInstant(instant, 'HH:mm'),
    };
}
