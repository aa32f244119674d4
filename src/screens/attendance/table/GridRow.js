// One line of the grid: day cells between a name and a total that stay in view.
import { Animated, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ds';
import { COLOR_TOKENS } from '../../../theme/tokens';
import { CELL_SIZE, ROW_HEIGHT, TOTAL_WIDTH } from './gridLayout';

/** `pinnedStyles` positions the `name` element and the `total` text; see AttendanceGrid. */
export function GridRow({ pinnedStyles, name, total, isMuted, children }) {
    const pinnedStyle = [styles.pinned, isMuted && styles.muted];
    return (
        <View style={[styles.row, isMuted && styles.muted, pinnedStyles.row]}>
            <Animated.View style={[pinnedStyle, styles.name, pinnedStyles.name]}>
                {name}
            </Animated.View>
            {children}
            <Animated.View style={[pinnedStyle, styles.total, pinnedStyles.total]}>
                <AppText
                    isNumeric
                    adjustsFontSizeToFit
                    variant="label"
                    align="center"
                    color={COLOR_TOKENS.text}
                    numberOfLines={1}
                >
                    {total}
                </AppText>
            </Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        borderBottomColor: COLOR_TOKENS.border,
        borderBottomWidth: 1,
        flexDirection: 'row',
        height: ROW_HEIGHT,
    },
    pinned: {
        backgroundColor: COLOR_TOKENS.surface,
        borderColor: COLOR_TOKENS.border,
        height: CELL_SIZE,
        justifyContent: 'center',
        position: 'absolute',
        zIndex: 1,
    },
    name: { borderRightWidth: 1, left: 0 },
    total: { borderLeftWidth: 1, width: TOTAL_WIDTH },
    muted: { backgroundColor: COLOR_TOKENS.surfaceMuted },
});
