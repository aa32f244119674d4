// A chart with its legend, and the note that says what it counts.
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ds';
import { COLOR_TOKENS, SPACING } from '../../theme/tokens';

/** Each of `series` is `{ label, color, strokeDasharray }`. */
export function ChartFrame({ series, note, children }) {
    return (
        <View style={styles.frame}>
            {children}
            <View style={styles.legend}>
                {series.map(({ label, color, strokeDasharray }) => (
                    <View key={label} style={styles.legendItem}>
                        <View style={[styles.marker, { backgroundColor: color }]}>
                            {strokeDasharray ? <View style={styles.markerGap} /> : null}
                        </View>
                        <AppText variant="secondary">{label}</AppText>
                    </View>
                ))}
            </View>
            <AppText variant="caption" align="center" style={styles.note}>
                {note}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { gap: SPACING.xs, paddingBottom: SPACING.md, paddingTop: SPACING.xs },
    legend: {
        columnGap: SPACING.lg,
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
    },
    legendItem: { alignItems: 'center', flexDirection: 'row', gap: 6 },
    marker: { alignItems: 'center', borderRadius: 2, height: 6, width: 16 },
    markerGap: { backgroundColor: COLOR_TOKENS.surface, flex: 1, width: 3 },
    note: { paddingHorizontal: SPACING.lg },
});
