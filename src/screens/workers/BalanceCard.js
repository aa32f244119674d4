// A worker's balance up to today, the totals behind it, and what is scheduled after today.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
    AppText,
    HeroAmount,
    InitialsBadge,
    ListRow,
    ListSection,
    MetricsPanel,
} from '../../components/ds';
import { useSettings } from '../../context/RuntimeContext';
import { formatShortMoney } from '../../domain/money';
import { sumBy } from '../../domain/numbers';
import { useFormatters } from '../../hooks/useFormatters';
import { getRateLabel, joinDetails } from '../../i18n/labels';
import { SPACING } from '../../theme/tokens';
import { formatWorkedHours, getBalanceLabel } from './workerLabels';

// Longer figures do not fit side by side at 360 dp, so the amounts then get their own strip.
const MAX_STRIP_CHARACTER_COUNT = 26;
const TIME_METRIC_COUNT = 2;

export function BalanceCard({ profile }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const { locale } = useSettings();
    const { worker, totals, balanceMinorUnits, payTerms, assignments } = profile;
    const siteNames = [...new Set(assignments.map(({ siteName }) => siteName))];
    const formatFigure = (minorUnits) => formatShortMoney(minorUnits, { locale });
    const metrics = [
        { label: t('workers.profile.days'), value: formatters.formatDecimal(totals.dayCount) },
        { label: t('workers.profile.hours'), value: formatWorkedHours(formatters, totals) },
        { label: t('workers.profile.earned'), value: formatFigure(totals.earnedMinorUnits) },
        { label: t('workers.profile.advances'), value: formatFigure(totals.advancesMinorUnits) },
        { label: t('workers.profile.paid'), value: formatFigure(totals.paymentsMinorUnits) },
    ];
    const fitsOneStrip = sumBy(metrics, ({ value }) => value.length) <= MAX_STRIP_CHARACTER_COUNT;
    const strips = fitsOneStrip
        ? [metrics]
        : [metrics.slice(0, TIME_METRIC_COUNT), metrics.slice(TIME_METRIC_COUNT)];
    const otherAmounts = [
        {
            title: t('workers.form.openingBalance'),
            subtitle: getBalanceLabel(t, worker.openingBalanceMinorUnits),
            minorUnits: Math.abs(worker.openingBalanceMinorUnits),
        },
        {
            title: t('workers.profile.scheduledAdvances'),
            subtitle: t('workers.profile.notInBalance'),
            minorUnits: profile.scheduledAdvancesMinorUnits,
        },
        {
            title: t('workers.profile.scheduledPayments'),
            subtitle: t('workers.profile.notInBalance'),
            minorUnits: profile.scheduledPaymentsMinorUnits,
        },
    ].filter(({ minorUnits }) => minorUnits > 0);
    return (
        <ListSection>
            <View style={styles.summary}>
                <InitialsBadge name={worker.name} size={52} />
                <View accessible style={styles.balance}>
                    <AppText variant="secondary">{getBalanceLabel(t, balanceMinorUnits)}</AppText>
                    <HeroAmount
                        minorUnits={Math.abs(balanceMinorUnits)}
                        tone={balanceMinorUnits < 0 ? 'warning' : undefined}
                    />
                    <AppText variant="secondary" numberOfLines={2}>
                        {joinDetails(getRateLabel(t, formatters, payTerms), siteNames.join(', '))}
                    </AppText>
                </View>
            </View>
            {strips.map((strip) => (
                <MetricsPanel key={strip[0].label} isFramed={false} metrics={strip} />
            ))}
            {otherAmounts.map(({ title, subtitle, minorUnits }) => (
                <ListRow
                    key={title}
                    title={title}
                    subtitle={subtitle}
                    value={formatters.formatMoney(minorUnits)}
                />
            ))}
        </ListSection>
    );
}

const styles = StyleSheet.create({
    summary: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg },
    balance: { flex: 1, gap: 2 },
});
