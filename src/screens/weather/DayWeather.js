// One date's weather at a site. The caller supplies the card and its padding.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, FeatherIcon, PressableArea } from '../../components/ds';
import { COLOR_TOKENS, SPACING } from '../../theme/tokens';
import { describeWeather } from './describeWeather';
import { useSiteWeather } from './useSiteWeather';
import { WeatherIcon } from './WeatherIcon';

export function DayWeather({ site, date }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { records, notice } = useSiteWeather(site, { from: date, to: date });
    const [record] = records;

    if (record) {
        const { summary, details } = describeWeather(t, record);
        return (
            <View accessible style={[styles.fill, styles.row]}>
                <WeatherIcon weatherCode={record.weatherCode} />
                <View style={styles.fill}>
                    <AppText variant="medium">{summary}</AppText>
                    <AppText variant="secondary">{details}</AppText>
                    <AppText variant="caption" color={COLOR_TOKENS.textMuted}>
                        {t('weather.credit')}
                    </AppText>
                </View>
            </View>
        );
    }

    const openSiteForm = () => navigation.navigate('SiteForm', { siteId: site.id });
    const onPress = site.location ? notice.retry : openSiteForm;
    const content = (
        <>
            <FeatherIcon name={notice.icon} size={24} color={COLOR_TOKENS.textMuted} />
            <View style={styles.fill}>
                <AppText variant="secondary" tone={site.location ? undefined : 'accent'}>
                    {notice.message}
                </AppText>
                {notice.retry ? (
                    <AppText variant="label" tone="accent">
                        {t('common.tryAgain')}
                    </AppText>
                ) : null}
            </View>
        </>
    );
    return onPress ? (
        <PressableArea style={styles.fill} contentStyle={styles.row} onPress={onPress}>
            {content}
        </PressableArea>
    ) : (
        <View style={[styles.fill, styles.row]}>{content}</View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    row: {
        alignItems: 'center',
        flexDirection: 'row',
        gap: SPACING.md,
        // The height of the three text lines, so that the roster does not shift when the weather arrives.
        minHeight: 54,
    },
});
