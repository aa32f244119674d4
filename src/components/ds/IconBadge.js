// An icon in a tinted circle.
import { StyleSheet, View } from 'react-native';

import { TONES } from '../../theme/tokens';
import { FeatherIcon } from './FeatherIcon';

export function IconBadge({ icon, tone = 'neutral', size = 36 }) {
    const { text, tint } = TONES[tone];
    const circle = { backgroundColor: tint, borderRadius: size / 2, height: size, width: size };
    return (
        <View style={[styles.badge, circle]}>
            <FeatherIcon name={icon} size={Math.round(size * 0.46)} color={text} />
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { alignItems: 'center', justifyContent: 'center' },
});
