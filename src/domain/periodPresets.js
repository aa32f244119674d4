// Named periods, relative to today.
import {
    ALL_DATES,
    getMonth,
    getMonthPeriod,
    getWeekPeriod,
    getYearPeriod,
    shiftDate,
    shiftMonth,
} from './dates';

const PRESETS = {
    thisWeek: (today) => getWeekPeriod(today),
    lastWeek: (today) => getWeekPeriod(shiftDate(today, -7)),
    thisMonth: (today) => getMonthPeriod(getMonth(today)),
    lastMonth: (today) => getMonthPeriod(shiftMonth(getMonth(today), -1)),
    lastSixMonths: (today) => ({
        from: getMonthPeriod(shiftMonth(getMonth(today), -5)).from,
        to: getMonthPeriod(getMonth(today)).to,
    }),
    thisYear: (today) => getYearPeriod(Number(today.slice(0, 4))),
    lastYear: (today) => getYearPeriod(Number(today.slice(0, 4)) - 1),
    allDates: () => ALL_DATES,
};

export function getPresetPeriod(presetName, today) {
    return PRESETS[presetName](today);
}
