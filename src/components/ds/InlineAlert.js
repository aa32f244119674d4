// A tinted message inside a screen.
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, TONES } from '../../theme/tokens';
import { AppText } from './AppText';
import { FeatherIcon } from './FeatherIcon';
import { LinkButton } from './LinkButton';

const DEFAULT_ICONS = {
    danger: 'alert-circle',
    success: 'check-circle',
    warning: 'alert-triangle',
};

/** `action` is `{ label, onPress }`. */
export function InlineAlert({ tone = 'warning', icon, title, message, action }) {
    const { text, tint, outline } = TONES[tone];
    return (
        <View
            role="alert"
            aria-live="polite"
            // Flattened, the live region would have no native children.
            collapsable={false}
            style={[styles.alert, { backgroundColor: tint, borderColor: outline }]}
        >
            <FeatherIcon name={icon ?? DEFAULT_ICONS[tone] ?? 'info'} color={text} />
            <View style={styles.body}>
                {title ? (
                    <AppText variant="label" tone={tone}>
                        {title}
                    </AppText>
                ) : null}
                {message ? (
                    <AppText variant="secondary" tone={tone}>
                        {message}
                    </AppText>
                ) : null}
                {action ? <LinkButton style={styles.action} {...action} /> : null}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    alert: {
        borderRadius: RADII.group,
        borderWidth: 1,
        flexDirection: 'row',
        gap: 10,
        padding: SPACING.md,
    },
    body: { flex: 1, gap: 2 },
    action: {
        alignSelf: 'flex-start',
        marginBottom: -SPACING.md,
        marginLeft: -SPACING.xs,
        marginTop: -SPACING.sm,
    },
});
