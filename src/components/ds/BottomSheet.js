// A modal sheet. Render it while it is open. It draws in Paper's portal, outside the navigator,
// so its children get `navigation` through props. The portal passes props on one commit late, which
// resets a native input's text and caret: keep an input's state in a child of the sheet.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSheetRegistration } from '../../context/sheetStore';
import { COLOR_TOKENS, RADII, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconAction } from './IconAction';

/**
 * `isFlush` drops the side padding, for ListRows. `isTall` gives a list the full height and leaves
 * the scrolling to it. `keepsKeyboard` is for a sheet whose input takes the focus.
 */
export function BottomSheet({
    title,
    subtitle,
    footer,
    isFlush,
    isTall,
    keepsKeyboard,
    onDismiss,
    children,
}) {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    useSheetRegistration();

    useEffect(() => {
        if (!keepsKeyboard) {
            Keyboard.dismiss();
        }
    }, [keepsKeyboard]);

    return (
        <Portal>
            <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
                <View style={styles.fill}>
                    <Modal
                        visible
                        overlayAccessibilityLabel={t('common.cancel')}
                        style={styles.wrapper}
                        contentContainerStyle={[
                            styles.sheet,
                            isTall && styles.tall,
                            { paddingBottom: insets.bottom },
                        ]}
                        onDismiss={onDismiss}
                    >
                        <View
                            role="dialog"
                            aria-label={title}
                            style={isTall ? styles.fill : styles.shrink}
                        >
                            <View style={styles.header}>
                                <View style={styles.titles}>
                                    <AppText role="heading" variant="title" numberOfLines={3}>
                                        {title}
                                    </AppText>
                                    {subtitle ? (
                                        <AppText variant="secondary">{subtitle}</AppText>
                                    ) : null}
                                </View>
                                <IconAction
                                    icon="x"
                                    size={20}
                                    label={t('common.close')}
                                    onPress={onDismiss}
                                />
                            </View>
                            {isTall ? (
                                <View style={styles.fill}>{children}</View>
                            ) : (
                                <ScrollView
                                    style={styles.scroll}
                                    contentContainerStyle={
                                        isFlush ? styles.flushContent : styles.content
                                    }
                                    keyboardShouldPersistTaps="handled"
                                >
                                    {children}
                                </ScrollView>
                            )}
                            {footer ? <View style={styles.footer}>{footer}</View> : null}
                        </View>
                    </Modal>
                </View>
            </KeyboardAvoidingView>
        </Portal>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    shrink: { flexShrink: 1 },
    wrapper: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: SPACING.xl },
    // On iOS, Paper splits these two styles between an outer and an inner view. `flex` and
    // `flexShrink` reach only the outer one, so `height` and `maxHeight` size the inner one.
    sheet: {
        backgroundColor: COLOR_TOKENS.surface,
        borderTopLeftRadius: RADII.sheet,
        borderTopRightRadius: RADII.sheet,
        flexShrink: 1,
        justifyContent: 'flex-start',
        maxHeight: '100%',
    },
    tall: { height: '100%' },
    header: {
        flexDirection: 'row',
        paddingLeft: SPACING.lg,
        paddingRight: SPACING.xs,
        paddingTop: SPACING.sm,
    },
    titles: { flex: 1, gap: 2, justifyContent: 'center', paddingVertical: SPACING.sm },
    scroll: { flexGrow: 0 },
    content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs },
    flushContent: { paddingBottom: SPACING.md },
    footer: {
        gap: SPACING.sm,
        paddingBottom: SPACING.md,
        paddingHorizontal: SPACING.lg,
        paddingTop: SPACING.xs,
    },
});
