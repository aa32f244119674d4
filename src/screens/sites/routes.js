import { SiteDetailScreen } from './SiteDetailScreen';
import { SiteFormScreen } from './SiteFormScreen';
import { SitesScreen } from './SitesScreen';

export const SITE_ROUTES = {
    Sites: SitesScreen,
    SiteDetail: SiteDetailScreen,
    SiteForm: SiteFormScreen,
};
