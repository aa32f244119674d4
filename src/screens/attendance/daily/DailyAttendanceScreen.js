// Daily attendance. It opens on the route's site, else the last chosen one, else the first listed.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, ScreenLayout } from '../../../components/ds';
import { useLastSiteId, useServices } from '../../../context/RuntimeContext';
import { useAsyncQuery } from '../../../hooks/useAsyncQuery';
import { NoSiteView } from './NoSiteView';
import { DailyAttendanceEditor } from './DailyAttendanceEditor';

/** `sites` lists the active ones first. */
function findDefaultSiteId(sites, lastSiteId) {
    const openSites = sites.filter((site) => site.status !== 'archived');
    return (openSites.find((site) => site.id === lastSiteId) ?? openSites[0])?.id;
}

export function DailyAttendanceScreen({ route }) {
    const { t } = useTranslation();
    const lastSiteId = useLastSiteId();
    // Resolved once, so that a later load of the sites never moves unsaved input to another site.
    const [defaultSiteId, setDefaultSiteId] = useState(null);
    const siteId = route.params?.siteId ?? defaultSiteId;
    const sitesQuery = useAsyncQuery(useServices().sites.listSites, [], { isEnabled: !siteId });
    const loadedSiteId = sitesQuery.data && findDefaultSiteId(sitesQuery.data, lastSiteId);
    if (loadedSiteId) {
        setDefaultSiteId(loadedSiteId);
    }

    if (siteId) {
        return <DailyAttendanceEditor initialSiteId={siteId} initialDate={route.params?.date} />;
    }
    return (
        <ScreenLayout title={t('attendance.daily.title')}>
            <QueryView query={sitesQuery}>{() => <NoSiteView />}</QueryView>
        </ScreenLayout>
    );
}
