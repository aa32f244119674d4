// Local notifications, on Notifee. Each is a single trigger: Notifee has no monthly repeat, and its
// other repeats ignore the start date on iOS and drift over daylight saving on Android.
import notifee, {
    AlarmType,
    AndroidImportance,
    AndroidNotificationSetting,
    AuthorizationStatus,
    EventType,
    TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { COLOR_TOKENS } from '../theme/tokens';

const CHANNEL_ID = 'reminders';
const EVENT_TYPES = { [EventType.DELIVERED]: 'delivered', [EventType.PRESS]: 'pressed' };

const PLATFORM_OPTIONS = {
    android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: COLOR_TOKENS.accent,
        pressAction: { id: 'default' },
    },
    // The open app shows its own banner.
    ios: { sound: 'default', foregroundPresentationOptions: { alert: false, banner: false } },
};

/** Returns a Notifee observer that passes deliveries and taps to `listener`. */
function createObserver(listener) {
    return async ({ type, detail }) => {
        if (type in EVENT_TYPES) {
            await listener({ type: EVENT_TYPES[type], notificationId: detail.notification.id });
        }
    };
}

export const notifier = {
    /** Resolves `granted`, `denied` or, on iOS before the first request, `undetermined`. */
    async permissionState() {
        const { authorizationStatus } = await notifee.getNotificationSettings();
        if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
            return 'undetermined';
        }
        const isDenied =
            authorizationStatus === AuthorizationStatus.DENIED ||
            (await notifee.isChannelBlocked(CHANNEL_ID));
        return isDenied ? 'denied' : 'granted';
    },

    async requestPermission() {
        await notifee.requestPermission();
    },

    /** Without the exact-alarm permission, Android drops an exact trigger and reports no error. */
    async canScheduleExactly() {
        const { android } = await notifee.getNotificationSettings();
        return android.alarm !== AndroidNotificationSetting.DISABLED;
    },

    /** Creates or renames Android's channel, which must exist before a notification fires. */
    async createChannel(name) {
        await notifee.createChannel({
            id: CHANNEL_ID,
            name,
            importance: AndroidImportance.HIGH,
            sound: 'default',
        });
    },

    /** Replaces a pending trigger with the same id. Rejects if `timestamp` has passed. */
    async schedule({ notificationId, title, body, timestamp, isExact }) {
        const alarmType = isExact
            ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
            : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
        await notifee.createTriggerNotification(
            {
                id: notificationId,
                // Android reads the title as HTML.
                title:
                    Platform.OS === 'android'
                        ? title.replace(/&/g, '&amp;').replace(/</g, '&lt;')
                        : title,
                body,
                ...PLATFORM_OPTIONS,
            },
            { type: TriggerType.TIMESTAMP, timestamp, alarmManager: { type: alarmType } },
        );
    },

    /** Removes a pending or a displayed notification. */
    cancel: (notificationId) => notifee.cancelNotification(notificationId),

    cancelAll: () => notifee.cancelAllNotifications(),

    listPendingIds: () => notifee.getTriggerNotificationIds(),

    listDisplayedIds: async () => (await notifee.getDisplayedNotifications()).map(({ id }) => id),

    /**
     * Resolves the id of the notification whose tap launched the app, or null. With scenes, iOS
     * gives Notifee no launch options, and that tap arrives only through `subscribe`.
     */
    getLaunchNotificationId: async () =>
        (await notifee.getInitialNotification())?.notification.id ?? null,

    /** Calls `listener({ type, notificationId })` in the foreground. Returns the unsubscriber. */
    subscribe: (listener) => notifee.onForegroundEvent(createObserver(listener)),

    /** Like subscribe, for the background. Android keeps the app alive until `handler` settles. */
    setBackgroundHandler: (handler) => notifee.onBackgroundEvent(createObserver(handler)),

    openNotificationSettings: () =>
        Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),

    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
};
