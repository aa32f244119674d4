// A notifier in memory, with the limits of the real one. While the app is subscribed, it delivers
// each notification when `clock` reaches its time.

const MAX_PENDING_COUNT = 50;
const POLL_INTERVAL_MS = 1000;

export function createFakeNotifier({ clock }) {
    let foregroundListener = null;
    let backgroundHandler = null;

    function emitEvent(type, notificationId) {
        const listener = notifier.isInForeground ? foregroundListener : null;
        return (listener ?? backgroundHandler)?.({ type, notificationId });
    }

    const notifier = {
        modes: ['granted', 'undetermined', 'denied', 'inexact', 'failing'],
        mode: 'granted',
        isInForeground: true,
        launchNotificationId: null,
        channelName: null,
        /** Maps from a notification's id to the argument of its `schedule` call. */
        pending: new Map(),
        displayed: new Map(),
        /** `notifications` or `exactAlarms` for each system settings page that was opened. */
        openedSettings: [],

        permissionState: async () =>
            ['undetermined', 'denied'].includes(notifier.mode) ? notifier.mode : 'granted',

        async requestPermission() {
            if (notifier.mode === 'undetermined') {
                notifier.mode = 'granted';
            }
        },

        canScheduleExactly: async () => notifier.mode !== 'inexact',

        async createChannel(name) {
            notifier.channelName = name;
        },

        async schedule(notification) {
            const { notificationId, timestamp } = notification;
            if (notifier.mode === 'failing') {
                throw new Error('the alarm service is unavailable');
            }
            if (timestamp <= clock.getNow().getTime()) {
                throw new Error(`timestamp=${timestamp} is not in the future`);
            }
            notifier.pending.set(notificationId, notification);
            if (notifier.pending.size > MAX_PENDING_COUNT) {
                throw new Error(`more than ${MAX_PENDING_COUNT} triggers are pending`);
            }
        },

        async cancel(notificationId) {
            notifier.pending.delete(notificationId);
            notifier.displayed.delete(notificationId);
        },

        async cancelAll() {
            notifier.pending.clear();
            notifier.displayed.clear();
        },

        listPendingIds: async () => [...notifier.pending.keys()],
        listDisplayedIds: async () => [...notifier.displayed.keys()],
        getLaunchNotificationId: async () => notifier.launchNotificationId,

        subscribe(listener) {
            foregroundListener = listener;
            const timer = setInterval(notifier.deliverDueNotifications, POLL_INTERVAL_MS);
            return () => {
                foregroundListener = null;
                clearInterval(timer);
            };
        },

        setBackgroundHandler(handler) {
            backgroundHandler = handler;
        },

        openNotificationSettings: async () => notifier.openedSettings.push('notifications'),
        openExactAlarmSettings: async () => notifier.openedSettings.push('exactAlarms'),

        /** Displays each pending notification whose time has come, one after the other. */
        async deliverDueNotifications() {
            for (const [notificationId, notification] of notifier.pending) {
                if (notification.timestamp <= clock.getNow().getTime()) {
                    notifier.pending.delete(notificationId);
                    notifier.displayed.set(notificationId, notification);
                    await emitEvent('delivered', notificationId);
                }
            }
        },

        /** The user's tap on a displayed notification. */
        async pressNotification(notificationId) {
            notifier.displayed.delete(notificationId);
            await emitEvent('pressed', notificationId);
        },
    };
    return notifier;
}
