// A request for a report, and the filters that each type of report takes.
import * as z from 'zod';

import { CASH_TRANSACTION_TYPES } from '../constants';
import { createEnumSchema, optionalIdSchema, periodSchema } from './fields';

export const REPORT_FILTERS = {
    attendanceTable: ['siteId', 'projectId'],
    workerStatement: ['workerId'],
    payrollSheet: ['siteId'],
    cashBook: ['cashType', 'siteId', 'workerId'],
    siteCost: ['siteId', 'projectId'],
    fullData: ['siteId'],
};
export const REPORT_TYPES = Object.keys(REPORT_FILTERS);
export const REPORT_FORMATS = ['pdf', 'xlsx'];

/** Drops the filters that `type` does not take, so that no heading names an unused filter. */
function pickFilters({ type, format, period, ...filters }) {
    const entries = REPORT_FILTERS[type].map((name) => [name, filters[name]]);
    return { type, format, period, ...Object.fromEntries(entries) };
}

export const reportRequestSchema = z
    .object({
        type: createEnumSchema(REPORT_TYPES),
        format: createEnumSchema(REPORT_FORMATS).default('pdf'),
        period: periodSchema,
        siteId: optionalIdSchema,
        projectId: optionalIdSchema,
        workerId: optionalIdSchema,
        cashType: createEnumSchema(CASH_TRANSACTION_TYPES).nullable().default(null),
    })
    .refine(({ type, workerId }) => type !== 'workerStatement' || workerId !== null, {
        error: 'WORKER_REQUIRED',
        path: ['workerId'],
    })
    .transform(pickFilters);
