// Says why notifications will not come, or not on time, and links to the remedy.
import { useTranslation } from 'react-i18next';

import { InlineAlert } from '../../components/ds';
import { useServices } from '../../context/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useErrorDescriber } from '../../hooks/useErrorDescriber';
import { useReminders } from './ReminderContext';

/** Render it only if the latest sync failed, was denied or was inexact. */
export function NotificationAlert() {
    const { t } = useTranslation();
    const describeError = useErrorDescriber();
    const { openNotificationSettings, openExactAlarmSettings } = useServices().reminders;
    const { sync } = useReminders();
    const settingsAction = useAsyncAction(
        sync.isDenied ? openNotificationSettings : openExactAlarmSettings,
        { failureTitleKey: 'reminders.settingsNotOpened', onSuccess: sync.retry },
    );
    if (sync.error) {
        return (
            <InlineAlert
                tone="danger"
                title={t('reminders.notScheduled')}
                message={describeError(sync.error)}
                action={{ label: t('common.tryAgain'), onPress: sync.retry }}
            />
        );
    }
    const keyPrefix = sync.isDenied ? 'reminders.denied' : 'reminders.inexact';
    return (
        <InlineAlert
            icon={sync.isDenied ? 'bell-off' : 'clock'}
            title={t(`${keyPrefix}.title`)}
            message={t(`${keyPrefix}.message`)}
            action={{ label: t(`${keyPrefix}.action`), onPress: settingsAction.run }}
        />
    );
}
