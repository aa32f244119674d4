// Counts the open bottom sheets. A screen pushed while one is open would appear beneath it.
import { useEffect } from 'react';
import { create } from 'zustand';

const useSheetStore = create(() => ({ openCount: 0 }));

function addToOpenCount(difference) {
    useSheetStore.setState(({ openCount }) => ({ openCount: openCount + difference }));
}

/** Counts the calling sheet while it is mounted. */
export function useSheetRegistration() {
    useEffect(() => {
        addToOpenCount(1);
        return () => addToOpenCount(-1);
    }, []);
}

export function useHasOpenSheet() {
    return useSheetStore(({ openCount }) => openCount > 0);
}
