// Assembles the app from its adapters. The entry point chooses them: see index.js.
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmationSheet, ToastHost } from './components/ds';
import { ErrorBoundary } from './components/ErrorBoundary';
import { SheetBackground } from './components/SheetBackground';
import { createNotificationStore, recordNotificationEvent } from './context/notificationStore';
import { RuntimeContext } from './context/RuntimeContext';
import { createTodayStore, watchToday } from './context/todayStore';
import { i18n } from './i18n';
import { LaunchTasks } from './navigation/LaunchTasks';
import { RootNavigator } from './navigation/RootNavigator';
import { AppLockGate } from './screens/appLock/AppLockGate';
import { trackSystemUi } from './screens/appLock/systemUi';
import { LedgerGate } from './screens/ledger/LedgerGate';
import { createServiceContext, createServices } from './services';
import { PAPER_THEME } from './theme/theme';
import { COLOR_TOKENS } from './theme/tokens';

function followLocale(settingsStore) {
    const applyLocale = ({ settings }) => {
        if (settings.locale !== i18n.language) {
            i18n.changeLanguage(settings.locale);
        }
    };
    applyLocale(settingsStore.getState());
    settingsStore.subscribe(applyLocale);
}

function handleBackgroundNotifications({ adapters, services, notificationStore }) {
    adapters.notifier.setBackgroundHandler(async (event) => {
        recordNotificationEvent(notificationStore, event);
        if (event.type === 'delivered') {
            await services.reminders.syncNotificationsInBackground();
        }
    });
}

function watchNotifications({ adapters, notificationStore }) {
    adapters.notifier.subscribe((event) => recordNotificationEvent(notificationStore, event));
}

/**
 * Returns the root component. Call it at the top level of the entry point: it sets the notifier's
 * background handler, which Android runs without rendering anything.
 */
export function createApp(adapters) {
    const { trackedAdapters, consumeSystemUiCall } = trackSystemUi(adapters);
    const context = createServiceContext(trackedAdapters);
    const runtime = {
        adapters,
        services: createServices(context),
        settingsStore: context.settingsStore,
        todayStore: createTodayStore(adapters.clock),
        notificationStore: createNotificationStore(),
        consumeSystemUiCall,
        subscribeToCommits: context.database.subscribeToCommits,
    };
    followLocale(context.settingsStore);
    handleBackgroundNotifications(runtime);
    // iOS sends the tap that launched the app one second after Notifee loads, rendered or not.
    watchNotifications(runtime);

    return function App() {
        useEffect(() => watchToday(runtime.todayStore, adapters.clock), []);

        return (
            <GestureHandlerRootView style={styles.root}>
                <SafeAreaProvider>
                    <RuntimeContext.Provider value={runtime}>
                        <I18nextProvider i18n={i18n}>
                            <StatusBar barStyle="dark-content" />
                            <AppLockGate>
                                <ErrorBoundary>
                                    <PaperProvider theme={PAPER_THEME}>
                                        <SheetBackground>
                                            <LedgerGate>
                                                <RootNavigator />
                                            </LedgerGate>
                                        </SheetBackground>
                                        <ConfirmationSheet />
                                    </PaperProvider>
                                </ErrorBoundary>
                                <ToastHost />
                                <LaunchTasks />
                            </AppLockGate>
                        </I18nextProvider>
                    </RuntimeContext.Provider>
                </SafeAreaProvider>
            </GestureHandlerRootView>
        );
    };
}

const styles = StyleSheet.create({
    root: { backgroundColor: COLOR_TOKENS.page, flex: 1 },
});
