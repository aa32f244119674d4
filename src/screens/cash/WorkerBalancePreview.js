// The worker's balance before and after the advance or payment in the form.
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ds';
import { useServices, useToday } from '../../context/RuntimeContext';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../theme/tokens';

/** Returns the worker's figures as they would be without the stored `cashTransaction`. */
function excludeCashTransaction(account, cashTransaction, today) {
    const isIncluded = cashTransaction?.workerId === account.worker.id;
    const amount = isIncluded ? cashTransaction.amountMinorUnits : 0;
    const isScheduled = isIncluded && cashTransaction.date > today;
    const scheduled = account.scheduledAdvancesMinorUnits + account.scheduledPaymentsMinorUnits;
    return {
        balanceMinorUnits: account.balanceMinorUnits + (isScheduled ? 0 : amount),
        scheduledMinorUnits: scheduled - (isScheduled ? amount : 0),
    };
}

export function WorkerBalancePreview({ form, cashTransaction }) {
    const { t } = useTranslation();
    const { formatMoney } = useFormatters();
    const today = useToday();
    const [workerId, amountMinorUnits] = useWatch({
        control: form.control,
        name: ['workerId', 'amountMinorUnits'],
    });
    const query = useAsyncQuery(useServices().workerProfile.getWorkerBalance, [workerId]);
    const before = query.data && excludeCashTransaction(query.data, cashTransaction, today);
    const hasAmount = typeof amountMinorUnits === 'number';

    function renderBalance(phase, minorUnits) {
        const isOwedByWorker = minorUnits < 0;
        const align = phase === 'after' ? 'right' : 'left';
        const label = t(`cash.form.${isOwedByWorker ? 'owedByWorker' : 'owedToWorker'}.${phase}`);
        const amount = minorUnits === undefined ? '—' : formatMoney(Math.abs(minorUnits));
        return (
            <View accessible aria-label={`${label}: ${amount}`} style={styles.balance}>
                <AppText variant="caption" align={align}>
                    {label}
                </AppText>
                <AppText
                    isNumeric
                    variant="strong"
                    align={align}
                    tone={isOwedByWorker ? 'warning' : undefined}
                >
                    {amount}
                </AppText>
            </View>
        );
    }

    return (
        <View style={styles.preview}>
            <View style={styles.balances}>
                {renderBalance('before', before?.balanceMinorUnits)}
                {renderBalance(
                    'after',
                    before && hasAmount ? before.balanceMinorUnits - amountMinorUnits : undefined,
                )}
            </View>
            {before?.scheduledMinorUnits > 0 ? (
                <AppText variant="caption" tone="warning">
                    {t('cash.form.alsoScheduled', {
                        amount: formatMoney(before.scheduledMinorUnits),
                    })}
                </AppText>
            ) : null}
            {query.error ? (
                <AppText variant="caption" tone="danger">
                    {t('cash.form.balanceFailed')}
                </AppText>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    preview: { gap: SPACING.xs },
    balances: { columnGap: SPACING.md, flexDirection: 'row', flexWrap: 'wrap' },
    balance: { flexGrow: 1 },
});
