// One choice out of a few, as a row of segments. Segments that do not fit move to a second line.
import { StyleSheet, View } from 'react-native';

import {
    COLOR_TOKENS,
    FONT_FAMILIES,
    RADII,
    SPACING,
    TONES,
    TOUCH_TARGET_SIZE,
} from '../../theme/tokens';
import { AppText } from './AppText';
import { PressableArea } from './PressableArea';

/** Each option is `{ value, label, tone, accessibilityLabel }`. `isGrid` makes two columns. */
export function SegmentedChoice({ label, options, value, isGrid, onChange }) {
    return (
        <View role="radiogroup" aria-label={label} style={styles.row}>
            {options.map((option) => {
                const isSelected = option.value === value;
                const tone = TONES[option.tone ?? 'accent'];
                return (
                    <PressableArea
                        key={option.value}
                        role="radio"
                        label={option.accessibilityLabel ?? option.label}
                        aria-checked={isSelected}
                        style={[
                            styles.segment,
                            isGrid && styles.gridSegment,
                            isSelected && { backgroundColor: tone.tint, borderColor: tone.text },
                        ]}
                        onPress={() => onChange(option.value)}
                    >
                        <AppText
                            variant="label"
                            align="center"
                            color={isSelected ? tone.text : undefined}
                            style={!isSelected && styles.unselectedLabel}
                        >
                            {option.label}
                        </AppText>
                    </PressableArea>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
    segment: {
        backgroundColor: COLOR_TOKENS.fill,
        borderColor: COLOR_TOKENS.fill,
        borderRadius: RADII.sm,
        borderWidth: 1.5,
        flexGrow: 1,
        justifyContent: 'center',
        minHeight: TOUCH_TARGET_SIZE,
        minWidth: TOUCH_TARGET_SIZE,
        paddingHorizontal: SPACING.xs,
    },
    gridSegment: { flexBasis: '45%' },
    unselectedLabel: { fontFamily: FONT_FAMILIES.medium },
});
