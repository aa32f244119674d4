// The frame of every screen: header, toolbar, content and a footer above the keyboard.
import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLOR_TOKENS, SPACING } from '../../theme/tokens';
import { ScreenHeader } from './ScreenHeader';

/**
 * `header` replaces the standard one. `toolbar` is the white strip below it. Set `isScrollable`
 * to false when the content is a list. Outside the navigator, `onBack` adds the back button.
 */
export function ScreenLayout({
    title,
    actions,
    header,
    toolbar,
    footer,
    isScrollable = true,
    onBack,
    children,
}) {
    const navigation = useContext(NavigationContext);
    const insets = useSafeAreaInsets();
    const goBack = onBack ?? (navigation?.canGoBack() ? navigation.goBack : null);
    return (
        <View style={[styles.screen, footer && styles.surface, { paddingBottom: insets.bottom }]}>
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                <View style={[styles.bar, { paddingTop: insets.top }]}>
                    {header ?? <ScreenHeader title={title} actions={actions} onBack={goBack} />}
                </View>
                {toolbar ? <View style={styles.bar}>{toolbar}</View> : null}
                {isScrollable ? (
                    <ScrollView
                        style={styles.screen}
                        contentContainerStyle={styles.content}
                        keyboardShouldPersistTaps="handled"
                    >
                        {children}
                    </ScrollView>
                ) : (
                    <View style={styles.screen}>{children}</View>
                )}
                {footer ? <View style={styles.footer}>{footer}</View> : null}
            </KeyboardAvoidingView>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    screen: { backgroundColor: COLOR_TOKENS.page, flex: 1 },
    surface: { backgroundColor: COLOR_TOKENS.surface },
    bar: {
        backgroundColor: COLOR_TOKENS.surface,
        borderBottomColor: COLOR_TOKENS.border,
        borderBottomWidth: StyleSheet.hairlineWidth,
    },
    content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg, paddingBottom: SPACING.xl },
    footer: {
        borderTopColor: COLOR_TOKENS.border,
        borderTopWidth: StyleSheet.hairlineWidth,
        gap: SPACING.sm,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.md,
    },
});
