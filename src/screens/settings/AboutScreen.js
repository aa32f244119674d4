// The version, what leaves the phone, and the credits that the data and the fonts require.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, BrandMark, ListRow, ListSection, ScreenLayout } from '../../components/ds';
import { APP_VERSION } from '../../config/appVersion';
import { SPACING } from '../../theme/tokens';

const CREDITS = [
    { key: 'weather', icon: 'cloud' },
    { key: 'map', icon: 'map' },
    { key: 'towns', icon: 'map-pin' },
    { key: 'font', icon: 'type' },
    { key: 'icons', icon: 'feather' },
];

export function AboutScreen() {
    const { t } = useTranslation();
    return (
        <ScreenLayout title={t('settings.about.title')}>
            <View style={styles.brand}>
                <BrandMark size={64} />
                <AppText variant="heading" style={styles.name}>
                    {t('common.appName')}
                </AppText>
                <AppText tone="neutral" align="center">
                    {t('settings.about.tagline')}
                </AppText>
                <AppText variant="secondary">
                    {t('settings.about.detail', { version: APP_VERSION })}
                </AppText>
            </View>
            <ListSection title={t('settings.about.privacyTitle')}>
                <AppText tone="neutral" style={styles.paragraph}>
                    {t('settings.about.privacy')}
                </AppText>
            </ListSection>
            <ListSection title={t('settings.about.creditsTitle')}>
                {CREDITS.map(({ key, icon }) => (
                    <ListRow
                        key={key}
                        icon={icon}
                        title={t(`settings.about.credits.${key}.title`)}
                        subtitle={t(`settings.about.credits.${key}.detail`)}
                    />
                ))}
            </ListSection>
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    brand: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.lg },
    name: { marginTop: SPACING.sm },
    paragraph: { padding: SPACING.lg },
});
