// Assembles the app from its adapters. The entry point chooses them: see index.js.
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmationSheet, ToastHost } from './components/ds';
import { ErrorBoundary } from './components/ErrorBoundary';
import { RuntimeContext } from './context/RuntimeContext';
import { createTodayStore, watchToday } from './context/todayStore';
import { i18n } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { LedgerGate } from './screens/ledger/LedgerGate';
import { createServiceContext, createServices } from './services';
import { PAPER_THEME } from './theme/theme';

function followLocale(settingsStore) {
    const applyLocale = ({ settings }) => {
        if (settings.locale !== i18n.language) {
            i18n.changeLanguage(settings.locale);
        }
    };
    applyLocale(settingsStore.getState());
    settingsStore.subscribe(applyLocale);
}

/** Returns the root component. */
export function createApp(adapters) {
    const context = createServiceContext(adapters);
    const runtime = {
        adapters,
        services: createServices(context),
        settingsStore: context.settingsStore,
        todayStore: createTodayStore(adapters.clock),
        subscribeToCommits: context.database.subscribeToCommits,
    };
    followLocale(context.settingsStore);

    return function App() {
        useEffect(() => watchToday(runtime.todayStore, adapters.clock), []);

        return (
            <GestureHandlerRootView style={styles.root}>
                <SafeAreaProvider>
                    <RuntimeContext.Provider value={runtime}>
                        <I18nextProvider i18n={i18n}>
                            <StatusBar barStyle="dark-content" />
                            <ErrorBoundary>
                                <PaperProvider theme={PAPER_THEME}>
                                    <LedgerGate>
                                        <RootNavigator />
                                    </LedgerGate>
                                    <ConfirmationSheet />
                                </PaperProvider>
                            </ErrorBoundary>
                            <ToastHost />
                        </I18nextProvider>
                    </RuntimeContext.Provider>
                </SafeAreaProvider>
            </GestureHandlerRootView>
        );
    };
}

const styles = StyleSheet.create({
    root: { flex: 1 },
});
