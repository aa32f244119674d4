// Opens a reminder's screen, for a tap on its notification or inside the app.
import { StackActions } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { RuntimeContext, useServices } from '../../context/RuntimeContext';
import { useHasOpenSheet } from '../../context/sheetStore';
import { createNotificationId } from '../../domain/reminder';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsAppLocked } from '../appLock/AppLockContext';
import { getLinkedRoute } from './linkedRoute';

function getDueNotificationId({ id, dueAt }) {
    return createNotificationId(id, dueAt);
}

/** Returns `openReminder` and `dismissReminder`, which both take a due reminder. */
export function useReminderNavigation(navigationRef) {
    const { notificationStore } = useContext(RuntimeContext);
    const { acknowledgeNotification } = useServices().reminders;
    const pressedId = useStore(notificationStore, (state) => state.pressedId);
    const isLocked = useIsAppLocked();
    const hasOpenSheet = useHasOpenSheet();

    function showLinkedScreen(reminder) {
        if (!reminder) {
            return;
        }
        const { name, params } = getLinkedRoute(reminder);
        const isShown = !params && navigationRef.getCurrentRoute().name === name;
        if (!isShown) {
            // `navigate` would reuse a current screen of that name, with the form that it holds.
            navigationRef.dispatch(StackActions.push(name, params));
        }
    }

    const openAction = useAsyncAction(acknowledgeNotification, {
        failureTitleKey: 'reminders.notOpened',
        onSuccess: showLinkedScreen,
    });
    const dismissAction = useAsyncAction(acknowledgeNotification);
    const openNotification = useEffectEvent(openAction.run);

    useEffect(() => {
        if (pressedId && !isLocked && !hasOpenSheet) {
            notificationStore.setState({ pressedId: null });
            openNotification(pressedId);
        }
    }, [hasOpenSheet, isLocked, notificationStore, pressedId]);

    return {
        openReminder: (reminder) => openAction.run(getDueNotificationId(reminder)),
        dismissReminder: (reminder) => dismissAction.run(getDueNotificationId(reminder)),
    };
}
