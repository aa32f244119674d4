// The format versions, oldest first. A released migration never changes: append a new one.
import { CHANGE_TRACKING_STATEMENTS } from './v1/changeTracking';
import { SUMMARY_STATEMENTS } from './v1/summaries';
import { TABLE_STATEMENTS } from './v1/tables';

export const MIGRATIONS = [
    [...TABLE_STATEMENTS, ...SUMMARY_STATEMENTS, ...CHANGE_TRACKING_STATEMENTS],
];
export const FORMAT_VERSION = MIGRATIONS.length;
