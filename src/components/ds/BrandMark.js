// The app's mark: a K on the accent colour.
import { StyleSheet, View } from 'react-native';

import { COLOR_TOKENS } from '../../theme/tokens';
import { AppText } from './AppText';

export function BrandMark({ size = 30 }) {
    return (
        <View
            aria-hidden
            style={[styles.mark, { borderRadius: size * 0.27, height: size, width: size }]}
        >
            <AppText
                variant="heading"
                allowFontScaling={false}
                color={COLOR_TOKENS.textOnAccent}
                style={{ fontSize: size * 0.56, lineHeight: size }}
            >
                K
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    mark: { alignItems: 'center', backgroundColor: COLOR_TOKENS.accent },
});
