// Input rules for cash transactions.
import * as z from 'zod';

import {
    CASH_CATEGORIES,
    CASH_TRANSACTION_TYPES,
    OPENING_CASH_CATEGORY,
    PAYMENT_METHODS,
    WORKER_CASH_TYPES,
} from '../constants';
import {
    amountSchema,
    createEnumSchema,
    dateSchema,
    noteSchema,
    optionalIdSchema,
    shortTextSchema,
} from './fields';

const BUILT_IN_CATEGORIES = [OPENING_CASH_CATEGORY, ...Object.values(CASH_CATEGORIES).flat()];

export const paymentMethodSchema = createEnumSchema(PAYMENT_METHODS).default('cash');

// The `@` prefix marks a built-in key, which the search index leaves out.
const categorySchema = shortTextSchema.refine(
    (category) => !category?.startsWith('@') || BUILT_IN_CATEGORIES.includes(category),
    'CATEGORY_RESERVED',
);

/** Clears the fields that the type does not take, such as the worker of an expense. */
function clearInapplicableFields(input) {
    const isWorkerType = WORKER_CASH_TYPES.includes(input.type);
    const takesSite = input.type !== 'transfer' && input.category !== OPENING_CASH_CATEGORY;
    const siteId = takesSite ? input.siteId : null;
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
        category: categorySchema,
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
