// Loads the site that `siteId` names, with its projects and assignments.
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components/ds';
import { useServices } from '../../context/RuntimeContext';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { SiteDetail } from './SiteDetail';

export function SiteDetailScreen({ route }) {
    const { t } = useTranslation();
    const query = useAsyncQuery(useServices().sites.loadSiteDetail, [route.params.siteId]);
    return (
        <QueryScreen title={t('common.site')} query={query}>
            {(detail) => <SiteDetail detail={detail} />}
        </QueryScreen>
    );
}
