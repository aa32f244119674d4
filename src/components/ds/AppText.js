// All text in the app.
import { StyleSheet, Text } from 'react-native';

import { COLOR_TOKENS, MAX_FONT_SCALE, TEXT_VARIANTS, TONES } from '../../theme/tokens';

const SECONDARY_VARIANTS = ['label', 'secondary', 'caption'];

/** `variant` is a key of TEXT_VARIANTS and `tone` of TONES. `isNumeric` sets tabular figures. */
export function AppText({ variant = 'body', tone, color, align, isNumeric, style, ...props }) {
    const defaultColor = SECONDARY_VARIANTS.includes(variant)
        ? COLOR_TOKENS.textSecondary
        : COLOR_TOKENS.text;
    return (
        <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[
                TEXT_VARIANTS[variant],
                { color: color ?? TONES[tone]?.text ?? defaultColor },
                align && { textAlign: align },
                isNumeric && styles.numeric,
                style,
            ]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    numeric: { fontVariant: ['tabular-nums'] },
});
