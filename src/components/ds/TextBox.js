// The framed text input. Forms use it through FormTextInput and FormNumberInput.
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import {
    COLOR_TOKENS,
    INPUT_STYLE,
    INPUT_TEXT_STYLE,
    MAX_FONT_SCALE,
    SPACING,
    TONES,
    TOUCH_TARGET_SIZE,
} from '../../theme/tokens';

/** `leading` and `trailing` are elements. `style` is the input's; other props go to TextInput. */
export function TextBox({ label, hasError, leading, trailing, style, onFocus, onBlur, ...props }) {
    const [isFocused, setIsFocused] = useState(false);
    return (
        <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
            {leading ? <View style={styles.leading}>{leading}</View> : null}
            <TextInput
                aria-label={label}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                placeholderTextColor={COLOR_TOKENS.textMuted}
                cursorColor={COLOR_TOKENS.accent}
                style={[
                    styles.input,
                    leading && styles.afterLeading,
                    props.multiline && styles.multiline,
                    style,
                ]}
                onFocus={(event) => {
                    setIsFocused(true);
                    onFocus?.(event);
                }}
                onBlur={(event) => {
                    setIsFocused(false);
                    onBlur?.(event);
                }}
                {...props}
            />
            {trailing}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { ...INPUT_STYLE, alignItems: 'center', flexDirection: 'row' },
    focused: { borderColor: COLOR_TOKENS.accent },
    invalid: { borderColor: TONES.danger.text },
    leading: { paddingLeft: SPACING.md },
    input: {
        ...INPUT_TEXT_STYLE,
        flex: 1,
        minHeight: TOUCH_TARGET_SIZE,
        minWidth: 0,
        outlineStyle: 'solid',
        outlineWidth: 0,
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.sm,
    },
    afterLeading: { paddingLeft: SPACING.sm },
    multiline: {
        maxHeight: 220,
        minHeight: 80,
        paddingVertical: SPACING.md,
        textAlignVertical: 'top',
    },
});
