// The base of every control: a role, a label and feedback when pressed.
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { COLOR_TOKENS } from '../../theme/tokens';

// Before Android 9, Paper's `borderless` ripple is an unbounded background that leaves the control.
const ANDROID_RIPPLE = { color: COLOR_TOKENS.pressed, foreground: true };

/** Without `label`, the text inside names the control. `contentStyle` lays out the children. */
export function PressableArea({
    role = 'button',
    label,
    isDisabled,
    style,
    contentStyle,
    children,
    onPress,
    ...props
}) {
    return (
        <TouchableRipple
            borderless
            role={role}
            aria-label={label}
            disabled={isDisabled}
            background={ANDROID_RIPPLE}
            rippleColor={COLOR_TOKENS.pressed}
            underlayColor={COLOR_TOKENS.pressed}
            style={[style, isDisabled && styles.disabled]}
            onPress={() => onPress()}
            {...props}
        >
            <View style={contentStyle}>{children}</View>
        </TouchableRipple>
    );
}

const styles = StyleSheet.create({
    disabled: { opacity: 0.4 },
});
