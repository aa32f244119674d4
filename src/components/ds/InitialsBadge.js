// A worker's initials in a circle, whose colour follows from the name.
import { StyleSheet, View } from 'react-native';

import { sumBy } from '../../domain/numbers';
import { INITIALS_COLORS } from '../../theme/tokens';
import { AppText } from './AppText';

function getInitials(name) {
    const letters = name.split(' ').map(([firstLetter]) => firstLetter);
    const initials = letters.length > 1 ? letters[0] + letters.at(-1) : (letters[0] ?? '');
    return initials.replace(/i/g, 'İ').toUpperCase();
}

export function InitialsBadge({ name, size = 36 }) {
    const colorIndex = sumBy([...name], (letter) => letter.codePointAt(0)) % INITIALS_COLORS.length;
    const { text, tint } = INITIALS_COLORS[colorIndex];
    const circle = { backgroundColor: tint, borderRadius: size / 2, height: size, width: size };
    return (
        <View aria-hidden style={[styles.badge, circle]}>
            <AppText variant={size > 40 ? 'title' : 'label'} color={text} allowFontScaling={false}>
                {getInitials(name)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { alignItems: 'center', justifyContent: 'center' },
});
