const NOTIFICATION = {
    notificationId: 'reminder@1',
    title: 'Order concrete',
    body: 'Tap to open Kalfa.',
    timestamp: new Date('2099-01-01T09:00').getTime(),
    isExact: true,
};
const NATIVE_METHOD_NAMES = [
    'addListener',
    'removeListeners',
    'cancelAllNotifications',
    'cancelAllNotificationsWithIds',
    'createChannel',
    'createTriggerNotification',
    'getDisplayedNotifications',
    'getInitialNotification',
    'getNotificationSettings',
    'getTriggerNotificationIds',
    'isChannelBlocked',
    'openAlarmPermissionSettings',
    'openNotificationSettings',
    'requestPermission',
];

/** Loads the adapter and the real Notifee, which reads the platform while it loads. */
function loadNotifier(platform) {
    jest.resetModules();
    const reactNative = require('react-native');
    const native = Object.fromEntries(
        NATIVE_METHOD_NAMES.map((name) => [name, jest.fn().mockResolvedValue(null)]),
    );
    reactNative.Platform.OS = platform;
    reactNative.NativeModules.NotifeeApiModule = { ...native, ANDROID_API_LEVEL: 34 };
    const registerHeadlessTask = jest.spyOn(reactNative.AppRegistry, 'registerHeadlessTask');
    const { notifier } = require('./notifier');
    const { DeviceEventEmitter, Linking } = reactNative;
    const notifee = require('@notifee/react-native');
    return { notifier, native, notifee, registerHeadlessTask, DeviceEventEmitter, Linking };
}

describe('permissions', () => {
    it.each([
        ['NOT_DETERMINED', 'undetermined'],
        ['DENIED', 'denied'],
        ['AUTHORIZED', 'granted'],
        ['PROVISIONAL', 'granted'],
    ])('reports %s as %s', async (statusName, expectedState) => {
        const { notifier, native, notifee } = loadNotifier('ios');
        const authorizationStatus = notifee.AuthorizationStatus[statusName];
        native.getNotificationSettings.mockResolvedValue({ authorizationStatus });

        expect(await notifier.permissionState()).toBe(expectedState);
    });

    it('reports a blocked Android channel as denied', async () => {
        const { notifier, native } = loadNotifier('android');
        native.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1 });
        native.isChannelBlocked.mockResolvedValue(true);

        expect(await notifier.permissionState()).toBe('denied');
    });

    it.each([
        ['ENABLED', true],
        ['NOT_SUPPORTED', true],
        ['DISABLED', false],
    ])('reads the alarm setting %s as exact=%s', async (settingName, isExact) => {
        const { notifier, native, notifee } = loadNotifier('android');
        const alarm = notifee.AndroidNotificationSetting[settingName];
        native.getNotificationSettings.mockResolvedValue({ android: { alarm } });

        expect(await notifier.canScheduleExactly()).toBe(isExact);
    });

    it('resolves when the user refuses the request', async () => {
        const { notifier, native } = loadNotifier('android');
        native.requestPermission.mockResolvedValue({ authorizationStatus: 0 });

        await expect(notifier.requestPermission()).resolves.toBeUndefined();
    });

    it.each([
        ['openNotificationSettings', 'openNotificationSettings'],
        ['openExactAlarmSettings', 'openAlarmPermissionSettings'],
    ])('%s opens the Android settings page', async (methodName, nativeMethodName) => {
        const { notifier, native } = loadNotifier('android');

        await notifier[methodName]();

        expect(native[nativeMethodName]).toHaveBeenCalledTimes(1);
    });

    it('opens the app’s own settings page on iOS, where Notifee opens none', async () => {
        const { notifier, Linking } = loadNotifier('ios');

        await notifier.openNotificationSettings();

        expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    });
});

