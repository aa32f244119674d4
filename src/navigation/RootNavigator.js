// The one native stack. Each feature lists its screens in its own routes.js.
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ANALYTICS_ROUTES } from '../screens/analytics/routes';
import { ATTENDANCE_ROUTES } from '../screens/attendance/routes';
import { BACKUP_ROUTES } from '../screens/backup/routes';
import { CASH_ROUTES } from '../screens/cash/routes';
import { EARNINGS_ROUTES } from '../screens/earnings/routes';
import { HISTORY_ROUTES } from '../screens/history/routes';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ReminderProvider } from '../screens/reminders/ReminderProvider';
import { REMINDER_ROUTES } from '../screens/reminders/routes';
import { REPORT_ROUTES } from '../screens/reports/routes';
import { SETTINGS_ROUTES } from '../screens/settings/routes';
import { SITE_ROUTES } from '../screens/sites/routes';
import { WORKER_ROUTES } from '../screens/workers/routes';
import { NAVIGATION_THEME } from '../theme/theme';

const Stack = createNativeStackNavigator();

const ROUTES = {
    Home: HomeScreen,
    ...SITE_ROUTES,
    ...WORKER_ROUTES,
    ...ATTENDANCE_ROUTES,
    ...CASH_ROUTES,
    ...EARNINGS_ROUTES,
    ...HISTORY_ROUTES,
    ...REPORT_ROUTES,
    ...ANALYTICS_ROUTES,
    ...REMINDER_ROUTES,
    ...SETTINGS_ROUTES,
    ...BACKUP_ROUTES,
};

// ScreenLayout draws the header, so that it is the same on both platforms.
const SCREEN_OPTIONS = { headerShown: false };

export function RootNavigator() {
    const navigationRef = useNavigationContainerRef();
    return (
        <ReminderProvider navigationRef={navigationRef}>
            <NavigationContainer
                ref={navigationRef}
                theme={NAVIGATION_THEME}
                documentTitle={{ enabled: false }}
            >
                <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
                    {Object.entries(ROUTES).map(([name, component]) => (
                        <Stack.Screen key={name} name={name} component={component} />
                    ))}
                </Stack.Navigator>
            </NavigationContainer>
        </ReminderProvider>
    );
}
