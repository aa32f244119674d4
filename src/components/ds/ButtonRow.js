// Buttons of equal width, side by side.
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';

export function ButtonRow({ children }) {
    return (
        <View style={styles.row}>
            {Children.toArray(children).map((child) => (
                <View key={child.key} style={styles.cell}>
                    {child}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.sm },
    cell: { flex: 1 },
});
