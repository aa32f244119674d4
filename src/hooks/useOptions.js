// Sites, projects and workers as options for OptionSheet, OptionChip and OptionBox.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices, useSettings } from '../context/RuntimeContext';
import { describeError } from '../i18n/describeError';
import { showErrorToast } from '../utils/toasts';
import { useAsyncQuery } from './useAsyncQuery';

/** Returns the query's rows, or none while it loads. A failure shows a toast. */
function useRows({ data, error }) {
    const { t } = useTranslation();
    const { currency } = useSettings();
    useEffect(() => {
        if (error) {
            showErrorToast(t('common.loadFailed'), describeError(t, error, currency));
        }
    }, [currency, error, t]);
    return data ?? [];
}

/** Leaves out archived sites, unless `includesClosed` is set or one is `selectedId`. */
export function useSiteOptions({ selectedId, includesClosed } = {}) {
    const { t } = useTranslation();
    const sites = useRows(useAsyncQuery(useServices().sites.listSites));
    return sites
        .filter(({ id, status }) => includesClosed || status !== 'archived' || id === selectedId)
        .map(({ id, name, status }) => ({
            value: id,
            label: name,
            detail: status === 'active' ? null : t(`terms.siteStatus.${status}`),
        }));
}

/** Leaves out finished projects, unless `includesClosed` is set or one is `selectedId`. */
export function useProjectOptions(siteId, { selectedId, includesClosed } = {}) {
    const { listProjects } = useServices().projects;
    const projects = useRows(useAsyncQuery(listProjects, [siteId], { isEnabled: Boolean(siteId) }));
    return projects
        .filter(({ id, status }) => includesClosed || status === 'active' || id === selectedId)
        .map(({ id, name }) => ({ value: id, label: name }));
}

/** Lists active workers, then inactive ones, who may still be owed. */
export function useWorkerOptions() {
    const { t } = useTranslation();
    const workers = useRows(useAsyncQuery(useServices().workers.searchWorkers));
    return [
        ...workers.filter(({ isActive }) => isActive),
        ...workers.filter(({ isActive }) => !isActive),
    ].map((worker) => ({
        value: worker.id,
        label: worker.name,
        detail: worker.isActive ? worker.siteNames : t('common.inactive'),
        hasInitials: true,
        worker,
    }));
}
