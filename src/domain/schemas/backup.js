// Input rules for backups, restores and typed confirmations.
import * as z from 'zod';

import { normalizeSearchText } from '../search';
import { settingsSchema } from './settings';

const MIN_PASSPHRASE_LENGTH = 8;

// Keyboards differ in how they encode `ş`, and some append a space to a suggested word.
const passphraseSchema = z
    .string('PASSPHRASE_REQUIRED')
    .overwrite((text) => text.normalize('NFKC').trim())
    .min(1, 'PASSPHRASE_REQUIRED');

export const backupSchema = z.object({
    passphrase: passphraseSchema.refine(
        (text) => Array.from(text).length >= MIN_PASSPHRASE_LENGTH,
        'PASSPHRASE_TOO_SHORT',
    ),
});

export const backupFormSchema = backupSchema
    .extend({ repeatedPassphrase: passphraseSchema })
    .refine(({ passphrase, repeatedPassphrase }) => passphrase === repeatedPassphrase, {
        error: 'PASSPHRASES_DIFFER',
        path: ['repeatedPassphrase'],
    });

export const restoreSchema = z.object({ passphrase: passphraseSchema });

export const manifestSchema = z.object({
    createdAt: z.int().min(0).max(Date.UTC(9999, 0)),
    settings: settingsSchema,
});

/** Accepts `word` in any letter case: `SİL`, `SIL`, `sil` and `sıl` are the same word. */
export function createTypedWordSchema(word) {
    const isExpectedWord = (text) => normalizeSearchText(text) === normalizeSearchText(word);
    return z.object({ typedWord: z.string().refine(isExpectedWord, 'TYPED_WORD_DIFFERS') });
}
