// Previous and next buttons around a day or a month.
import { StyleSheet, View } from 'react-native';

import { COLOR_TOKENS, RADII, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconAction } from './IconAction';
import { PressableArea } from './PressableArea';

/** `previous` and `next` are `{ label, isDisabled, onPress }`. `onPress` makes the title a button. */
export function DateStepper({ title, caption, previous, next, onPress }) {
    const text = (
        <>
            <AppText variant="strong" align="center">
                {title}
            </AppText>
            {caption ? (
                <AppText isNumeric variant="secondary" align="center">
                    {caption}
                </AppText>
            ) : null}
        </>
    );
    return (
        <View style={styles.stepper}>
            <IconAction
                icon="chevron-left"
                size={20}
                color={COLOR_TOKENS.textSecondary}
                {...previous}
            />
            {onPress ? (
                <PressableArea style={styles.title} onPress={onPress}>
                    {text}
                </PressableArea>
            ) : (
                <View style={styles.title}>{text}</View>
            )}
            <IconAction
                icon="chevron-right"
                size={20}
                color={COLOR_TOKENS.textSecondary}
                {...next}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    stepper: { alignItems: 'center', flexDirection: 'row', paddingHorizontal: SPACING.xs },
    title: {
        borderRadius: RADII.sm,
        flex: 1,
        justifyContent: 'center',
        minHeight: TOUCH_TARGET_SIZE,
    },
});
