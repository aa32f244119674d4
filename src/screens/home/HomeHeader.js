// The app's name, with the buttons to Reminders and Settings.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, BrandMark, IconAction } from '../../components/ds';
import { SPACING } from '../../theme/tokens';

export function HomeHeader() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <View style={styles.header}>
            <BrandMark />
            <AppText role="heading" variant="heading" style={styles.name}>
                {t('common.appName')}
            </AppText>
            <IconAction
                icon="bell"
                label={t('home.reminders')}
                onPress={() => navigation.navigate('Reminders')}
            />
            <IconAction
                icon="settings"
                label={t('home.settings')}
                onPress={() => navigation.navigate('Settings')}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        alignItems: 'center',
        flexDirection: 'row',
        minHeight: 56,
        paddingLeft: SPACING.lg,
        paddingRight: SPACING.sm,
    },
    name: { flex: 1, fontSize: 20, paddingLeft: SPACING.sm },
});
