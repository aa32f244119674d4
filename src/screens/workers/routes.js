export const WORKER_ROUTES = {};
