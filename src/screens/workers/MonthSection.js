// One month of a worker: the attendance grid, the month's totals and its adjustments.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LinkButton, ListRow, ListSection, MonthStepper, QueryView } from '../../components/ds';
import { getMonthPeriod } from '../../domain/dates';
import { findUnsettledPeriods } from '../../domain/settlement';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../i18n/labels';
import { SPACING } from '../../theme/tokens';
import { MonthGrid } from './MonthGrid';
import { formatWorkedHours } from './workerLabels';

const ADJUSTMENT_ICONS = { bonus: 'gift', deduction: 'minus', lumpSum: 'briefcase' };

/** `query` loads loadWorkerMonth for `month`. */
export function MonthSection({ workerId, month, query, onChangeMonth }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const formatters = useFormatters();
    const period = getMonthPeriod(month);
    const { totals, entries = [], settlements = [], adjustments = [] } = query.data ?? {};
    const paidSettlements = settlements.filter(({ status }) => status === 'paid');
    const isPaid = findUnsettledPeriods(period, paidSettlements).length === 0;

    function describeAttendance({ dayCount, overtimeHours, absenceCount, leaveCount }) {
        return joinDetails(
            t('common.dayCount', { count: dayCount }),
            t('workers.month.hours', { hours: formatWorkedHours(formatters, totals) }),
            overtimeHours > 0 && t('workers.month.overtime', { overtimeHours }),
            absenceCount > 0 && t('workers.month.absences', { absenceCount }),
            leaveCount > 0 && t('workers.month.leave', { leaveCount }),
        );
    }

    function renderAdjustment({ id, type, date, reason, signedAmountMinorUnits }) {
        return (
            <ListRow
                key={id}
                icon={ADJUSTMENT_ICONS[type]}
                title={t(`terms.adjustmentType.${type}`)}
                subtitle={joinDetails(formatters.formatDay(date), reason)}
                value={formatters.formatSignedMoney(signedAmountMinorUnits)}
                onPress={() =>
                    navigation.navigate('AdjustmentForm', { workerId, adjustmentId: id })
                }
            />
        );
    }

    return (
        <View>
            <View style={styles.header}>
                <View style={styles.stepper}>
                    <MonthStepper month={month} onChange={onChangeMonth} />
                </View>
                <LinkButton
                    label={t(isPaid ? 'earnings.title' : 'workers.month.settle')}
                    onPress={() => navigation.navigate('Earnings', { workerId, period })}
                />
            </View>
            {query.error ? (
                <QueryView query={query} />
            ) : (
                <ListSection>
                    <MonthGrid
                        workerId={workerId}
                        period={period}
                        entries={entries}
                        settlements={settlements}
                    />
                    {adjustments.map(renderAdjustment)}
                    <ListRow
                        title={t('workers.month.earned')}
                        subtitle={totals ? describeAttendance(totals) : '—'}
                        value={totals ? formatters.formatMoney(totals.earnedMinorUnits) : '—'}
                    />
                </ListSection>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        justifyContent: 'space-between',
        marginBottom: -SPACING.xs,
        marginTop: -SPACING.md,
    },
    // The margin lines the arrow up with the group's edge; its target stays 48 dp wide.
    stepper: { flexShrink: 1, marginLeft: -SPACING.lg, width: 232 },
});
