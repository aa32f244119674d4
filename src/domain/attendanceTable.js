// An attendance table row carries its month as one string, so that only visible rows are decoded.
import { groupBy } from '../utils/collections';

function decodeEntry(text) {
    const [date, status, overtimeHours = 0] = text.split(' ');
    return { date, status, overtimeHours: Number(overtimeHours) };
}

/**
 * Returns a Map from date to `{ date, status, overtimeHours }` entries. `encodedEntries` is like
 * `2027-03-01 full,2027-03-02 overtime 2.5`.
 */
export function decodeEntriesByDate({ encodedEntries }) {
    const entries = encodedEntries ? encodedEntries.split(',').map(decodeEntry) : [];
    return groupBy(entries, (entry) => entry.date);
}
