// Input rules for cash transactions.
import * as z from 'zod';

import { CASH_TRANSACTION_TYPES, PAYMENT_METHODS, WORKER_CASH_TYPES } from '../constants';
import {
    amountSchema,
    createEnumSchema,
    dateSchema,
    noteSchema,
    optionalIdSchema,
    shortTextSchema,
} from './fields';

export const paymentMethodSchema = createEnumSchema(PAYMENT_METHODS).default('cash');

/** Clears the fields that the type does not take, such as the worker of an expense. */
function clearInapplicableFields(input) {
    const isWorkerType = WORKER_CASH_TYPES.includes(input.type);
    const siteId = input.type === 'transfer' ? null : input.siteId;
    return {
        ...input,
        siteId,
        projectId: siteId ? input.projectId : null,
        workerId: isWorkerType ? input.workerId : null,
        settlementId: input.type === 'payment' ? input.settlementId : null,
        category: input.type === 'transfer' ? null : input.category,
    };
}

export const cashTransactionSchema = z
    .object({
        type: createEnumSchema(CASH_TRANSACTION_TYPES),
        amountMinorUnits: amountSchema,
        date: dateSchema,
        /** For a transfer, the account that the money leaves. */
        method: paymentMethodSchema,
        category: shortTextSchema,
        siteId: optionalIdSchema,
        projectId: optionalIdSchema,
        workerId: optionalIdSchema,
        settlementId: optionalIdSchema,
        note: noteSchema,
    })
    .refine(({ type, workerId }) => !WORKER_CASH_TYPES.includes(type) || Boolean(workerId), {
        error: 'WORKER_REQUIRED',
        path: ['workerId'],
        when: () => true,
    })
    .transform(clearInapplicableFields);
