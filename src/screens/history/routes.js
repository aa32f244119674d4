import { HistoryScreen } from './HistoryScreen';

export const HISTORY_ROUTES = { History: HistoryScreen };
