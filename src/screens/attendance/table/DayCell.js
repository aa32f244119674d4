// One worker's day. A screen holds hundreds, so it is a plain Pressable around one text.
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '../../../components/ds';
import { COLOR_TOKENS, FONT_FAMILIES, RADII, TONES } from '../../../theme/tokens';
import { CELL_SIZE } from './gridLayout';

function getCellStyle({ pressed }) {
    return pressed ? [styles.cell, styles.pressed] : styles.cell;
}

/** `content` is a result of createCellDescriber's function. */
export function DayCell({ label, content, isLocked, onPress }) {
    const { code, tone, lineCount } = content;
    return (
        <Pressable role="button" aria-label={label} style={getCellStyle} onPress={onPress}>
            <AppText
                variant="caption"
                align="center"
                tone={tone}
                numberOfLines={lineCount}
                adjustsFontSizeToFit={code.length > 3}
                style={[
                    styles.code,
                    tone && { backgroundColor: TONES[tone].tint },
                    lineCount > 1 && styles.stacked,
                    isLocked && styles.locked,
                ]}
            >
                {code}
            </AppText>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    cell: { justifyContent: 'center', paddingHorizontal: 3, width: CELL_SIZE },
    pressed: { backgroundColor: COLOR_TOKENS.pressed },
    code: {
        borderRadius: RADII.sm,
        fontFamily: FONT_FAMILIES.semibold,
        overflow: 'hidden',
        paddingVertical: 10,
    },
    locked: { backgroundColor: COLOR_TOKENS.fill },
    stacked: { borderColor: TONES.accent.text, borderWidth: 1, paddingVertical: 1 },
});
