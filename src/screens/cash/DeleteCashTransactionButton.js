// Deletes a stored cash transaction, after a confirmation that names it and the consequence.
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../components/ds';
import { useServices, useToday } from '../../context/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useWorkerOptions } from '../../hooks/useOptions';
import { getCashTransactionTitle, joinDetails } from '../../i18n/labels';
import { showSuccessToast } from '../../utils/toasts';

export function DeleteCashTransactionButton({ cashTransaction, onDeleted }) {
    const { t } = useTranslation();
    const { formatDate, formatMoney } = useFormatters();
    const { deleteCashTransaction } = useServices().cash;
    const { id, type, date, amountMinorUnits, workerId } = cashTransaction;
    const workerName = useWorkerOptions().find((option) => option.value === workerId)?.label;
    const isScheduled = date > useToday();
    const deleteAction = useAsyncAction(() => deleteCashTransaction(id), {
        getConfirmation: () => ({
            title: t('cash.delete.title'),
            message: t('cash.delete.message', {
                record: joinDetails(getCashTransactionTitle(t, cashTransaction), workerName),
                amount: formatMoney(amountMinorUnits),
                date: formatDate(date),
                consequence: t(`cash.delete.consequence.${isScheduled ? 'scheduled' : type}`),
            }),
            confirmLabel: t('common.delete'),
            isDestructive: true,
        }),
        failureTitleKey: 'cash.delete.failed',
        onSuccess: () => {
            showSuccessToast(t('cash.delete.done'));
            onDeleted();
        },
    });
    return (
        <ActionButton
            variant="destructiveOutline"
            icon="trash-2"
            label={t('cash.delete.label')}
            isBusy={deleteAction.isPending}
            onPress={deleteAction.run}
        />
    );
}
