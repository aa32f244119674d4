// A cash transaction in a list. It needs the names that the cash book's query joins.
import { useTranslation } from 'react-i18next';

import { useToday } from '../context/RuntimeContext';
import { OPENING_CASH_CATEGORY } from '../domain/constants';
import { useFormatters } from '../hooks/useFormatters';
import {
    getCashTransactionDetails,
    getCashTransactionTitle,
    getCategoryLabel,
    joinDetails,
} from '../i18n/labels';
import { ListRow } from './ds';

const TYPE_ICONS = {
    income: 'arrow-down-left',
    expense: 'package',
    advance: 'arrow-up-right',
    payment: 'check',
    transfer: 'repeat',
};

const CATEGORY_ICONS = new Map([
    [OPENING_CASH_CATEGORY, 'flag'],
    ['@equipment', 'tool'],
    ['@transport', 'truck'],
    ['@fuel', 'droplet'],
    ['@meals', 'coffee'],
    ['@lodging', 'home'],
    ['@taxes', 'file-text'],
]);

function getIcon({ type, category }, isScheduled) {
    if (isScheduled) {
        return 'clock';
    }
    return CATEGORY_ICONS.get(category) ?? TYPE_ICONS[type];
}

/** `isInCashBook` shows the worker and the running balance; elsewhere the row shows its date. */
export function CashTransactionRow({ cashTransaction, isInCashBook, isDisabled, onPress }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const { type, date, category, workerId, amountMinorUnits, signedAmountMinorUnits } =
        cashTransaction;
    const isScheduled = date > useToday();
    const title = getCashTransactionTitle(t, cashTransaction);
    const incomeTone = type === 'income' ? 'success' : undefined;
    return (
        <ListRow
            icon={getIcon(cashTransaction, isScheduled)}
            title={joinDetails(title, isInCashBook && cashTransaction.workerName)}
            subtitle={joinDetails(
                (isScheduled || !isInCashBook) && formatters.formatDay(date),
                workerId && category && getCategoryLabel(t, category),
                getCashTransactionDetails(t, formatters, cashTransaction),
            )}
            value={
                type === 'transfer'
                    ? formatters.formatMoney(amountMinorUnits)
                    : formatters.formatSignedMoney(signedAmountMinorUnits)
            }
            valueTone={isScheduled ? 'neutral' : incomeTone}
            valueCaption={
                isInCashBook && !isScheduled
                    ? formatters.formatMoney(cashTransaction.runningBalanceMinorUnits)
                    : null
            }
            isDisabled={isDisabled}
            onPress={onPress}
        />
    );
}
