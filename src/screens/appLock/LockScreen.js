// What the locked app shows. It fills the window, and takes the keyboard and the back button.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton, AppText, BrandMark, InlineAlert } from '../../components/ds';
import { useErrorDescriber } from '../../hooks/useErrorDescriber';
import { COLOR_TOKENS, SPACING } from '../../theme/tokens';

export function LockScreen({ error, onUnlock, onTurnOff }) {
    const { t } = useTranslation();
    const describeError = useErrorDescriber();
    const insets = useSafeAreaInsets();
    const hasNoCredential = error?.code === 'NO_DEVICE_CREDENTIAL';

    useEffect(() => {
        Keyboard.dismiss();
        if (Platform.OS !== 'android') {
            return undefined;
        }
        // The newest handler runs first, so no hidden screen or sheet is closed.
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
        return () => subscription.remove();
    }, []);

    return (
        <View style={[styles.screen, { paddingBottom: insets.bottom, paddingTop: insets.top }]}>
            <ScrollView contentContainerStyle={styles.content}>
                <BrandMark size={72} />
                <AppText role="heading" variant="heading" align="center" style={styles.title}>
                    {t('appLock.lockedTitle')}
                </AppText>
                <AppText tone="neutral" align="center">
                    {t('appLock.lockedMessage')}
                </AppText>
            </ScrollView>
            <View style={styles.footer}>
                {hasNoCredential ? (
                    <>
                        <InlineAlert
                            title={t('appLock.noCredentialTitle')}
                            message={t('appLock.noCredentialMessage')}
                        />
                        <ActionButton
                            variant="secondary"
                            label={t('appLock.turnOff')}
                            onPress={onTurnOff}
                        />
                    </>
                ) : null}
                {error && !hasNoCredential ? (
                    <InlineAlert tone="danger" message={describeError(error)} />
                ) : null}
                <ActionButton icon="unlock" label={t('appLock.unlock')} onPress={onUnlock} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { ...StyleSheet.absoluteFill, backgroundColor: COLOR_TOKENS.surface },
    content: {
        alignItems: 'center',
        flexGrow: 1,
        gap: SPACING.sm,
        justifyContent: 'center',
        padding: SPACING.xxl,
    },
    title: { marginTop: SPACING.lg },
    footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
