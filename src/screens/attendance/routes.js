export const ATTENDANCE_ROUTES = {};
