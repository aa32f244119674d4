// Deletes a row's stored entry, after a confirmation.
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../../components/ds';
import { useServices } from '../../../context/RuntimeContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { showSuccessToast } from '../../../utils/toasts';

export function DeleteEntryButton({ row, onDeleted }) {
    const { t } = useTranslation();
    const { formatMoney } = useFormatters();
    const { deleteEntry } = useServices().attendance;
    const { entry } = row;
    const deleteAction = useAsyncAction(() => deleteEntry(entry.id), {
        getConfirmation: () => ({
            title: t('attendance.delete.title'),
            message: t('attendance.delete.message', {
                workerName: row.name,
                date: entry.date,
                siteName: entry.siteName,
                status: t(`terms.attendanceStatus.${entry.status}`),
                amount: formatMoney(entry.amountMinorUnits),
            }),
            confirmLabel: t('common.delete'),
            isDestructive: true,
        }),
        failureTitleKey: 'attendance.delete.failed',
        onSuccess: () => {
            showSuccessToast(t('attendance.delete.done'));
            onDeleted();
        },
    });
    return (
        <ActionButton
            variant="destructiveOutline"
            icon="trash-2"
            label={t('attendance.delete.action')}
            isBusy={deleteAction.isPending}
            onPress={deleteAction.run}
        />
    );
}
