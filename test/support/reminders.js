// Short ways to add a reminder and to read what the fake notifier holds.
import { toDateTimeString } from '../../src/domain/recurrence';

/** 48 minutes after the test clock's start. */
export const FIRE_AT = '2027-04-06T09:00';

export function createReminder(services, values) {
    return services.reminders.createReminder({
        title: 'Order concrete',
        type: 'other',
        fireAt: FIRE_AT,
        ...values,
    });
}

export function listPendingTimes({ notifier }) {
    return [...notifier.pending.values()]
        .map(({ timestamp }) => toDateTimeString(timestamp))
        .sort();
}

/** Sets the clock to `time` and delivers what is due. Returns the last displayed id. */
export async function deliverNotifications({ clock, notifier }, time = FIRE_AT) {
    clock.setNow(time);
    await notifier.deliverDueNotifications();
    return [...notifier.displayed.keys()].at(-1);
}
