// Loads data for a screen, and reloads it on focus, after each commit and when the date changes.
import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useRef, useState } from 'react';

import { RuntimeContext, useToday } from '../context/RuntimeContext';

/**
 * Calls `load(...args)`, and again when the JSON of `args` changes. Returns
 * `{ data, error, isLoading, reload }`. `data` belongs to the current `args`, so a screen never
 * shows one month's figures under another's title, unless `keepsPreviousData` is set.
 */
export function useAsyncQuery(load, args = [], { isEnabled = true, keepsPreviousData } = {}) {
    const { subscribeToCommits } = useContext(RuntimeContext);
    // Undefined inside a bottom sheet, which renders outside the navigator.
    const navigation = useContext(NavigationContext);
    const today = useToday();
    const key = JSON.stringify(args);
    const [result, setResult] = useState({});
    const latestLoad = useRef(null);
    const requestNumber = useRef(0);

    useEffect(() => {
        latestLoad.current = () => load(...args);
    });

    const reload = useCallback(async () => {
        requestNumber.current += 1;
        const startedNumber = requestNumber.current;
        let outcome;
        try {
            outcome = { data: await latestLoad.current() };
        } catch (error) {
            outcome = { error };
        }
        if (startedNumber === requestNumber.current) {
            setResult({ ...outcome, key });
        }
    }, [key]);

    useEffect(() => {
        if (!isEnabled) {
            return undefined;
        }
        // A covered screen waits for its focus, and then loads only if it missed a commit.
        let isStale = false;
        const reloadIfVisible = () => {
            isStale = navigation ? !navigation.isFocused() : false;
            if (!isStale) {
                reload();
            }
        };
        reload();
        const unsubscribeFromCommits = subscribeToCommits(reloadIfVisible);
        const unsubscribeFromFocus = navigation?.addListener('focus', () => {
            if (isStale) {
                reloadIfVisible();
            }
        });
        return () => {
            requestNumber.current += 1;
            unsubscribeFromCommits();
            unsubscribeFromFocus?.();
        };
    }, [isEnabled, navigation, reload, subscribeToCommits, today]);

    const isCurrent = isEnabled && result.key === key;
    return {
        data: isCurrent || keepsPreviousData ? result.data : undefined,
        error: isCurrent ? result.error : undefined,
        isLoading: isEnabled && !isCurrent,
        reload,
    };
}
