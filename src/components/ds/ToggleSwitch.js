// An on-or-off switch in the app's colours. It only shows the state: its parent is the control.
import { StyleSheet, View } from 'react-native';

import { COLOR_TOKENS } from '../../theme/tokens';

export function ToggleSwitch({ isOn }) {
    return (
        <View style={[styles.track, isOn && styles.trackOn]}>
            <View style={styles.thumb} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: { backgroundColor: COLOR_TOKENS.borderStrong, borderRadius: 13, padding: 2, width: 44 },
    trackOn: { alignItems: 'flex-end', backgroundColor: COLOR_TOKENS.accent },
    thumb: { backgroundColor: COLOR_TOKENS.surface, borderRadius: 11, height: 22, width: 22 },
});
