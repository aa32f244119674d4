// A row of FilterChips for a screen's toolbar. It scrolls sideways when they do not fit.
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../theme/tokens';

export function FilterBar({ children }) {
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.bar}
        >
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    bar: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 6 },
});
