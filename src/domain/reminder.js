// A reminder's state at a moment, and the notifications that the phone should hold for it.
// `nextAt`, `dueAt`, `acknowledgedAt` and `timestamp` are epoch milliseconds.
import { getLastOccurrence, getNextOccurrences, toRecurrence } from './recurrence';

/** Android holds at most 50 pending triggers, and iOS 64. */
const MAX_TRIGGER_COUNT = 48;
/** Each has a trigger for its next occurrence, which leaves 8 for later and overdue ones. */
export const MAX_ACTIVE_REMINDER_COUNT = 40;

const ID_SEPARATOR = '@';

export function createNotificationId(reminderId, timestamp) {
    return `${reminderId}${ID_SEPARATOR}${timestamp}`;
}

export function parseNotificationId(notificationId) {
    const [reminderId, timestamp] = notificationId.split(ID_SEPARATOR);
    return { reminderId, timestamp: Number(timestamp) };
}

/** Adds `nextAt`, and `dueAt` for an occurrence not yet opened or dismissed. Either may be null. */
export function addOccurrenceTimes(reminder, now) {
    const recurrence = toRecurrence(reminder);
    const [nextOccurrence] = getNextOccurrences(recurrence, now, 1);
    const lastAt = getLastOccurrence(recurrence, now)?.getTime() ?? null;
    const isDue = reminder.isEnabled && lastAt !== null && lastAt > reminder.acknowledgedAt;
    return { ...reminder, nextAt: nextOccurrence?.getTime() ?? null, dueAt: isDue ? lastAt : null };
}

export function isReminderActive({ isEnabled, nextAt }) {
    return isEnabled && nextAt !== null;
}

/** Orders reminders by their next occurrence, and then the finished ones, latest first. */
export function compareReminders(first, second) {
    if (first.nextAt === null && second.nextAt === null) {
        return second.fireAt.localeCompare(first.fireAt);
    }
    return (first.nextAt ?? Infinity) - (second.nextAt ?? Infinity);
}

function createTrigger(reminder, timestamp) {
    return { notificationId: createNotificationId(reminder.id, timestamp), reminder, timestamp };
}

/** Returns `{ notificationId, reminder, timestamp }` for each due reminder. */
export function listDueTriggers(reminders) {
    return reminders
        .filter(({ dueAt }) => dueAt !== null)
        .map((reminder) => createTrigger(reminder, reminder.dueAt));
}

/**
 * Returns the triggers that should be pending: each active reminder's next occurrence, then the due
 * ones in `pendingIds`, then the earliest of the rest. A due trigger can still be pending because
 * Android delivers an inexact alarm late, and one of two 09:00 alarms before the other.
 */
export function planTriggers(reminders, pendingIds, now) {
    const triggerLists = reminders
        .filter(isReminderActive)
        .map((reminder) =>
            getNextOccurrences(toRecurrence(reminder), now, MAX_TRIGGER_COUNT).map((occurrence) =>
                createTrigger(reminder, occurrence.getTime()),
            ),
        );
    const overdueTriggers = listDueTriggers(reminders).filter(({ notificationId }) =>
        pendingIds.includes(notificationId),
    );
    const laterTriggers = triggerLists
        .flatMap((triggers) => triggers.slice(1))
        .sort((first, second) => first.timestamp - second.timestamp);
    return [
        ...triggerLists.map(([nextTrigger]) => nextTrigger),
        ...overdueTriggers,
        ...laterTriggers,
    ].slice(0, MAX_TRIGGER_COUNT);
}
