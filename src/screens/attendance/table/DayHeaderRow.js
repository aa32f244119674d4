// The grid's weekdays and dates. A past date opens its daily attendance.
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText, FeatherIcon } from '../../../components/ds';
import { joinDetails } from '../../../i18n/labels';
import { COLOR_TOKENS, TONES } from '../../../theme/tokens';
import { CELL_SIZE } from './gridLayout';
import { GridRow } from './GridRow';

export function DayHeaderRow({ columns, pinnedStyles, onOpenDay }) {
    const { t } = useTranslation();
    return (
        <GridRow isMuted pinnedStyles={pinnedStyles} total={t('attendance.table.days')}>
            {columns.map((column) => (
                <Pressable
                    key={column.date}
                    role="button"
                    aria-label={joinDetails(
                        column.label,
                        column.isWeatherStoppage && t('attendance.weatherStoppage'),
                    )}
                    disabled={column.isFuture}
                    style={({ pressed }) => [
                        styles.cell,
                        { backgroundColor: pressed ? COLOR_TOKENS.pressed : column.shadeColor },
                        column.isToday && styles.today,
                    ]}
                    onPress={() => onOpenDay(column.date)}
                >
                    <View style={styles.weekday}>
                        <AppText variant="caption" tone={column.isToday ? 'accent' : undefined}>
                            {column.weekday}
                        </AppText>
                        {column.isWeatherStoppage ? (
                            <FeatherIcon name="cloud-rain" size={12} color={TONES.info.text} />
                        ) : null}
                    </View>
                    <AppText
                        variant="label"
                        color={column.isToday ? COLOR_TOKENS.accent : COLOR_TOKENS.text}
                    >
                        {column.dayOfMonth}
                    </AppText>
                </Pressable>
            ))}
        </GridRow>
    );
}

const styles = StyleSheet.create({
    cell: { alignItems: 'center', justifyContent: 'center', width: CELL_SIZE },
    today: { backgroundColor: TONES.accent.tint },
    weekday: { alignItems: 'center', flexDirection: 'row', gap: 2 },
});
