// A worker's statement as AmountRow props. A total is the sum of the lines above it, back to and
// including the previous total of its section.
import { listLaterAmounts } from '../../domain/laterAmounts';
import { joinDetails } from '../../i18n/labels';

function listPeriodLines(t, formatters, { totals, adjustments, netMinorUnits }) {
    const wagesLine = { id: 'wages', minorUnits: totals.wagesMinorUnits };
    return [
        ...(adjustments.length > 0 ? [wagesLine] : []),
        ...adjustments.map(({ id, type, date, reason, signedAmountMinorUnits }) => ({
            id,
            adjustmentId: id,
            title: t(`terms.adjustmentType.${type}`),
            subtitle: joinDetails(formatters.formatDay(date), reason),
            minorUnits: signedAmountMinorUnits,
        })),
        { id: 'gross', minorUnits: totals.earnedMinorUnits, isTotal: adjustments.length > 0 },
        { id: 'advances', minorUnits: -totals.advancesMinorUnits },
        { id: 'payments', minorUnits: -totals.paymentsMinorUnits },
        { id: 'net', minorUnits: netMinorUnits, isTotal: true },
    ];
}

function listPayableLines(statement) {
    const { signedPayableMinorUnits } = statement;
    const debtLines = [
        { id: 'balance', minorUnits: signedPayableMinorUnits, isTotal: true },
        { id: 'carriedForward', minorUnits: -signedPayableMinorUnits },
    ];
    return [
        { id: 'previousBalance', minorUnits: statement.previousBalanceMinorUnits },
        { id: 'periodNet', minorUnits: statement.netMinorUnits },
        ...listLaterAmounts(statement),
        ...(signedPayableMinorUnits < 0 ? debtLines : []),
        { id: 'payable', minorUnits: statement.payableMinorUnits, isTotal: true },
    ];
}

/** `earnings` is the result of loadEarnings. Each line also has an `id` and a `sectionTitle`. */
export function listStatementLines(t, formatters, earnings) {
    const addTitles = (sectionTitle, lines) =>
        lines.map((line) => ({
            ...line,
            sectionTitle,
            title: line.title ?? t(`earnings.lines.${line.id}`),
        }));
    return [
        ...addTitles(
            formatters.formatPeriod(earnings.period),
            listPeriodLines(t, formatters, earnings),
        ),
        ...addTitles(t('earnings.payableSection'), listPayableLines(earnings)),
    ];
}
