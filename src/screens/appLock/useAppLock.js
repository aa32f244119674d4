// Decides when the app is locked, and shows the phone's prompt once for each time that it locks.
import { useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import {
    RuntimeContext,
    useAdapters,
    useServices,
    useSettings,
} from '../../context/RuntimeContext';
import { useAppStateListener } from '../../hooks/useAppStateListener';
import { useAsyncAction } from '../../hooks/useAsyncAction';

/** A share sheet leads into another app, where the user may stay. After this long, Kalfa locks. */
const SYSTEM_UI_TIMEOUT_MS = 60_000;

/** The settings must be loaded before the first render. */
export function useAppLock() {
    const { consumeSystemUiCall } = useContext(RuntimeContext);
    const { clock } = useAdapters();
    const { authenticateOwner, setAppLockEnabled } = useServices().appLock;
    const { lockEnabled } = useSettings();
    const [appState, setAppState] = useState(AppState.currentState);
    const [isLocked, setIsLocked] = useState(lockEnabled);
    const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!lockEnabled);
    const [error, setError] = useState(null);
    const isPromptPending = useRef(lockEnabled);
    const systemUiOpenedAt = useRef(null);
    const isActive = appState !== 'background' && appState !== 'inactive';

    function lock() {
        if (lockEnabled) {
            isPromptPending.current = true;
            setIsLocked(true);
        }
    }

    function unlockIfAuthenticated(isAuthenticated) {
        setError(null);
        if (isAuthenticated) {
            // The time spent at the passcode prompt does not count towards the timeout.
            systemUiOpenedAt.current &&= clock.getNow();
            setIsLocked(false);
            setHasBeenUnlocked(true);
        }
    }

    const actionOptions = { onSuccess: unlockIfAuthenticated, onError: setError };
    const unlockAction = useAsyncAction(authenticateOwner, actionOptions);
    const turnOffAction = useAsyncAction(() => setAppLockEnabled(false), actionOptions);

    useAppStateListener((nextAppState) => {
        setAppState(nextAppState);
        if (nextAppState === 'background') {
            if (consumeSystemUiCall()) {
                systemUiOpenedAt.current = clock.getNow();
            } else {
                lock();
            }
        } else if (nextAppState === 'active' && systemUiOpenedAt.current) {
            if (Math.abs(clock.getNow() - systemUiOpenedAt.current) > SYSTEM_UI_TIMEOUT_MS) {
                lock();
            }
            systemUiOpenedAt.current = null;
        }
    });

    // At launch the app can become active between the first render and the subscription above.
    useEffect(() => setAppState(AppState.currentState), []);

    const showPendingPrompt = useEffectEvent(() => {
        if (isPromptPending.current) {
            isPromptPending.current = false;
            unlockAction.run();
        }
    });

    useEffect(() => {
        if (isLocked && isActive) {
            showPendingPrompt();
        }
    }, [isActive, isLocked]);

    return {
        isLocked,
        hasBeenUnlocked,
        /** iOS takes the app switcher's picture after the app becomes inactive. */
        isCovered: lockEnabled && !isActive,
        error,
        unlock: unlockAction.run,
        turnOff: turnOffAction.run,
    };
}
