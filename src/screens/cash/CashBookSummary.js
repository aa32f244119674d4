// The filter's totals in and out, beside the whole ledger's balance. Without `summary`, dashes.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, ListSection, MetricsPanel } from '../../components/ds';
import { useToday } from '../../context/RuntimeContext';
import { PAYMENT_METHODS } from '../../domain/constants';
import { isDateInPeriod } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../theme/tokens';

export function CashBookSummary({ summary, filter }) {
    const { t } = useTranslation();
    const { formatMoney, formatShortMoney } = useFormatters();
    const { totals, balance } = summary ?? {};
    // Beside a past period or a filtered list, a plain "Balance" would read as in minus out.
    const isUnfiltered =
        isDateInPeriod(useToday(), filter.values.period) && !filter.hasRecordFilter;
    return (
        <ListSection>
            <MetricsPanel
                isFramed={false}
                metrics={[
                    {
                        label: t('cash.book.in'),
                        value: totals && formatShortMoney(totals.inMinorUnits),
                        tone: totals?.inMinorUnits > 0 ? 'success' : undefined,
                    },
                    {
                        label: t('cash.book.out'),
                        value: totals && formatShortMoney(totals.outMinorUnits),
                    },
                    {
                        label: t(isUnfiltered ? 'cash.book.balance' : 'cash.book.balanceToday'),
                        value: balance && formatShortMoney(balance.balanceMinorUnits),
                        tone: balance?.balanceMinorUnits < 0 ? 'danger' : undefined,
                    },
                ]}
            />
            <View style={styles.accounts}>
                {PAYMENT_METHODS.map((method) => {
                    const minorUnits = balance?.[`${method}MinorUnits`];
                    return (
                        <AppText
                            key={method}
                            isNumeric
                            variant="secondary"
                            tone={minorUnits < 0 ? 'danger' : undefined}
                        >
                            {`${t(`terms.method.${method}`)} ${balance ? formatMoney(minorUnits) : '—'}`}
                        </AppText>
                    );
                })}
            </View>
        </ListSection>
    );
}

const styles = StyleSheet.create({
    accounts: {
        columnGap: SPACING.lg,
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        padding: SPACING.sm,
    },
});
