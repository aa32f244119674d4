import {
    createLedger,
    createLedgerWithWorker,
    createTestAdapters,
    createUnopenedLedger,
} from '../../test/support/createLedger';
import {
    createReminder,
    deliverNotifications,
    FIRE_AT,
    listPendingTimes,
} from '../../test/support/reminders';

async function createSyncedReminder(values) {
    const ledger = await createLedger();
    const reminder = await createReminder(ledger.services, values);
    await ledger.services.reminders.syncNotifications();
    return { ...ledger, reminder, ...ledger.services.reminders };
}

async function createReminders(services, reminderCount, values) {
    for (let index = 0; index < reminderCount; index += 1) {
        await createReminder(services, values);
    }
}

describe('saving', () => {
    it.each([
        [{ title: '  ' }, 'TITLE_REQUIRED'],
        [{ title: 'a'.repeat(81) }, 'TEXT_TOO_LONG'],
        [{ fireAt: '2027-04-06T24:00' }, 'DATE_REQUIRED'],
        [{ fireAt: '2101-01-01T09:00' }, 'DATE_OUT_OF_RANGE'],
        [{ fireAt: '2027-04-06T08:00' }, 'REMINDER_IN_PAST'],
    ])('refuses %j with %s', async (values, code) => {
        const { services } = await createLedger();

        await expect(createReminder(services, values)).rejects.toMatchObject({ code });
    });

    it('does not make a repeat due for occurrences before it was saved', async () => {
        const { listReminders } = await createSyncedReminder({
            fireAt: '2027-01-01T07:00',
            repeat: 'daily',
        });

        expect(await listReminders()).toMatchObject([{ dueAt: null }]);
    });

    it('refuses the 41st active reminder', async () => {
        const { services } = await createLedger();
        await createReminders(services, 40);

        await expect(createReminder(services)).rejects.toMatchObject({
            code: 'TOO_MANY_REMINDERS',
        });
    });

    it('refuses to turn on a 41st reminder', async () => {
        const { services, reminder, updateReminder } = await createSyncedReminder({
            isEnabled: false,
        });
        await createReminders(services, 40);

        await expect(updateReminder(reminder.id, { isEnabled: true })).rejects.toMatchObject({
            code: 'TOO_MANY_REMINDERS',
        });
    });

    it('does not count past reminders towards the limit', async () => {
        const { services, adapters } = await createLedger();
        await createReminders(services, 40);
        adapters.clock.setNow(FIRE_AT);

        await createReminder(services, { repeat: 'daily' });

        expect(await services.reminders.listReminders()).toHaveLength(41);
    });

    it('keeps a reminder due when only its title changes', async () => {
        const { adapters, reminder, updateReminder, listReminders } = await createSyncedReminder();
        adapters.clock.setNow(FIRE_AT);

        await updateReminder(reminder.id, { title: 'Order rebar' });

        expect(await listReminders()).toMatchObject([{ dueAt: new Date(FIRE_AT).getTime() }]);
    });

    it('keeps a reminder whose worker is deleted, without the link', async () => {
        const { services, worker } = await createLedgerWithWorker();
        await createReminder(services, { workerId: worker.id });

        await services.workers.deleteWorker(worker.id);

        expect(await services.reminders.listReminders()).toMatchObject([{ workerId: null }]);
    });
});

