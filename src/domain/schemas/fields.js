// Field rules that forms and services share. Each zod message is an error code for i18n.
import * as z from 'zod';

import {
    MAX_AMOUNT_MINOR_UNITS,
    MAX_DATE,
    MAX_NAME_LENGTH,
    MAX_NOTE_LENGTH,
    MIN_DATE,
} from '../constants';
import { LedgerError } from '../errors';
import { toHundredths } from '../numbers';
import { collapseWhitespace } from '../search';

// Hermes has no JIT compiler, so zod's generated validators cost more than they save.
z.config({ jitless: true });

/** A numeric form field holds `{ text, errorCode }` while its text cannot be parsed. */
function createNumberSchema(requiredCode) {
    return z.number({ error: (issue) => issue.input?.errorCode ?? requiredCode });
}

export function createMoneySchema(maxMinorUnits, tooLargeCode) {
    return createNumberSchema('AMOUNT_REQUIRED')
        .refine(Number.isInteger, 'TOO_MANY_DECIMALS')
        .min(0, 'AMOUNT_NEGATIVE')
        .max(maxMinorUnits, tooLargeCode);
}

export function createDecimalSchema(minimum, maximum, outOfRangeCode) {
    return createNumberSchema('NUMBER_REQUIRED')
        .min(minimum, outOfRangeCode)
        .max(maximum, outOfRangeCode)
        .refine((value) => toHundredths(value) / 100 === value, 'TOO_MANY_DECIMALS');
}

export function createEnumSchema(values) {
    return z.enum(values, 'CHOICE_REQUIRED');
}

/** Missing and blank text both become null. */
function createOptionalTextSchema(maxLength, tooLongCode) {
    return z
        .string()
        .trim()
        .max(maxLength, tooLongCode)
        .nullish()
        .transform((text) => text || null);
}

export const idSchema = z.string('CHOICE_REQUIRED');
export const optionalIdSchema = idSchema.nullable().default(null);
export const nameSchema = z
    .string('NAME_REQUIRED')
    .overwrite((text) => collapseWhitespace(text.normalize('NFC')))
    .min(1, 'NAME_REQUIRED')
    .max(MAX_NAME_LENGTH, 'TEXT_TOO_LONG');
export const shortTextSchema = createOptionalTextSchema(MAX_NAME_LENGTH, 'TEXT_TOO_LONG');
export const noteSchema = createOptionalTextSchema(MAX_NOTE_LENGTH, 'NOTE_TOO_LONG');
export const dateSchema = z.iso
    .date('DATE_REQUIRED')
    .refine((date) => date >= MIN_DATE && date <= MAX_DATE, 'DATE_OUT_OF_RANGE');
export const amountOrZeroSchema = createMoneySchema(MAX_AMOUNT_MINOR_UNITS, 'AMOUNT_TOO_LARGE');
export const amountSchema = amountOrZeroSchema.refine((amount) => amount !== 0, 'AMOUNT_ZERO');
export const periodSchema = z
    .object({ from: dateSchema, to: dateSchema })
    .refine(({ from, to }) => from <= to, { error: 'END_BEFORE_START', path: ['to'] });

/** Returns the normalized input, or throws a LedgerError for the first invalid field. */
export function validateInput(schema, input) {
    const result = schema.safeParse(input);
    if (result.success) {
        return result.data;
    }
    const [{ message: code, path }] = result.error.issues;
    const field = path.join('.');
    throw new LedgerError(code, `invalid value for field "${field}"`, { field });
}
