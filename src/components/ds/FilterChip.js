// A filter's current value. It opens a sheet.
import { StyleSheet } from 'react-native';

import { RADII, SPACING, TONES, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppText } from './AppText';
import { FeatherIcon } from './FeatherIcon';
import { PressableArea } from './PressableArea';

/** `label` names the filter for screen readers, and `text` is what the chip shows. */
export function FilterChip({ label, text, isActive, onPress }) {
    const tone = TONES[isActive ? 'accent' : 'neutral'];
    return (
        <PressableArea
            label={label === text ? label : `${label}: ${text}`}
            style={styles.target}
            contentStyle={[styles.chip, { backgroundColor: tone.tint }]}
            onPress={onPress}
        >
            <AppText variant="label" color={tone.text} numberOfLines={1} style={styles.text}>
                {text}
            </AppText>
            <FeatherIcon name="chevron-down" size={16} color={tone.text} />
        </PressableArea>
    );
}

const styles = StyleSheet.create({
    target: {
        borderRadius: RADII.control,
        flexShrink: 1,
        justifyContent: 'center',
        maxWidth: 240,
        minHeight: TOUCH_TARGET_SIZE,
    },
    chip: {
        alignItems: 'center',
        borderRadius: RADII.control,
        flexDirection: 'row',
        gap: SPACING.xs,
        minHeight: 38,
        paddingLeft: SPACING.md,
        paddingRight: SPACING.sm,
    },
    text: { flexShrink: 1 },
});