describe('syncNotifications', () => {
    it('schedules the next 48 occurrences of a daily reminder', async () => {
        const { adapters } = await createSyncedReminder({ repeat: 'daily' });

        const times = listPendingTimes(adapters);

        expect([times.length, times[0], times[47]]).toEqual([48, FIRE_AT, '2027-05-23T09:00']);
    });

    it('schedules a distant reminder although daily ones could fill every trigger', async () => {
        const { services, adapters } = await createLedger();
        await createReminders(services, 39, { repeat: 'daily' });
        await createReminder(services, { fireAt: '2029-01-01T09:00' });

        await services.reminders.syncNotifications();

        expect(listPendingTimes(adapters).slice(47)).toEqual(['2029-01-01T09:00']);
    });

    it('replaces the trigger of an edited reminder', async () => {
        const { adapters, reminder, updateReminder, syncNotifications } =
            await createSyncedReminder();

        await updateReminder(reminder.id, { fireAt: '2027-04-08T10:30' });
        await syncNotifications();

        expect(listPendingTimes(adapters)).toEqual(['2027-04-08T10:30']);
    });

    it('keeps a trigger that is overdue and not yet delivered', async () => {
        const { adapters, syncNotifications } = await createSyncedReminder();
        adapters.clock.setNow('2027-04-06T09:05');

        await syncNotifications();

        expect(listPendingTimes(adapters)).toEqual([FIRE_AT]);
    });

    it('keeps a displayed notification while its reminder is due', async () => {
        const { adapters, syncNotifications } = await createSyncedReminder();
        await deliverNotifications(adapters);

        await syncNotifications();

        expect(adapters.notifier.displayed.size).toBe(1);
    });

    it('removes a displayed notification that was acknowledged in the app', async () => {
        const { adapters, acknowledgeNotification, syncNotifications } =
            await createSyncedReminder();

        await acknowledgeNotification(await deliverNotifications(adapters));
        await syncNotifications();

        expect(adapters.notifier.displayed.size).toBe(0);
    });

    it('schedules an inexact trigger without the exact-alarm permission', async () => {
        const { adapters, syncNotifications } = await createSyncedReminder();
        adapters.notifier.mode = 'inexact';

        await syncNotifications();

        expect([...adapters.notifier.pending.values()]).toMatchObject([{ isExact: false }]);
    });

    it('puts neither the worker nor the site into a notification', async () => {
        const { services, adapters, worker, site } = await createLedgerWithWorker();
        await createReminder(services, { type: 'advance', workerId: worker.id, siteId: site.id });

        await services.reminders.syncNotifications();

        expect([...adapters.notifier.pending.values()]).toMatchObject([
            { title: 'Order concrete', body: 'Tap to record an advance.' },
        ]);
    });

    it('leaves nothing pending when cancelAllNotifications follows it at once', async () => {
        const { adapters, syncNotifications, cancelAllNotifications } = await createSyncedReminder({
            repeat: 'daily',
        });

        await Promise.all([syncNotifications(), cancelAllNotifications()]);

        expect(listPendingTimes(adapters)).toEqual([]);
    });
});

describe('syncNotificationsInBackground', () => {
    it('opens the ledger and refills the triggers in the stored language', async () => {
        const { adapters, services } = await createSyncedReminder({ repeat: 'daily' });
        await services.settings.updateSettings({ locale: 'tr' });
        await deliverNotifications(adapters);

        await createUnopenedLedger(adapters).services.reminders.syncNotificationsInBackground();

        expect([...adapters.notifier.pending.values()][47]).toMatchObject({
            body: 'Kalfa’yı açmak için dokunun.',
            timestamp: new Date('2027-05-24T09:00').getTime(),
        });
    });

    it('creates no ledger where there is none', async () => {
        const { context, services } = createUnopenedLedger(createTestAdapters());

        await services.reminders.syncNotificationsInBackground();

        expect(context.database.isOpen()).toBe(false);
    });
});

describe('acknowledgeNotification', () => {
    it('returns null for a notification that was acknowledged before', async () => {
        const { adapters, acknowledgeNotification } = await createSyncedReminder();
        const notificationId = await deliverNotifications(adapters);
        await acknowledgeNotification(notificationId);

        expect(await acknowledgeNotification(notificationId)).toBeNull();
    });

    it('returns null for a deleted reminder', async () => {
        const { adapters, reminder, deleteReminder, acknowledgeNotification } =
            await createSyncedReminder();
        const notificationId = await deliverNotifications(adapters);
        await deleteReminder(reminder.id);

        expect(await acknowledgeNotification(notificationId)).toBeNull();
    });
});

it('asks for the permission in place of opening the settings if it never asked', async () => {
    const { adapters, services } = await createLedger();
    adapters.notifier.mode = 'undetermined';

    await services.reminders.openNotificationSettings();

    expect(adapters.notifier).toMatchObject({ mode: 'granted', openedSettings: [] });
});
