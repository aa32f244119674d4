// The delete button of a stored cash transaction's form.
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../components/ds';
import { useWorkerOptions } from '../../hooks/useOptions';
import { useCashTransactionDeletion } from './useCashTransactionDeletion';

export function DeleteCashTransactionButton({ cashTransaction, onDeleted }) {
    const { t } = useTranslation();
    const workerName = useWorkerOptions().find(
        ({ value }) => value === cashTransaction.workerId,
    )?.label;
    const deletion = useCashTransactionDeletion(onDeleted);
    return (
        <ActionButton
            variant="destructiveOutline"
            icon="trash-2"
            label={t('cash.delete.label')}
            isBusy={deletion.isPending}
            onPress={() => deletion.run({ ...cashTransaction, workerName })}
        />
    );
}
