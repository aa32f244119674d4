// Renders none of its children until the settings say whether the app lock is on.
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components/ds';
import { useServices } from '../../context/RuntimeContext';
import { AppLockLayer } from './AppLockLayer';

export function AppLockGate({ children }) {
    const { t } = useTranslation();
    const { loadSettings } = useServices().settings;
    const [{ isLoaded, error }, setOutcome] = useState({});

    const reload = useCallback(async () => {
        try {
            await loadSettings();
            setOutcome({ isLoaded: true });
        } catch (loadError) {
            setOutcome({ error: loadError });
        }
    }, [loadSettings]);

    useEffect(() => {
        reload();
    }, [reload]);

    if (error) {
        return <QueryScreen title={t('common.appName')} query={{ error, reload }} />;
    }
    return isLoaded ? <AppLockLayer>{children}</AppLockLayer> : null;
}
