// The title above a group, with an optional link.
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { LinkButton } from './LinkButton';

/** `action` is `{ label, onPress }`. */
export function SectionHeader({ title, action }) {
    return (
        <View style={[styles.header, action && styles.headerWithAction]}>
            <AppText role="heading" variant="label" style={styles.title}>
                {title}
            </AppText>
            {action ? <LinkButton {...action} /> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        alignItems: 'center',
        flexDirection: 'row',
        gap: SPACING.sm,
        minHeight: 36,
        marginTop: -SPACING.xs,
    },
    // The link's 48 dp target reaches into the gap above, so both forms are equally tall.
    headerWithAction: { marginBottom: -6, marginTop: -10 },
    title: { flex: 1, paddingLeft: SPACING.xs },
});
