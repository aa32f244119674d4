// Explains the day codes, and each other mark that this month's grid can hold.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, FeatherIcon } from '../../../components/ds';
import { SPACING, TONES } from '../../../theme/tokens';

export function TableLegend({ table, spansSites }) {
    const { t } = useTranslation();
    const marks = [
        table.rows.some((row) => row.lockedPeriods.length > 0) && {
            label: t('attendance.table.lockedLegend'),
            symbol: <FeatherIcon name="lock" size={12} />,
        },
        spansSites && {
            label: t('attendance.table.twoSites'),
            symbol: <View style={styles.twoSites} />,
        },
        table.days.some((day) => day.isWeatherStoppage) && {
            label: t('attendance.weatherStoppage'),
            symbol: <FeatherIcon name="cloud-rain" size={14} color={TONES.info.text} />,
        },
    ].filter(Boolean);
    return (
        <View style={styles.legend}>
            <AppText variant="caption" style={styles.codes}>
                {t('terms.dayCodeLegend')}
            </AppText>
            {marks.map(({ label, symbol }) => (
                <View key={label} style={styles.mark}>
                    {symbol}
                    <AppText variant="caption">{label}</AppText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    legend: {
        columnGap: SPACING.md,
        flexDirection: 'row',
        flexWrap: 'wrap',
        padding: SPACING.md,
        rowGap: SPACING.xs,
    },
    codes: { flexShrink: 1 },
    mark: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
    twoSites: {
        backgroundColor: TONES.accent.tint,
        borderColor: TONES.accent.text,
        borderRadius: 4,
        borderWidth: 1,
        height: 12,
        width: 14,
    },
});
