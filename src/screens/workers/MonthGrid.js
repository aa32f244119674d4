// A month's calendar of day codes, Monday first, with its legend. A past day opens its entry.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, FeatherIcon } from '../../components/ds';
import { getWeekPeriod, isDateInPeriod, listDates } from '../../domain/dates';
import { getSettlementPeriod } from '../../domain/settlement';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../theme/tokens';
import { groupBy } from '../../utils/collections';
import { MonthGridDay } from './MonthGridDay';

/** Returns the Monday-to-Sunday weeks that cover `period`, each as seven dates. */
function listWeeks(period) {
    const dates = listDates({
        from: getWeekPeriod(period.from).from,
        to: getWeekPeriod(period.to).to,
    });
    return [...groupBy(dates, (date) => getWeekPeriod(date).from).values()];
}

export function MonthGrid({ workerId, period, entries, settlements }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDatePattern } = useFormatters();
    const weeks = listWeeks(period);
    const entriesByDate = groupBy(entries, (entry) => entry.date);
    const lockedPeriods = settlements
        .filter(({ status }) => status === 'paid')
        .map(getSettlementPeriod);

    function renderDay(date) {
        return (
            <View key={date} style={styles.column}>
                {isDateInPeriod(date, period) ? (
                    <MonthGridDay
                        date={date}
                        entries={entriesByDate.get(date) ?? []}
                        isLocked={lockedPeriods.some((lockedPeriod) =>
                            isDateInPeriod(date, lockedPeriod),
                        )}
                        onPress={() => navigation.navigate('EntryForm', { workerId, date })}
                    />
                ) : null}
            </View>
        );
    }

    return (
        <View style={styles.grid}>
            <View aria-hidden style={[styles.week, styles.weekdays]}>
                {weeks[0].map((date) => (
                    <AppText key={date} variant="caption" align="center" style={styles.column}>
                        {formatDatePattern(date, 'EEEEEE')}
                    </AppText>
                ))}
            </View>
            {weeks.map((dates) => (
                <View key={dates[0]} style={styles.week}>
                    {dates.map(renderDay)}
                </View>
            ))}
            <View style={styles.legend}>
                <AppText variant="caption">{t('terms.dayCodeLegend')}</AppText>
                {lockedPeriods.length > 0 ? (
                    <View style={styles.lockLegend}>
                        <FeatherIcon name="lock" size={11} />
                        <AppText variant="caption">{t('workers.month.locked')}</AppText>
                    </View>
                ) : null}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
    week: { flexDirection: 'row' },
    weekdays: { paddingBottom: SPACING.xs },
    column: { flex: 1 },
    legend: { gap: 2, paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
    lockLegend: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
});
