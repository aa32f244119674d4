// Reopens a paid settlement or deletes an open one, after a confirmation.
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ds';
import { useServices } from '../../context/RuntimeContext';
import { getSettlementPeriod } from '../../domain/settlement';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { showSuccessToast } from '../../utils/toasts';

export function SettlementActionRow({ worker, settlement }) {
    const { t } = useTranslation();
    const { formatMoney, formatPeriod } = useFormatters();
    const { reopenSettlement, deleteSettlement } = useServices().settlements;
    const isOpen = settlement.status === 'open';
    const keyPrefix = `earnings.settlement.${isOpen ? 'delete' : 'reopen'}`;
    const action = useAsyncAction(
        () => (isOpen ? deleteSettlement : reopenSettlement)(settlement.id),
        {
            getConfirmation: () => ({
                title: t(`${keyPrefix}.title`),
                message: t(`${keyPrefix}.message`, {
                    workerName: worker.name,
                    period: formatPeriod(getSettlementPeriod(settlement)),
                    amount: formatMoney(settlement.currentFigures.grossMinorUnits),
                }),
                confirmLabel: t(`${keyPrefix}.confirm`),
                isDestructive: isOpen,
            }),
            onSuccess: () => showSuccessToast(t(`${keyPrefix}.done`)),
        },
    );
    return (
        <ListRow
            icon={isOpen ? 'trash-2' : 'unlock'}
            tone={isOpen ? 'danger' : undefined}
            title={t(`${keyPrefix}.action`)}
            label={t(`${keyPrefix}.action`)}
            onPress={action.run}
        />
    );
}
