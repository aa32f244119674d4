// Shows what is still owed, offers a backup, and deletes everything after the typed word.
import { useServices } from '../../context/RuntimeContext';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { TypedConfirmationScreen } from '../ledger/TypedConfirmationScreen';
import { CurrentLedgerSections } from './CurrentLedgerSections';

export function DeleteAllDataScreen() {
    const { ledger, reset } = useServices();
    const overviewQuery = useAsyncQuery(ledger.loadLedgerOverview);
    return (
        <TypedConfirmationScreen keyPrefix="ledger.deleteAll" onConfirm={reset.deleteAllData}>
            <CurrentLedgerSections overviewQuery={overviewQuery} />
        </TypedConfirmationScreen>
    );
}
