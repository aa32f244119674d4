// Groups and totals of a day's roster. `entryDrafts` holds the changed drafts by worker id.
import { calculateDraftAmount } from './entryDraft';

export function isStartedLater(row, date) {
    return row.startDate > date;
}

/** Returns the rows with workers who started after `date` last. */
export function sortRosterRows({ rows, date }) {
    return [
        ...rows.filter((row) => !isStartedLater(row, date)),
        ...rows.filter((row) => isStartedLater(row, date)),
    ];
}

/** Workers who started later count as unmarked only if the day has no other rows. */
export function listUnmarkedRows({ rows, date }, entryDrafts) {
    const startedRows = rows.filter((row) => !isStartedLater(row, date));
    return (startedRows.length > 0 ? startedRows : rows).filter(
        (row) => !row.entry && !entryDrafts[row.workerId],
    );
}

/** `totalMinorUnits` is null while any row's hours are invalid. */
export function summarizeRoster(day, entryDrafts) {
    const statusCounts = {};
    let totalMinorUnits = 0;
    let isTotalKnown = true;
    for (const row of day.rows) {
        const draft = entryDrafts[row.workerId];
        const status = draft?.status ?? row.entry?.status;
        if (status) {
            const amount = draft
                ? calculateDraftAmount(draft, row.payTerms)
                : row.entry.amountMinorUnits;
            statusCounts[status] = (statusCounts[status] ?? 0) + 1;
            totalMinorUnits += amount ?? 0;
            isTotalKnown &&= amount !== null;
        }
    }
    return {
        statusCounts,
        unmarkedCount: listUnmarkedRows(day, entryDrafts).length,
        totalMinorUnits: isTotalKnown ? totalMinorUnits : null,
    };
}
