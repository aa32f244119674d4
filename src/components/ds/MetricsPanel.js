// A strip of figures with labels. Figures that do not fit move to a second line, whole.
import { StyleSheet, View } from 'react-native';

import { COLOR_TOKENS, GROUP_STYLE, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';

/** Each metric is `{ label, value, tone }`; a missing value shows a dash. */
export function MetricsPanel({ metrics, isFramed = true }) {
    return (
        <View style={isFramed ? GROUP_STYLE : styles.clip}>
            <View style={styles.strip}>
                {metrics.map(({ label, value, tone }) => (
                    <View key={label} accessible style={styles.metric}>
                        <AppText isNumeric variant="strong" tone={tone}>
                            {value ?? '—'}
                        </AppText>
                        <AppText variant="caption">{label}</AppText>
                    </View>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    clip: { overflow: 'hidden' },
    // The negative margin hides the divider at the start of each line.
    strip: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        marginLeft: -1,
        paddingVertical: SPACING.md,
        rowGap: SPACING.md,
    },
    metric: {
        alignItems: 'center',
        borderLeftColor: COLOR_TOKENS.border,
        borderLeftWidth: 1,
        flexGrow: 1,
        paddingHorizontal: 6,
    },
});
