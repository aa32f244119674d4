// Syncs the notifications at launch, and when a reminder or the language changes or one fires.
import { useEffect, useReducer, useState } from 'react';

import { useServices, useSettings } from '../../context/RuntimeContext';

/** Returns `{ isDenied, isInexact, error, retry }` for the latest sync. */
export function useNotificationSync(reminders, deliveredId) {
    const { syncNotifications } = useServices().reminders;
    const { locale } = useSettings();
    const [retryCount, retry] = useReducer((count) => count + 1, 0);
    const [outcome, setOutcome] = useState({});
    // `reminders` is a new array after every commit, and most commits change no reminder.
    const remindersKey = JSON.stringify(reminders);

    useEffect(() => {
        if (remindersKey !== undefined) {
            syncNotifications().then(
                ({ isPermitted, isExact }) =>
                    setOutcome({ isDenied: !isPermitted, isInexact: !isExact }),
                (error) => setOutcome({ error }),
            );
        }
    }, [deliveredId, locale, remindersKey, retryCount, syncNotifications]);

    return { ...outcome, retry };
}
