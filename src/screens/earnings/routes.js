export const EARNINGS_ROUTES = {};
