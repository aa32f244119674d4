// A site's total cost with its parts, its income, and the details from its form.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, FeatherIcon, HeroAmount, ListSection, MetricsPanel } from '../../components/ds';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../theme/tokens';
import { SiteStatusBadge } from './SiteStatusBadge';

export function SiteSummary({ site }) {
    const { t } = useTranslation();
    const { formatDate, formatPeriod, formatShortMoney } = useFormatters();
    const { totals, startDate, endDate } = site;
    const dates = endDate
        ? formatPeriod({ from: startDate, to: endDate })
        : t('sites.detail.fromDate', { date: formatDate(startDate) });
    const details = [
        { icon: 'briefcase', text: site.client },
        { icon: 'calendar', text: dates },
        { icon: 'map-pin', text: site.addressNote },
    ].filter(({ text }) => text);
    return (
        <ListSection>
            <View style={styles.cost}>
                <AppText variant="secondary">{t('sites.detail.totalCost')}</AppText>
                <HeroAmount minorUnits={totals.costMinorUnits} />
                <SiteStatusBadge site={site} />
            </View>
            <MetricsPanel
                isFramed={false}
                metrics={[
                    {
                        label: t('sites.detail.labour'),
                        value: formatShortMoney(totals.labourMinorUnits),
                    },
                    {
                        label: t('sites.detail.otherExpenses'),
                        value: formatShortMoney(totals.expensesMinorUnits),
                    },
                    {
                        label: t('terms.cashType.income'),
                        value: formatShortMoney(totals.incomeMinorUnits),
                        tone: totals.incomeMinorUnits > 0 ? 'success' : undefined,
                    },
                ]}
            />
            <View style={styles.details}>
                {details.map(({ icon, text }) => (
                    <View key={icon} style={styles.detail}>
                        <FeatherIcon name={icon} size={14} style={styles.icon} />
                        <AppText variant="secondary" style={styles.text}>
                            {text}
                        </AppText>
                    </View>
                ))}
            </View>
        </ListSection>
    );
}

const styles = StyleSheet.create({
    cost: { gap: 2, padding: SPACING.lg },
    details: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
    detail: { flexDirection: 'row', gap: SPACING.sm },
    icon: { marginTop: 2 },
    text: { flex: 1 },
});
