// Input rules for adjustments, settlements and payroll runs.
import * as z from 'zod';

import { ADJUSTMENT_TYPES, MAX_NOTE_LENGTH } from '../constants';
import { paymentMethodSchema } from './cash';
import {
    amountOrZeroSchema,
    amountSchema,
    createEnumSchema,
    dateSchema,
    idSchema,
    optionalIdSchema,
    periodSchema,
} from './fields';

export const adjustmentSchema = z.object({
    workerId: idSchema,
    type: createEnumSchema(ADJUSTMENT_TYPES),
    amountMinorUnits: amountSchema,
    date: dateSchema,
    reason: z
        .string('REASON_REQUIRED')
        .trim()
        .min(1, 'REASON_REQUIRED')
        .max(MAX_NOTE_LENGTH, 'NOTE_TOO_LONG'),
    siteId: optionalIdSchema,
    projectId: optionalIdSchema,
});

const workerPaymentSchema = z.object({
    workerId: idSchema,
    /** Zero settles without a payment. */
    amountMinorUnits: amountOrZeroSchema,
    method: paymentMethodSchema,
    /** The payable amount that the user saw. A repeated or stale request no longer matches it. */
    expectedPayableMinorUnits: z.number(),
});

export const settlementSchema = workerPaymentSchema.extend({
    period: periodSchema,
    paymentDate: dateSchema,
});

export const payrollRunSchema = z.object({
    period: periodSchema,
    paymentDate: dateSchema,
    payments: z
        .array(workerPaymentSchema)
        .min(1, 'WORKER_REQUIRED')
        .refine(
            (payments) =>
                new Set(payments.map(({ workerId }) => workerId)).size === payments.length,
            'WORKER_REPEATED',
        ),
});

/** The form for one worker's line of a payroll run. */
export const payrollLineSchema = workerPaymentSchema.pick({ amountMinorUnits: true, method: true });

export const payrollConfirmationSchema = payrollRunSchema.pick({ paymentDate: true });

const paymentDetailsSchema = settlementSchema.pick({ method: true, paymentDate: true });

/** The settlement form takes a typed amount only for a partial payment. */
export const settlementFormSchema = z.discriminatedUnion('paymentType', [
    paymentDetailsSchema.extend({ paymentType: z.enum(['full', 'none']) }),
    paymentDetailsSchema.extend({
        paymentType: z.literal('partial'),
        amountMinorUnits: amountSchema,
    }),
]);
