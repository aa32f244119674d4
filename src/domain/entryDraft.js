// An attendance entry while it is being edited. `status` is null until the worker is marked, and
// a number field holds `{ text, errorCode }` while its text cannot be parsed.
// A `row` is an item of loadDailyAttendance's `rows`.
import { hasChanges } from '../utils/collections';
import {
    exceedsOneDay,
    findEntryViolation,
    getDayCount,
    getDefaultHours,
    isWorkedStatus,
    priceEntry,
} from './attendance';
import { MAX_OVERTIME_HOURS } from './constants';

const NO_EXTRA_DAY_CHOICE = { halvesOtherEntries: false, isExtraDayAccepted: false };

/** Returns the draft of the row's stored entry, or an unmarked one. */
export function createEntryDraft({ entry, assignedProjectId }) {
    return {
        status: entry?.status ?? null,
        hours: entry?.hours ?? 0,
        overtimeHours: entry?.overtimeHours ?? 0,
        projectId: entry ? entry.projectId : assignedProjectId,
        note: entry?.note ?? '',
        ...NO_EXTRA_DAY_CHOICE,
    };
}

export function isDraftChanged(row, draft) {
    const { isExtraDayAccepted, ...storedValues } = createEntryDraft(row);
    return hasChanges(draft, storedValues);
}

/** A change between full and overtime keeps the typed hours and the answer about an extra day. */
export function applyStatus(draft, status, { standardHours, lastOvertimeHours }) {
    if (status === draft.status) {
        return draft;
    }
    const overtimeHours = status === 'overtime' ? lastOvertimeHours : 0;
    if (getDayCount(status) === getDayCount(draft.status)) {
        return { ...draft, status, overtimeHours };
    }
    const hours = getDefaultHours(status, standardHours);
    return { ...draft, ...NO_EXTRA_DAY_CHOICE, status, hours, overtimeHours };
}

/** Overtime hours on a full day switch it to overtime. */
export function applyOvertimeHours(draft, overtimeHours) {
    const status = draft.status === 'full' && overtimeHours > 0 ? 'overtime' : draft.status;
    return { ...draft, status, overtimeHours };
}

export function canTakeOvertime({ status }, { payBasis }) {
    return isWorkedStatus(status) && !(status === 'half' && payBasis === 'daily');
}

/** Returns integer minor units, 0 for an unmarked draft, or null if the hours are invalid. */
export function calculateDraftAmount(draft, payTerms) {
    if (!draft.status) {
        return 0;
    }
    const overtimeHours = draft.overtimeHours ?? 0;
    const areHoursNumbers = Number.isFinite(draft.hours) && Number.isFinite(overtimeHours);
    if (!areHoursNumbers || overtimeHours > MAX_OVERTIME_HOURS) {
        return null;
    }
    const entry = priceEntry({ ...draft, overtimeHours }, payTerms);
    return findEntryViolation(entry) ? null : entry.amountMinorUnits;
}

/** Returns true if `draft` takes a daily worker past one day, and the user has not accepted that. */
export function needsExtraDayChoice(row, draft) {
    return (
        !draft.isExtraDayAccepted &&
        getDayCount(draft.status) > getDayCount(row.entry?.status ?? 'absent') &&
        exceedsOneDay({ ...row.payTerms, status: draft.status }, row.otherEntries)
    );
}

/** `choice` is `halfAtEach` or `payBoth`. */
export function applyExtraDayChoice(row, draft, choice) {
    const halvesOtherEntries = choice === 'halfAtEach';
    return {
        ...(halvesOtherEntries ? applyStatus(draft, 'half', row.payTerms) : draft),
        halvesOtherEntries,
        isExtraDayAccepted: true,
    };
}
