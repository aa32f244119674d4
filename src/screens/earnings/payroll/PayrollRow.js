// One worker in a payroll run: a checkbox, what the amount consists of, and the amount.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CHECKBOX_SIZE, CheckboxMark } from '../../../components/CheckboxMark';
import { AppText, ListRow, PressableArea } from '../../../components/ds';
import { listLaterAmounts } from '../../../domain/laterAmounts';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../i18n/labels';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../theme/tokens';
import { getDebtLabel } from '../earningsLabels';

/** `26 days · advances ₺5,000 · carried in ₺3,000` */
function getDetails(t, { formatShortMoney }, line) {
    const { worker, totals } = line;
    const describeAmount = (key, minorUnits) =>
        minorUnits !== 0 &&
        t(`earnings.payroll.details.${key}`, { amount: formatShortMoney(minorUnits) });
    // A word replaces the minus sign, which a line break can separate from its amount.
    const describeSignedAmount = (positiveKey, negativeKey, minorUnits) =>
        describeAmount(minorUnits > 0 ? positiveKey : negativeKey, Math.abs(minorUnits));
    return joinDetails(
        !worker.isActive && t('common.inactive'),
        t('common.dayCount', { count: totals.dayCount }),
        describeSignedAmount('adjustments', 'deductions', totals.adjustmentsMinorUnits),
        describeAmount('advances', totals.advancesMinorUnits),
        describeSignedAmount('previousBalance', 'previousDebt', line.previousBalanceMinorUnits),
        !line.isDone && describeAmount('payments', totals.paymentsMinorUnits),
        ...(line.isDone ? [] : listLaterAmounts(line)).map(({ id, minorUnits }) =>
            describeAmount(id, id === 'laterSettled' ? minorUnits : Math.abs(minorUnits)),
        ),
    );
}

export function PayrollRow({ line, onToggle, onPress }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const { worker, isSelected, amountMinorUnits, payableMinorUnits } = line;
    const hasDebt = line.signedPayableMinorUnits < 0;
    const subtitle = (
        <>
            <AppText variant="secondary" tone={hasDebt ? 'warning' : undefined}>
                {hasDebt ? getDebtLabel(t, formatters, line) : getDetails(t, formatters, line)}
            </AppText>
            {!line.isDone && payableMinorUnits === 0 && line.scheduledPaymentsMinorUnits > 0 ? (
                <AppText variant="secondary" tone="info">
                    {t('earnings.paymentScheduled')}
                </AppText>
            ) : null}
            {!line.isDone && amountMinorUnits !== payableMinorUnits ? (
                <AppText variant="secondary" tone="accent">
                    {t('earnings.payroll.changedFrom', {
                        amount: formatters.formatShortMoney(payableMinorUnits),
                    })}
                </AppText>
            ) : null}
        </>
    );

    if (line.isDone) {
        return (
            <ListRow
                title={worker.name}
                subtitle={subtitle}
                value={formatters.formatMoney(line.totals.paymentsMinorUnits)}
                valueCaption={t('terms.settlementStatus.paid')}
                onPress={onPress}
            />
        );
    }
    return (
        <View>
            <ListRow
                leading={<View style={styles.checkboxSpace} />}
                title={worker.name}
                subtitle={subtitle}
                value={formatters.formatMoney(amountMinorUnits)}
                valueTone={isSelected ? undefined : 'neutral'}
                valueCaption={amountMinorUnits > 0 ? t(`terms.method.${line.method}`) : null}
                accessibilityHint={t('earnings.payroll.rowHint')}
                onPress={onPress}
            />
            <PressableArea
                role="checkbox"
                aria-checked={isSelected}
                label={t('earnings.payroll.include', { workerName: worker.name })}
                style={styles.checkboxTarget}
                onPress={onToggle}
            >
                <CheckboxMark isChecked={isSelected} />
            </PressableArea>
        </View>
    );
}

// The checkbox lies over the row, since a screen reader cannot reach a control inside a button.
const styles = StyleSheet.create({
    checkboxSpace: { width: CHECKBOX_SIZE },
    checkboxTarget: {
        height: '100%',
        justifyContent: 'center',
        paddingLeft: SPACING.lg,
        position: 'absolute',
        width: TOUCH_TARGET_SIZE,
    },
});
