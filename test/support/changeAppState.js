// Sends AppState events to the rendered app. React Native's Jest preset records the listeners.
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { flushUpdates } from './renderApp';

function listListeners() {
    const { calls, results } = AppState.addEventListener.mock;
    return calls
        .filter(
            ([eventName], index) =>
                eventName === 'change' && results[index].value.remove.mock.calls.length === 0,
        )
        .map(([, listener]) => listener);
}

export async function changeAppState(...appStates) {
    for (const appState of appStates) {
        await act(async () => listListeners().forEach((listener) => listener(appState)));
        await flushUpdates();
    }
}
