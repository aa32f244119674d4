// The screens that work while the ledger cannot be opened.
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { NAVIGATION_THEME } from '../../theme/theme';
import { RestoreScreen } from '../backup/RestoreScreen';
import { LedgerLockedScreen } from './LedgerLockedScreen';
import { NewLedgerScreen } from './NewLedgerScreen';

const Stack = createNativeStackNavigator();

export function LockedNavigator({ error }) {
    return (
        <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="LedgerLocked">
                    {() => <LedgerLockedScreen error={error} />}
                </Stack.Screen>
                <Stack.Screen name="Restore" component={RestoreScreen} />
                <Stack.Screen name="NewLedger" component={NewLedgerScreen} />
            </Stack.Navigator>
        </NavigationContainer>
    );
}
