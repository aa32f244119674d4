// When a reminder fires. Each occurrence is counted from `fireAt` on the local calendar, never from
// the one before it: 31 January is followed by 28 February and then 31 March, and 09:00 stays
// 09:00 across a daylight-saving change.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const DAYS_PER_WEEK = 7;

const INTERVALS = {
    daily: { add: addDays, countBetween: differenceInCalendarDays },
    weekly: {
        add: addWeeks,
        countBetween: (later, earlier) =>
            Math.floor(differenceInCalendarDays(later, earlier) / DAYS_PER_WEEK),
    },
    monthly: { add: addMonths, countBetween: differenceInCalendarMonths },
};

/** Returns the local wall-clock text that a reminder stores: `2027-04-15T09:00`. */
export function toDateTimeString(date) {
    return lightFormat(date, "yyyy-MM-dd'T'HH:mm");
}

/** Returns the recurrence of a stored reminder, in the phone's current time zone. */
export function toRecurrence({ fireAt, repeat }) {
    return { fireAt: parseISO(fireAt), repeat };
}

function countPastOccurrences({ fireAt, repeat }, now) {
    const { add, countBetween } = INTERVALS[repeat];
    const index = Math.max(0, countBetween(now, fireAt));
    return add(fireAt, index) > now ? index : index + 1;
}

/** Returns up to `occurrenceCount` Dates after `now`, earliest first. */
export function getNextOccurrences({ fireAt, repeat }, now, occurrenceCount) {
    if (repeat === 'none') {
        return fireAt > now && occurrenceCount > 0 ? [fireAt] : [];
    }
    const firstIndex = countPastOccurrences({ fireAt, repeat }, now);
    return Array.from({ length: occurrenceCount }, (_, offset) =>
        INTERVALS[repeat].add(fireAt, firstIndex + offset),
    );
}

/** Returns the latest occurrence at or before `now`, or null. */
export function getLastOccurrence({ fireAt, repeat }, now) {
    if (fireAt > now) {
        return null;
    }
    if (repeat === 'none') {
        return fireAt;
    }
    return INTERVALS[repeat].add(fireAt, countPastOccurrences({ fireAt, repeat }, now) - 1);
}
