// Runs once for each launch, after the app lock and the toast host. It draws nothing.
import { useContext, useEffect, useEffectEvent } from 'react';

import { recordNotificationEvent } from '../context/notificationStore';
import { RuntimeContext, useServices } from '../context/RuntimeContext';
import { useAsyncAction } from '../hooks/useAsyncAction';

export function LaunchTasks() {
    const { notificationStore } = useContext(RuntimeContext);
    const services = useServices();

    const purgeAction = useAsyncAction(services.reports.purgeExports, {
        failureTitleKey: 'settings.exportsNotRemoved',
    });
    const launchTapAction = useAsyncAction(services.reminders.getLaunchNotificationId, {
        failureTitleKey: 'reminders.notOpened',
        onSuccess: (notificationId) => {
            if (notificationId) {
                recordNotificationEvent(notificationStore, { type: 'pressed', notificationId });
            }
        },
    });

    const runTasks = useEffectEvent(() => {
        purgeAction.run();
        launchTapAction.run();
    });
    useEffect(() => runTasks(), []);

    return null;
}
