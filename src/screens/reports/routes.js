import { ReportsScreen } from './ReportsScreen';

export const REPORT_ROUTES = { Reports: ReportsScreen };
