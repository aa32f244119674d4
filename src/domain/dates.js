// Calendar dates are local `YYYY-MM-DD` strings, months are `YYYY-MM`, and a period is an
// inclusive `{ from, to }`. None passes through UTC: toISOString() of 1 April 00:30 in Istanbul
// starts with 2027-03-31.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { MAX_DATE, MIN_DATE } from './constants';

export const ALL_DATES = { from: MIN_DATE, to: MAX_DATE };
export const SUNDAY = 0;

export function toDateString(date) {
    return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns local noon of `dateString`, which exists on every daylight-saving day. */
export function parseDateString(dateString) {
    const [year, month, day] = dateString.split('-').map(Number);
    return new Date(year, month - 1, day, 12);
}

export function getToday(clock) {
    return toDateString(clock.getNow());
}

export function shiftDate(dateString, dayCount) {
    return toDateString(addDays(parseDateString(dateString), dayCount));
}

export function getWeekday(dateString) {
    return parseDateString(dateString).getDay();
}

export function getEarlierDate(first, second) {
    return first < second ? first : second;
}

export function getLaterDate(first, second) {
    return first > second ? first : second;
}

export function getMonth(dateString) {
    return dateString.slice(0, 7);
}

export function shiftMonth(month, monthCount) {
    return getMonth(toDateString(addMonths(parseDateString(`${month}-01`), monthCount)));
}

export function getMonthPeriod(month) {
    const from = `${month}-01`;
    return { from, to: toDateString(endOfMonth(parseDateString(from))) };
}

/** Returns the Monday-to-Sunday week that contains `dateString`. */
export function getWeekPeriod(dateString) {
    const from = toDateString(startOfISOWeek(parseDateString(dateString)));
    return { from, to: shiftDate(from, 6) };
}

export function getYearPeriod(year) {
    return { from: `${year}-01-01`, to: `${year}-12-31` };
}

export function isDateInPeriod(dateString, period) {
    return dateString >= period.from && dateString <= period.to;
}

/** Returns `period` without its dates after `lastDate`. */
export function truncatePeriod(period, lastDate) {
    return { from: period.from, to: getEarlierDate(period.to, lastDate) };
}

export function listDates(period) {
    const dates = [];
    for (let date = period.from; date <= period.to; date = shiftDate(date, 1)) {
        dates.push(date);
    }
    return dates;
}

export function listMonths(period) {
    const months = [];
    const lastMonth = getMonth(period.to);
    for (let month = getMonth(period.from); month <= lastMonth; month = shiftMonth(month, 1)) {
        months.push(month);
    }
    return months;
}
