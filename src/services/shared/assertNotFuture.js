// Work, adjustments and settlements end today at the latest.
import { getToday } from '../../domain/dates';
import { LedgerError } from '../../domain/errors';

export function assertNotFuture(clock, date, field = 'date') {
    const today = getToday(clock);
    if (date > today) {
        throw new LedgerError('DATE_IN_FUTURE', `${field} ${date} is after ${today}`, { field });
    }
}
