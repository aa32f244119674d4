// A labelled button. Its label wraps, so an amount in it is never cut off.
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { COLOR_TOKENS, RADII, SPACING, TONES, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppText } from './AppText';
import { FeatherIcon } from './FeatherIcon';
import { PressableArea } from './PressableArea';

const { accent, borderStrong, surface, text, textOnAccent } = COLOR_TOKENS;
const VARIANTS = {
    primary: { color: textOnAccent, backgroundColor: accent, borderColor: accent },
    secondary: { color: text, backgroundColor: surface, borderColor: borderStrong },
    destructive: {
        color: textOnAccent,
        backgroundColor: TONES.danger.text,
        borderColor: TONES.danger.text,
    },
    destructiveOutline: {
        color: TONES.danger.text,
        backgroundColor: surface,
        borderColor: TONES.danger.outline,
    },
};

export function ActionButton({
    label,
    icon,
    variant = 'primary',
    isBusy,
    isDisabled,
    style,
    onPress,
}) {
    const { color, ...frameColors } = VARIANTS[variant];
    return (
        <PressableArea
            label={label}
            aria-busy={Boolean(isBusy)}
            isDisabled={isDisabled}
            style={[styles.button, frameColors, style]}
            contentStyle={styles.content}
            onPress={onPress}
        >
            {isBusy ? <ActivityIndicator aria-hidden size={16} color={color} /> : null}
            {icon && !isBusy ? <FeatherIcon name={icon} color={color} /> : null}
            <AppText variant="strong" color={color} align="center" style={styles.label}>
                {label}
            </AppText>
        </PressableArea>
    );
}

const styles = StyleSheet.create({
    button: {
        borderRadius: RADII.control,
        borderWidth: 1,
        justifyContent: 'center',
        minHeight: TOUCH_TARGET_SIZE + 2,
    },
    content: {
        alignItems: 'center',
        flexDirection: 'row',
        gap: SPACING.sm,
        justifyContent: 'center',
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.sm,
    },
    label: { flexShrink: 1 },
});
