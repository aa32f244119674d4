// The cash and bank totals of the selected `lines`, and the button that pays them.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton, AppText } from '../../../components/ds';
import { PAYMENT_METHODS } from '../../../domain/constants';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../i18n/labels';
import { SPACING } from '../../../theme/tokens';
import { summarizePayments } from './payrollLines';

export function PayrollFooter({ lines, onPay }) {
    const { t } = useTranslation();
    const { formatMoney } = useFormatters();
    const { paidCount, unpaidCount, amountsByMethod, totalMinorUnits } = summarizePayments(lines);

    function getLabel() {
        if (paidCount > 0) {
            const action = t('earnings.payroll.pay', { count: paidCount });
            return joinDetails(action, formatMoney(totalMinorUnits));
        }
        return unpaidCount > 0
            ? t('earnings.payroll.settle', { count: unpaidCount })
            : t('earnings.payroll.noneSelected');
    }

    return (
        <>
            <View style={styles.totals}>
                {PAYMENT_METHODS.map((method) => (
                    <AppText key={method} isNumeric variant="secondary">
                        {`${t(`terms.method.${method}`)} ${formatMoney(amountsByMethod[method])}`}
                    </AppText>
                ))}
            </View>
            <ActionButton label={getLabel()} isDisabled={lines.length === 0} onPress={onPay} />
        </>
    );
}

const styles = StyleSheet.create({
    totals: {
        columnGap: SPACING.md,
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
    },
});
