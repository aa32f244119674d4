// Input rules for reminders.
import * as z from 'zod';

import { REMINDER_REPEATS, REMINDER_TYPES } from '../constants';
import { createEnumSchema, dateSchema, nameSchema, optionalIdSchema } from './fields';

const fireAtSchema = z
    .string('DATE_REQUIRED')
    .regex(/^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d$/, 'DATE_REQUIRED')
    .refine((fireAt) => dateSchema.safeParse(fireAt.slice(0, 10)).success, 'DATE_OUT_OF_RANGE');

export const reminderSchema = z.object({
    title: z.string('TITLE_REQUIRED').trim().min(1, 'TITLE_REQUIRED').pipe(nameSchema),
    type: createEnumSchema(REMINDER_TYPES),
    fireAt: fireAtSchema,
    repeat: createEnumSchema(REMINDER_REPEATS).default('none'),
    workerId: optionalIdSchema,
    siteId: optionalIdSchema,
    isEnabled: z.boolean().default(true),
});
