// The screen that a reminder opens.

/** Returns `{ name, params }`. */
export function getLinkedRoute(reminder) {
    const workerId = reminder.workerId ?? undefined;
    const siteId = reminder.siteId ?? undefined;
    switch (reminder.type) {
        case 'attendance':
            return { name: 'DailyAttendance', params: { siteId } };
        case 'advance':
            return { name: 'CashTransactionForm', params: { type: 'advance', workerId, siteId } };
        case 'payment':
            return workerId
                ? { name: 'Earnings', params: { workerId } }
                : { name: 'PayrollRun', params: { siteId } };
        default:
            if (workerId) {
                return { name: 'WorkerProfile', params: { workerId } };
            }
            return siteId ? { name: 'SiteDetail', params: { siteId } } : { name: 'Reminders' };
    }
}
