import { SiteFormScreen } from './SiteFormScreen';

export const SITE_ROUTES = { SiteForm: SiteFormScreen };
