// Deletes a cash transaction, after a confirmation that names it and the consequence.
import { useTranslation } from 'react-i18next';

import { useServices, useToday } from '../../context/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { getCashTransactionTitle, joinDetails } from '../../i18n/labels';
import { showSuccessToast } from '../../utils/toasts';

/** Returns the action, whose `run` takes the transaction with its `workerName`. */
export function useCashTransactionDeletion(onDeleted) {
    const { t } = useTranslation();
    const { formatDate, formatMoney } = useFormatters();
    const { deleteCashTransaction } = useServices().cash;
    const today = useToday();

    function getConfirmation(cashTransaction) {
        const { type, date, amountMinorUnits, workerName } = cashTransaction;
        return {
            title: t('cash.delete.title'),
            message: t('cash.delete.message', {
                record: joinDetails(getCashTransactionTitle(t, cashTransaction), workerName),
                amount: formatMoney(amountMinorUnits),
                date: formatDate(date),
                consequence: t(`cash.delete.consequence.${date > today ? 'scheduled' : type}`),
            }),
            confirmLabel: t('common.delete'),
            isDestructive: true,
        };
    }

    return useAsyncAction(({ id }) => deleteCashTransaction(id), {
        getConfirmation,
        failureTitleKey: 'cash.delete.failed',
        onSuccess: () => {
            showSuccessToast(t('cash.delete.done'));
            onDeleted?.();
        },
    });
}
