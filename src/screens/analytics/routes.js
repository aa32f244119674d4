export const ANALYTICS_ROUTES = {};
