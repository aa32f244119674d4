// Loads the settings and opens the ledger, then renders its children.
import { useCallback, useEffect, useState } from 'react';

import { DelayedSpinner } from '../../components/ds';
import { useServices } from '../../context/RuntimeContext';
import { LedgerLockedScreen } from './LedgerLockedScreen';

export function LedgerGate({ children }) {
    const services = useServices();
    const [state, setState] = useState({ isOpen: false, error: null });

    const openLedger = useCallback(async () => {
        try {
            await services.settings.loadSettings();
            await services.ledger.openLedger();
            setState({ isOpen: true, error: null });
        } catch (error) {
            setState({ isOpen: false, error });
        }
    }, [services]);

    useEffect(() => {
        openLedger();
    }, [openLedger]);

    if (state.error) {
        return <LedgerLockedScreen error={state.error} onRetry={openLedger} />;
    }
    return state.isOpen ? children : <DelayedSpinner />;
}
