// Hides the screens from screen readers while a bottom sheet is open. Paper's Modal does not.
import { StyleSheet, View } from 'react-native';

import { useHasOpenSheet } from '../context/sheetStore';

export function SheetBackground({ children }) {
    const hasOpenSheet = useHasOpenSheet();
    return (
        <View
            collapsable={false}
            accessibilityElementsHidden={hasOpenSheet}
            importantForAccessibility={hasOpenSheet ? 'no-hide-descendants' : 'auto'}
            style={styles.fill}
        >
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
