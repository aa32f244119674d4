// Keeps the reminders and their notifications current while the ledger is open.
import { useContext, useEffect } from 'react';
import { useStore } from 'zustand';

import { RuntimeContext, useAdapters, useServices } from '../../context/RuntimeContext';
import { useAppStateListener } from '../../hooks/useAppStateListener';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { ReminderBanner } from './ReminderBanner';
import { ReminderContext } from './ReminderContext';
import { useNotificationSync } from './useNotificationSync';
import { useReminderNavigation } from './useReminderNavigation';

// setTimeout fires at once if its delay exceeds 2^31 ms, which is 25 days.
const MAX_TIMER_DELAY_MS = 3_600_000;

/** Reloads when the next reminder's time comes, with or without the notification permission. */
function useReminderQuery(deliveredId) {
    const { clock } = useAdapters();
    const query = useAsyncQuery(useServices().reminders.listReminders, [deliveredId], {
        keepsPreviousData: true,
    });
    const { data: reminders, reload } = query;

    useEffect(() => {
        const nextAt = reminders?.[0]?.nextAt;
        if (!nextAt) {
            return undefined;
        }
        const timer = setTimeout(reload, Math.min(nextAt - clock.getNow(), MAX_TIMER_DELAY_MS));
        return () => clearTimeout(timer);
    }, [clock, reload, reminders]);

    return query;
}

export function ReminderProvider({ navigationRef, children }) {
    const { notificationStore } = useContext(RuntimeContext);
    const deliveredId = useStore(notificationStore, (state) => state.deliveredId);
    const query = useReminderQuery(deliveredId);
    const sync = useNotificationSync(query.data, deliveredId);
    const { openReminder, dismissReminder } = useReminderNavigation(navigationRef);
    const permissionAction = useAsyncAction(useServices().reminders.requestNotificationPermission, {
        failureTitleKey: 'reminders.permissionNotRequested',
        onSuccess: sync.retry,
    });

    useAppStateListener((appState) => {
        if (appState === 'active') {
            query.reload();
            sync.retry();
        }
    });

    const requestPermission = permissionAction.run;
    return (
        <ReminderContext.Provider
            value={{ query, sync, requestPermission, openReminder, dismissReminder }}
        >
            {children}
            <ReminderBanner />
        </ReminderContext.Provider>
    );
}
