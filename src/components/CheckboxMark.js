// A checked or empty box. It only shows the state: its parent is the control.
import { StyleSheet, View } from 'react-native';

import { COLOR_TOKENS } from '../theme/tokens';
import { FeatherIcon } from './ds';

export const CHECKBOX_SIZE = 22;

export function CheckboxMark({ isChecked }) {
    return (
        <View style={[styles.box, isChecked && styles.checked]}>
            {isChecked ? (
                <FeatherIcon name="check" size={16} color={COLOR_TOKENS.textOnAccent} />
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    box: {
        alignItems: 'center',
        borderColor: COLOR_TOKENS.textMuted,
        borderRadius: 6,
        borderWidth: 1.5,
        height: CHECKBOX_SIZE,
        justifyContent: 'center',
        width: CHECKBOX_SIZE,
    },
    checked: { backgroundColor: COLOR_TOKENS.accent, borderColor: COLOR_TOKENS.accent },
});
