// Holds today's date, which changes at midnight and on return to the foreground.
import { startOfDay } from 'date-fns/startOfDay';
import { addDays } from 'date-fns/addDays';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { getToday } from '../domain/dates';

export function createTodayStore(clock) {
    return createStore(() => ({ today: getToday(clock) }));
}

/** Keeps `todayStore` current. Returns the function that stops it. */
export function watchToday(todayStore, clock) {
    let midnightTimer;
    function updateToday() {
        const now = clock.getNow();
        todayStore.setState({ today: getToday(clock) });
        clearTimeout(midnightTimer);
        midnightTimer = setTimeout(updateToday, startOfDay(addDays(now, 1)) - now);
    }
    updateToday();
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
        clearTimeout(midnightTimer);
        subscription.remove();
    };
}
