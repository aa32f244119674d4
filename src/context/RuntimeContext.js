// Gives components the services, the adapters and the stores that createApp assembled.
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const RuntimeContext = createContext(null);

export function useServices() {
    return useContext(RuntimeContext).services;
}

/** For native views and the clock. Anything that reads or writes goes through a service. */
export function useAdapters() {
    return useContext(RuntimeContext).adapters;
}

export function useSettings() {
    return useStore(useContext(RuntimeContext).settingsStore, (state) => state.settings);
}

export function useLastSiteId() {
    return useStore(useContext(RuntimeContext).settingsStore, (state) => state.lastSiteId);
}

/** Returns the local date, and re-renders when it changes. */
export function useToday() {
    return useStore(useContext(RuntimeContext).todayStore, (state) => state.today);
}
