// What ReminderProvider gives to Home, the list, the form and the banner.
import { createContext, useContext } from 'react';

export const ReminderContext = createContext(null);

/** Returns `{ query, sync, requestPermission, openReminder, dismissReminder }`. */
export function useReminders() {
    return useContext(ReminderContext);
}
