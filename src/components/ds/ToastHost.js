// Draws the toasts of utils/toasts.js. Taps pass through them. The app mounts one.
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { COLOR_TOKENS, RADII, SPACING, TONES } from '../../theme/tokens';
import { AppText } from './AppText';
import { FeatherIcon } from './FeatherIcon';

function ToastMessage({ type, text1, text2, isVisible }) {
    const isError = type === 'error';

    // iOS has no live regions.
    useEffect(() => {
        if (isVisible) {
            AccessibilityInfo.announceForAccessibility(text2 ? `${text1}. ${text2}` : text1);
        }
    }, [isVisible, text1, text2]);

    return (
        <View aria-hidden={!isVisible} style={styles.toast}>
            <FeatherIcon
                name={isError ? 'alert-circle' : 'check-circle'}
                size={20}
                color={TONES[isError ? 'danger' : 'success'].outline}
            />
            <View style={styles.body}>
                <AppText variant="strong" color={COLOR_TOKENS.textOnAccent}>
                    {text1}
                </AppText>
                {text2 ? (
                    <AppText variant="secondary" color={COLOR_TOKENS.textOnAccent}>
                        {text2}
                    </AppText>
                ) : null}
            </View>
        </View>
    );
}

const renderToast = (props) => <ToastMessage {...props} />;
const TOAST_RENDERERS = { success: renderToast, error: renderToast };

export function ToastHost() {
    const insets = useSafeAreaInsets();
    return (
        <View style={styles.host}>
            <Toast config={TOAST_RENDERERS} swipeable={false} topOffset={insets.top + SPACING.sm} />
        </View>
    );
}

const styles = StyleSheet.create({
    host: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
    toast: {
        backgroundColor: COLOR_TOKENS.text,
        borderRadius: RADII.group,
        flexDirection: 'row',
        gap: 10,
        maxWidth: '92%',
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.md,
        pointerEvents: 'none',
    },
    body: { flexShrink: 1, gap: 2 },
});
