// Labels that the earnings screens share. `t` is the translator.
import { getMonth, shiftDate } from '../../domain/dates';
import { joinDetails } from '../../i18n/labels';

/** `Owes you ₺2,000 · carries to April`, for a statement with a negative result. */
export function getDebtLabel(t, formatters, { period, signedPayableMinorUnits }) {
    const nextDate = shiftDate(period.to, 1);
    const endsMonth = getMonth(nextDate) !== getMonth(period.to);
    return joinDetails(
        t('earnings.owesYou', { amount: formatters.formatShortMoney(-signedPayableMinorUnits) }),
        endsMonth
            ? t('earnings.carriesTo', { month: formatters.formatDatePattern(nextDate, 'LLLL') })
            : t('earnings.carriesForward'),
    );
}

/** Returns StatusBadge's props for a settlement with its current state. */
export function getSettlementStatus(t, formatters, settlement) {
    const { status, isChanged, isPaymentScheduled, remainingMinorUnits } = settlement;
    const label = joinDetails(
        t(`terms.settlementStatus.${status}`),
        isChanged && t('earnings.settlement.changed'),
        isPaymentScheduled && t('earnings.paymentScheduled'),
        remainingMinorUnits > 0 &&
            t('earnings.remaining', { amount: formatters.formatMoney(remainingMinorUnits) }),
    );
    return { label, tone: status === 'paid' && !isChanged ? 'success' : 'warning' };
}
