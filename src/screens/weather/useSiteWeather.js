// A site's cached weather, refreshed in the background.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices, useToday } from '../../context/RuntimeContext';
import { useAppStateListener } from '../../hooks/useAppStateListener';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { useErrorDescriber } from '../../hooks/useErrorDescriber';

/**
 * Returns `{ records, notice }`. `notice` is `{ icon, message, retry }`, to show when `records` is
 * empty. The cache reloads after each commit, but a commit never starts a refresh, so neither a
 * save nor the caching itself sends a request.
 */
export function useSiteWeather(site, { from, to }) {
    const { t } = useTranslation();
    const describeError = useErrorDescriber();
    const { listCachedWeather, refreshWeather } = useServices().weather;
    const today = useToday();
    const isEnabled = Boolean(site.location);
    const { data, error, reload } = useAsyncQuery(listCachedWeather, [site.id, { from, to }], {
        isEnabled,
    });
    const [retryCount, setRetryCount] = useState(0);
    const [outcome, setOutcome] = useState({});
    const refreshKey = JSON.stringify([site.id, site.location, from, to, today, retryCount]);
    const retry = () => setRetryCount((count) => count + 1);

    useAppStateListener((appState) => appState === 'active' && retry());

    useEffect(() => {
        let isCurrent = true;
        async function refresh() {
            let refreshError;
            try {
                await refreshWeather(site.id, { from, to });
            } catch (caughtError) {
                refreshError = caughtError;
            }
            // Reloads first, so that the failure notice never flashes before the new records.
            if (isCurrent) {
                await reload();
            }
            if (isCurrent) {
                setOutcome({ refreshKey, refreshError });
            }
        }
        if (isEnabled) {
            refresh();
        }
        return () => {
            isCurrent = false;
        };
    }, [from, isEnabled, refreshKey, refreshWeather, reload, site.id, to]);

    function getNotice() {
        if (!isEnabled) {
            return { icon: 'map-pin', message: t('weather.noLocation') };
        }
        if (outcome.refreshKey !== refreshKey) {
            return { icon: 'cloud', message: t('weather.loading') };
        }
        const failure = error ?? outcome.refreshError;
        const message = failure ? describeError(failure) : t('errors.WEATHER_UNAVAILABLE');
        return { icon: 'cloud-off', message, retry };
    }

    return { records: data ?? [], notice: getNotice() };
}
