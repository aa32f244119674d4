// Input rules for workers, their pay terms and their assignments.
import * as z from 'zod';

import {
    DEFAULT_OVERTIME_MULTIPLIER,
    DEFAULT_STANDARD_HOURS,
    MAX_HOURS_PER_DAY,
    MAX_RATE_MINOR_UNITS,
    PAY_BASES,
    WORKER_TYPES,
} from '../constants';
import {
    amountOrZeroSchema,
    createDecimalSchema,
    createEnumSchema,
    createMoneySchema,
    dateSchema,
    idSchema,
    nameSchema,
    noteSchema,
    optionalIdSchema,
    shortTextSchema,
} from './fields';

export const OPENING_DIRECTIONS = ['owedToWorker', 'owedByWorker'];

export const rateSchema = createMoneySchema(MAX_RATE_MINOR_UNITS, 'RATE_TOO_LARGE');
export const overtimeMultiplierSchema = createDecimalSchema(1, 3, 'MULTIPLIER_OUT_OF_RANGE');
const standardHoursSchema = createDecimalSchema(
    0.01,
    MAX_HOURS_PER_DAY,
    'STANDARD_HOURS_OUT_OF_RANGE',
);

export const payTermsSchema = z.object({
    payBasis: createEnumSchema(PAY_BASES).default('daily'),
    rateMinorUnits: rateSchema,
    standardHours: standardHoursSchema.default(DEFAULT_STANDARD_HOURS),
    overtimeMultiplier: overtimeMultiplierSchema.default(DEFAULT_OVERTIME_MULTIPLIER),
});

export const payTermsChangeSchema = payTermsSchema.extend({ effectiveFrom: dateSchema });

export const workerDetailsSchema = z.object({
    name: nameSchema,
    type: createEnumSchema(WORKER_TYPES).default('employee'),
    phone: shortTextSchema,
    defaultSiteId: optionalIdSchema,
    startDate: dateSchema,
    notes: noteSchema,
    openingAmountMinorUnits: amountOrZeroSchema.nullable().default(null),
    openingDirection: createEnumSchema(OPENING_DIRECTIONS).default('owedToWorker'),
});

export const newWorkerSchema = workerDetailsSchema.extend(payTermsSchema.shape);

export const crewImportSchema = z.object({
    text: z.string().regex(/\S/, 'CREW_LIST_EMPTY'),
    defaultSiteId: optionalIdSchema,
    payBasis: payTermsSchema.shape.payBasis,
    /** For the lines that give no rate. */
    rateMinorUnits: rateSchema.nullable().default(null),
    startDate: dateSchema,
});

export const assignmentSchema = z.object({
    siteId: idSchema,
    projectId: optionalIdSchema,
    fromDate: dateSchema,
    /** True moves the worker; false adds a site beside the current ones. */
    endsOtherAssignments: z.boolean().default(true),
});

export const workerAssignmentSchema = assignmentSchema.extend({
    workerId: z.string('WORKER_REQUIRED'),
});
