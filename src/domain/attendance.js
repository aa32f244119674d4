// Rules for the status and the hours of an attendance entry.
import { MAX_HOURS_PER_DAY } from './constants';
import { calculateEntryAmount } from './earnings';
import { LedgerError } from './errors';
import { sumBy, sumDecimals, toHundredths } from './numbers';

const DAY_COUNTS = { full: 1, overtime: 1, half: 0.5, absent: 0, leave: 0 };

export function getDayCount(status) {
    return DAY_COUNTS[status];
}

export function isWorkedStatus(status) {
    return DAY_COUNTS[status] > 0;
}

export function getDefaultHours(status, standardHours) {
    return toHundredths(standardHours * DAY_COUNTS[status]) / 100;
}

function getTotalHours(entries) {
    return sumDecimals(entries.flatMap((entry) => [entry.hours, entry.overtimeHours]));
}

/** Returns the pay terms that `source` (pay terms or an entry's snapshot) holds. */
export function pickPayTerms({ payBasis, rateMinorUnits, standardHours, overtimeMultiplier }) {
    return { payBasis, rateMinorUnits, standardHours, overtimeMultiplier };
}

/** Returns the status, hours and amount to store. Omitted `hours` take the status's default. */
export function priceEntry({ status, hours, overtimeHours = 0 }, payTerms) {
    const isWorked = isWorkedStatus(status);
    const entry = {
        status: status === 'full' && overtimeHours > 0 ? 'overtime' : status,
        hours: isWorked ? (hours ?? getDefaultHours(status, payTerms.standardHours)) : 0,
        overtimeHours: isWorked ? overtimeHours : 0,
        ...pickPayTerms(payTerms),
    };
    return { ...entry, amountMinorUnits: calculateEntryAmount(entry) };
}

/** Returns `{ code, field }` for the first rule that a priced entry breaks, or null. */
export function findEntryViolation(entry) {
    if (entry.status === 'overtime' && entry.overtimeHours === 0) {
        return { code: 'OVERTIME_HOURS_REQUIRED', field: 'overtimeHours' };
    }
    if (entry.status === 'half' && entry.payBasis === 'daily' && entry.overtimeHours > 0) {
        return { code: 'HALF_DAY_WITH_OVERTIME', field: 'overtimeHours' };
    }
    const totalHours = getTotalHours([entry]);
    if (isWorkedStatus(entry.status) && totalHours === 0) {
        return { code: 'HOURS_REQUIRED', field: 'hours' };
    }
    return totalHours > MAX_HOURS_PER_DAY ? { code: 'ENTRY_OVER_24_HOURS', field: 'hours' } : null;
}

/** Throws unless `entry` is valid by itself and beside the worker's entries at other sites. */
export function assertEntryValid(entry, otherEntries, workerName) {
    const { workerId, date } = entry;
    const location = `workerId=${workerId} on date=${date}`;
    const violation = findEntryViolation(entry);
    if (violation) {
        const { code, field } = violation;
        throw new LedgerError(code, `invalid ${field} for ${location}`, {
            field,
            workerId,
            workerName,
            date,
        });
    }
    const totalHours = getTotalHours([entry, ...otherEntries]);
    if (totalHours > MAX_HOURS_PER_DAY) {
        throw new LedgerError(
            'DAY_OVER_24_HOURS',
            `totalHours ${totalHours} exceeds ${MAX_HOURS_PER_DAY} for ${location}`,
            {
                field: 'hours',
                workerId,
                workerName,
                siteName: joinWorkedSiteNames(otherEntries),
                hours: getTotalHours(otherEntries),
            },
        );
    }
}

export function joinWorkedSiteNames(entries) {
    return entries
        .filter((entry) => isWorkedStatus(entry.status))
        .map((entry) => entry.siteName)
        .join(', ');
}

/** Returns true if `entry` and `otherEntries` together pay a daily worker over one day. */
export function exceedsOneDay(entry, otherEntries) {
    const dayCount = sumBy([entry, ...otherEntries], ({ status }) => getDayCount(status));
    return entry.payBasis === 'daily' && isWorkedStatus(entry.status) && dayCount > 1;
}

/** "Half at each": returns a stored full or overtime entry as a half day, and any other as it is. */
export function halveEntry(entry) {
    return getDayCount(entry.status) === 1
        ? { ...entry, ...priceEntry({ status: 'half' }, entry) }
        : entry;
}
