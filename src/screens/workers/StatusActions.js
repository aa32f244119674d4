// Deactivates, reactivates or deletes a worker. One with records can only be deactivated.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../components/ds';
import { useServices } from '../../context/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { showSuccessToast } from '../../utils/toasts';

export function StatusActions({ profile: { worker, balanceMinorUnits, hasRecords } }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatMoney } = useFormatters();
    const { activateWorker, deactivateWorker, deleteWorker } = useServices().workers;
    const values = { workerName: worker.name, balance: formatMoney(balanceMinorUnits) };

    const activateAction = useAsyncAction(() => activateWorker(worker.id), {
        onSuccess: () => showSuccessToast(t('workers.activate.done')),
    });
    const deactivateAction = useAsyncAction(() => deactivateWorker(worker.id), {
        getConfirmation: (titleKey) => ({
            title: t(titleKey),
            message: t('workers.deactivate.message', values),
            confirmLabel: t('workers.deactivate.confirm'),
        }),
        onSuccess: () => showSuccessToast(t('workers.deactivate.done')),
    });
    const deleteAction = useAsyncAction(() => deleteWorker(worker.id), {
        getConfirmation: () => ({
            title: t('workers.delete.title'),
            message: t('workers.delete.message', values),
            confirmLabel: t('common.delete'),
            isDestructive: true,
        }),
        onSuccess: () => {
            showSuccessToast(t('workers.delete.done'));
            navigation.goBack();
        },
    });
    const offerDeactivation = () => deactivateAction.run('workers.delete.blockedTitle');

    return (
        <>
            {worker.isActive ? (
                <ActionButton
                    variant="secondary"
                    icon="user-x"
                    label={t('workers.deactivate.label')}
                    onPress={() => deactivateAction.run('workers.deactivate.title')}
                />
            ) : (
                <ActionButton
                    variant="secondary"
                    icon="user-check"
                    label={t('workers.activate.label')}
                    onPress={activateAction.run}
                />
            )}
            {worker.isActive || !hasRecords ? (
                <ActionButton
                    variant="destructiveOutline"
                    icon="trash-2"
                    label={t('workers.delete.label')}
                    onPress={hasRecords ? offerDeactivation : deleteAction.run}
                />
            ) : null}
        </>
    );
}
