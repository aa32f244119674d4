// Loads the settings, opens the ledger and finishes a pending restore, then renders its children.
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { DelayedSpinner } from '../../components/ds';
import { useServices } from '../../context/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { LockedNavigator } from './LockedNavigator';
import { RelaunchContext } from './RelaunchContext';

export function LedgerGate({ children }) {
    const services = useServices();
    const [{ isOpen, error }, setOutcome] = useState({});
    const [launchCount, setLaunchCount] = useState(0);
    // Its failure shows a toast and leaves the ledger open. The next launch tries again.
    const finishRestoreAction = useAsyncAction(services.restore.finishRestore, {
        failureTitleKey: 'ledger.launchIncomplete',
    });

    const launch = useEffectEvent(async () => {
        try {
            await services.settings.loadSettings();
            await services.ledger.openLedger();
            await finishRestoreAction.run();
            setOutcome({ isOpen: true });
        } catch (openError) {
            setOutcome({ error: openError });
        }
    });
    useEffect(() => {
        launch();
    }, [launchCount]);

    const relaunch = useCallback(() => {
        setOutcome({});
        setLaunchCount((count) => count + 1);
    }, []);

    if (!isOpen && !error) {
        return <DelayedSpinner />;
    }
    return (
        <RelaunchContext.Provider value={relaunch}>
            {isOpen ? children : <LockedNavigator error={error} />}
        </RelaunchContext.Provider>
    );
}
