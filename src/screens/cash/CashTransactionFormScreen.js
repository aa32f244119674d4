// Adds a cash transaction prefilled from the route, or edits the one that `cashTransactionId` names.
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components/ds';
import { useServices } from '../../context/RuntimeContext';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { CashTransactionForm } from './CashTransactionForm';

export function CashTransactionFormScreen({ route }) {
    const { t } = useTranslation();
    const { cashTransactionId, ...prefilledValues } = route.params ?? {};
    const query = useAsyncQuery(useServices().cash.getCashTransaction, [cashTransactionId], {
        isEnabled: Boolean(cashTransactionId),
    });
    if (!cashTransactionId) {
        return <CashTransactionForm prefilledValues={prefilledValues} />;
    }
    return (
        <QueryScreen title={t('cash.form.editTitle')} query={query}>
            {(cashTransaction) => <CashTransactionForm cashTransaction={cashTransaction} />}
        </QueryScreen>
    );
}
