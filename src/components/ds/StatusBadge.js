// A coloured dot with the words that say what it means.
import { StyleSheet, View } from 'react-native';

import { TONES } from '../../theme/tokens';
import { AppText } from './AppText';

export function StatusBadge({ label, tone = 'neutral' }) {
    return (
        <View style={styles.badge}>
            <View style={[styles.dot, { backgroundColor: TONES[tone].mark }]} />
            <AppText variant="secondary" style={styles.label}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { flexDirection: 'row', gap: 6 },
    dot: { borderRadius: 4, height: 7, marginTop: 6, width: 7 },
    label: { flexShrink: 1 },
});
