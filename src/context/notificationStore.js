// The notifier's latest events. A tap waits here until the app is unlocked and can navigate.
import { createStore } from 'zustand/vanilla';

export function createNotificationStore() {
    return createStore(() => ({ pressedId: null, deliveredId: null }));
}

/** `type` is `pressed` or `delivered`. */
export function recordNotificationEvent(notificationStore, { type, notificationId }) {
    notificationStore.setState(
        type === 'pressed' ? { pressedId: notificationId } : { deliveredId: notificationId },
    );
}
