// A site's weather from yesterday to three days ahead, as a titled section.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow, ListSection } from '../../components/ds';
import { useToday } from '../../context/RuntimeContext';
import { shiftDate } from '../../domain/dates';
import { SPACING } from '../../theme/tokens';
import { useSiteWeather } from './useSiteWeather';
import { WeatherColumn } from './WeatherColumn';

export function WeatherStrip({ site }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const period = { from: shiftDate(today, -1), to: shiftDate(today, 3) };
    const { records, notice } = useSiteWeather(site, period);

    if (records.length > 0) {
        return (
            <ListSection title={t('weather.title')} caption={t('weather.credit')}>
                <View style={styles.columns}>
                    {records.map((record) => (
                        <WeatherColumn key={record.date} record={record} />
                    ))}
                </View>
            </ListSection>
        );
    }

    const openSiteForm = () => navigation.navigate('SiteForm', { siteId: site.id });
    return (
        <ListSection
            title={t('weather.title')}
            action={notice.retry && { label: t('common.tryAgain'), onPress: notice.retry }}
        >
            <ListRow
                icon={notice.icon}
                title={notice.message}
                hasChevron={!site.location}
                onPress={site.location ? undefined : openSiteForm}
            />
        </ListSection>
    );
}

const styles = StyleSheet.create({
    columns: { flexDirection: 'row', padding: SPACING.sm },
});
