// One date in the weather strip.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ds';
import { useToday } from '../../context/RuntimeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { RADII, SPACING, TONES } from '../../theme/tokens';
import { describeWeather, formatPrecipitation, formatTemperature } from './describeWeather';
import { WeatherIcon } from './WeatherIcon';

export function WeatherColumn({ record }) {
    const { t } = useTranslation();
    const { formatDatePattern, formatWeekdayDate } = useFormatters();
    const isToday = record.date === useToday();
    const { summary, details } = describeWeather(t, record);
    return (
        <View
            accessible
            aria-label={`${formatWeekdayDate(record.date)}: ${summary}, ${details}`}
            style={[styles.column, isToday && styles.today]}
        >
            <AppText variant="label" align="center" tone={isToday ? 'accent' : undefined}>
                {isToday ? t('common.today') : formatDatePattern(record.date, 'EEE d')}
            </AppText>
            <WeatherIcon weatherCode={record.weatherCode} />
            <View style={styles.temperatures}>
                <AppText variant="strong">
                    {formatTemperature(record.maxTemperatureCelsius)}
                </AppText>
                <AppText variant="secondary">
                    {formatTemperature(record.minTemperatureCelsius)}
                </AppText>
            </View>
            <AppText
                variant="caption"
                align="center"
                tone={record.precipitationMm > 0 ? 'info' : undefined}
            >
                {formatPrecipitation(t, record.precipitationMm)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    column: {
        alignItems: 'center',
        borderRadius: RADII.sm,
        flex: 1,
        gap: 6,
        paddingVertical: SPACING.sm,
    },
    today: { backgroundColor: TONES.accent.tint },
    temperatures: { alignItems: 'center' },
});
