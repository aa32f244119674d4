// Starts an empty ledger beside one that cannot be opened.
import { useTranslation } from 'react-i18next';

import { InlineAlert } from '../../components/ds';
import { useServices } from '../../context/RuntimeContext';
import { TypedConfirmationScreen } from './TypedConfirmationScreen';

export function NewLedgerScreen() {
    const { t } = useTranslation();
    const { startNewLedger } = useServices().reset;
    return (
        <TypedConfirmationScreen keyPrefix="ledger.newLedger" onConfirm={startNewLedger}>
            <InlineAlert tone="neutral" icon="archive" message={t('ledger.keptAside')} />
        </TypedConfirmationScreen>
    );
}
