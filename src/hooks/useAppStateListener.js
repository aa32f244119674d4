// Calls `listener(appState)` when the app becomes active, inactive or goes to the background.
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

export function useAppStateListener(listener) {
    const onChange = useEffectEvent(listener);
    useEffect(() => {
        const subscription = AppState.addEventListener('change', (appState) => onChange(appState));
        return () => subscription.remove();
    }, []);
}
