// The site that a new worker's form starts with.
import { useLastSiteId, useServices } from '../../context/RuntimeContext';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';

/** The query's data is `requestedSiteId`, else the last chosen site, else the only one, else null. */
export function useDefaultSiteQuery(requestedSiteId) {
    const { listSites } = useServices().sites;
    const lastSiteId = useLastSiteId();
    return useAsyncQuery(async () => {
        const siteIds = (await listSites())
            .filter(({ status }) => status !== 'archived')
            .map(({ id }) => id);
        const onlySiteId = siteIds.length === 1 ? siteIds[0] : null;
        return [requestedSiteId, lastSiteId].find((id) => siteIds.includes(id)) ?? onlySiteId;
    });
}
