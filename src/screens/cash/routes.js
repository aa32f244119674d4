export const CASH_ROUTES = {};
