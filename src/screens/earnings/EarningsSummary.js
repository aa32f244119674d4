// The amount to pay, the state of the period's settlement, and the time worked.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, HeroAmount, ListSection, MetricsPanel, StatusBadge } from '../../components/ds';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../i18n/labels';
import { SPACING } from '../../theme/tokens';
import { getDebtLabel, getSettlementStatus } from './earningsLabels';

const TIME_FIELDS = ['dayCount', 'hours', 'overtimeHours', 'absenceCount', 'leaveCount'];

export function EarningsSummary({ earnings }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const { worker, totals, settlement, overlappingSettlements } = earnings;
    return (
        <ListSection>
            <View style={styles.summary}>
                <AppText variant="secondary">
                    {joinDetails(
                        t('earnings.lines.payable'),
                        worker.type === 'subcontractor' && t('terms.workerType.subcontractor'),
                        !worker.isActive && t('common.inactive'),
                    )}
                </AppText>
                <HeroAmount minorUnits={earnings.payableMinorUnits} />
                {earnings.signedPayableMinorUnits < 0 ? (
                    <AppText variant="secondary" tone="warning">
                        {getDebtLabel(t, formatters, earnings)}
                    </AppText>
                ) : null}
                {earnings.payableMinorUnits > 0 && earnings.laterSettledMinorUnits !== 0 ? (
                    <AppText variant="secondary">{t('earnings.includesLaterPeriods')}</AppText>
                ) : null}
                {settlement ? (
                    <StatusBadge {...getSettlementStatus(t, formatters, settlement)} />
                ) : null}
                {!settlement && overlappingSettlements.length === 0 ? (
                    <StatusBadge label={t('earnings.settlement.none')} />
                ) : null}
            </View>
            <MetricsPanel
                isFramed={false}
                metrics={TIME_FIELDS.map((field) => ({
                    label: t(`earnings.time.${field}`),
                    value: formatters.formatDecimal(totals[field]),
                }))}
            />
        </ListSection>
    );
}

const styles = StyleSheet.create({
    summary: { gap: 2, padding: SPACING.lg },
});
