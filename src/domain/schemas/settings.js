// Input rules for the settings.
import * as z from 'zod';

import { DEFAULT_OVERTIME_MULTIPLIER, LOCALES } from '../constants';
import { CURRENCY_SYMBOLS } from '../money';
import { createEnumSchema } from './fields';
import { overtimeMultiplierSchema } from './worker';

export const settingsSchema = z.object({
    currency: createEnumSchema(Object.keys(CURRENCY_SYMBOLS)).default('TRY'),
    locale: createEnumSchema(LOCALES),
    lockEnabled: z.boolean().default(false),
    defaultOvertimeMultiplier: overtimeMultiplierSchema.default(DEFAULT_OVERTIME_MULTIPLIER),
});

export const defaultMultiplierSchema = settingsSchema.pick({ defaultOvertimeMultiplier: true });