describe('schedule', () => {
    async function scheduleOn(platform, values) {
        const { notifier, native, notifee } = loadNotifier(platform);
        await notifier.createChannel('Reminders');
        await notifier.schedule({ ...NOTIFICATION, ...values });
        const [notification, trigger] = native.createTriggerNotification.mock.lastCall;
        return { native, notifee, notification, trigger };
    }

    it('gives an Android notification its channel, small icon and press action', async () => {
        const { native, notification } = await scheduleOn('android');

        expect(notification.android).toMatchObject({
            channelId: native.createChannel.mock.lastCall[0].id,
            smallIcon: 'ic_notification',
            pressAction: { id: 'default' },
        });
    });

    it.each([
        [true, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
        [false, 'SET_AND_ALLOW_WHILE_IDLE'],
    ])('with isExact=%s sets one alarm of type %s', async (isExact, alarmTypeName) => {
        const { notifee, trigger } = await scheduleOn('android', { isExact });

        expect(trigger).toMatchObject({
            timestamp: NOTIFICATION.timestamp,
            repeatFrequency: notifee.RepeatFrequency.NONE,
            alarmManager: { type: notifee.AlarmType[alarmTypeName] },
        });
    });

    it.each([
        ['android', '&lt;b>Ali&lt;/b> &amp; Cem'],
        ['ios', '<b>Ali</b> & Cem'],
    ])('keeps markup in a title as text on %s', async (platform, expectedTitle) => {
        const { notification } = await scheduleOn(platform, { title: '<b>Ali</b> & Cem' });

        expect(notification.title).toBe(expectedTitle);
    });

    it('rejects a past timestamp', async () => {
        await expect(scheduleOn('ios', { timestamp: 1 })).rejects.toThrow('must be in the future');
    });

    it('rejects when the native module fails', async () => {
        const { notifier, native } = loadNotifier('android');
        native.createTriggerNotification.mockRejectedValue(new Error('alarm limit reached'));

        await expect(notifier.schedule(NOTIFICATION)).rejects.toThrow('alarm limit reached');
    });
});

describe('existing notifications', () => {
    it('cancels one by its id', async () => {
        const { notifier, native } = loadNotifier('android');

        await notifier.cancel('reminder@1');

        expect(native.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual(['reminder@1']);
    });

    it('lists the displayed ids', async () => {
        const { notifier, native } = loadNotifier('ios');
        native.getDisplayedNotifications.mockResolvedValue([{ id: 'reminder@1' }]);

        expect(await notifier.listDisplayedIds()).toEqual(['reminder@1']);
    });

    it.each([
        [{ notification: { id: 'reminder@1' } }, 'reminder@1'],
        [null, null],
    ])('reads the initial notification %j as %s', async (initialNotification, expectedId) => {
        const { notifier, native } = loadNotifier('android');
        native.getInitialNotification.mockResolvedValue(initialNotification);

        expect(await notifier.getLaunchNotificationId()).toBe(expectedId);
    });
});

describe('events', () => {
    const EVENT_NAME = 'app.notifee.notification-event';
    const detail = { notification: { id: 'reminder@1' } };

    it('passes on deliveries and taps, and no other foreground event', () => {
        const { notifier, notifee, DeviceEventEmitter } = loadNotifier('ios');
        const listener = jest.fn();
        notifier.subscribe(listener);

        for (const typeName of ['TRIGGER_NOTIFICATION_CREATED', 'DELIVERED', 'PRESS']) {
            DeviceEventEmitter.emit(EVENT_NAME, { type: notifee.EventType[typeName], detail });
        }

        expect(listener.mock.calls.flat()).toEqual([
            { type: 'delivered', notificationId: 'reminder@1' },
            { type: 'pressed', notificationId: 'reminder@1' },
        ]);
    });

    it('settles Android’s background task with the handler', async () => {
        const { notifier, notifee, registerHeadlessTask } = loadNotifier('android');
        notifier.setBackgroundHandler(() => Promise.reject(new Error('keychain unreachable')));
        const [, getTask] = registerHeadlessTask.mock.calls.find(([name]) => name === EVENT_NAME);

        const task = getTask()({ type: notifee.EventType.DELIVERED, detail });

        await expect(task).rejects.toThrow('keychain unreachable');
    });
});
