// A text action in the accent colour.
import { StyleSheet } from 'react-native';

import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppText } from './AppText';
import { PressableArea } from './PressableArea';

export function LinkButton({ label, tone = 'accent', isDisabled, style, onPress }) {
    return (
        <PressableArea
            label={label}
            isDisabled={isDisabled}
            style={[styles.link, style]}
            onPress={onPress}
        >
            <AppText variant="label" tone={tone} align="center">
                {label}
            </AppText>
        </PressableArea>
    );
}

const styles = StyleSheet.create({
    link: {
        borderRadius: RADII.sm,
        justifyContent: 'center',
        minHeight: TOUCH_TARGET_SIZE,
        minWidth: TOUCH_TARGET_SIZE,
        paddingHorizontal: SPACING.xs,
    },
});
