import { AnalyticsScreen } from './AnalyticsScreen';

export const ANALYTICS_ROUTES = { Analytics: AnalyticsScreen };
