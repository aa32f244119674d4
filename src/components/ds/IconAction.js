// A button that shows only an icon. `label` is what a screen reader says.
import { StyleSheet } from 'react-native';

import { COLOR_TOKENS, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { FeatherIcon } from './FeatherIcon';
import { PressableArea } from './PressableArea';

export function IconAction({ icon, label, color = COLOR_TOKENS.text, size = 22, ...props }) {
    return (
        <PressableArea label={label} style={styles.button} {...props}>
            <FeatherIcon name={icon} size={size} color={color} />
        </PressableArea>
    );
}

const styles = StyleSheet.create({
    button: {
        alignItems: 'center',
        borderRadius: TOUCH_TARGET_SIZE / 2,
        height: TOUCH_TARGET_SIZE,
        justifyContent: 'center',
        width: TOUCH_TARGET_SIZE,
    },
});
