// Finds and reads the rate in a line of a crew list.
import { LedgerError } from './errors';
import { parseMoney } from './money';
import { validateInput } from './schemas/fields';
import { rateSchema } from './schemas/worker';

const CURRENCY_MARKS = {
    TRY: '₺|tl|try|l[iİı]ra',
    USD: '\\$|usd',
    EUR: '€|eur',
    GBP: '£|gbp',
    AZN: '₼|azn',
};
const MARK = `(?:${Object.values(CURRENCY_MARKS).join('|')})`;
// A space groups digits only below 100,000, so `800 900` is two numbers.
const NUMBER = "(?:\\d{1,2} \\d{3}(?!\\d)|\\d+)(?:[.,']\\d+)*";
const WORD_CHARACTER = '[a-z\\u00C0-\\u024F\\d]';

/** Has one capturing group, so that String.split keeps the amounts at the odd indexes. */
export const AMOUNT = new RegExp(
    `(?<!${WORD_CHARACTER})((?:${MARK} ?)?${NUMBER}(?: ?${MARK})?)(?!${WORD_CHARACTER})`,
    'i',
);
export const AMOUNT_CELL = new RegExp(
    `^[-−]?(?:${MARK} ?)?[-−]?\\d[\\d.,' ]*(?:${MARK}\\.?)?$`,
    'i',
);

function createUnitPattern(words, units) {
    return new RegExp(
        `(?:(?<![a-z\\u00C0-\\u024F])(?:${words})|(?:/ ?| (?:per|an?) )(?:${units}))(?!${WORD_CHARACTER})`,
        'gi',
    );
}

const UNIT_PATTERNS = {
    hourly: createUnitPattern(
        'saatl[iİı]k(?: [uü]cret)?|saat [uü]cret[iİ]|hourly(?: rate)?',
        'saat|sa|hour|hr|h',
    ),
    daily: createUnitPattern(
        'g[uü]nl[uü]k(?: [uü]cret)?|yevm[iİı]ye(?:s[iİı])?|daily(?: rate)?',
        'g[uü]n|day',
    ),
    weekly: createUnitPattern('haftal[iı]k|weekly', 'hafta|week'),
    balance: createUnitPattern('avans[iı]?|alaca[kğ][iı]?|bor[cç]u?|advance|owes', 'advance'),
    monthly: createUnitPattern('ayl[iı]k|maa[sş]|monthly', 'ay|month'),
};

/** Returns the key of UNIT_PATTERNS that `text` names, or null. */
export function findRateUnit(text) {
    return Object.keys(UNIT_PATTERNS).find((unit) => text.search(UNIT_PATTERNS[unit]) >= 0) ?? null;
}

export function removeRateUnits(text) {
    return Object.values(UNIT_PATTERNS).reduce(
        (remainder, pattern) => remainder.replace(pattern, ' '),
        text,
    );
}

/** Returns integer minor units. Throws a LedgerError whose code names the cause. */
export function parseRate(text, { locale, currency }) {
    const markedCurrency = Object.keys(CURRENCY_MARKS).find((code) =>
        new RegExp(CURRENCY_MARKS[code], 'i').test(text),
    );
    const minorUnits = parseMoney(text, locale);
    if (markedCurrency && markedCurrency !== currency) {
        throw new LedgerError(
            'LINE_OTHER_CURRENCY',
            `text "${text}" is not in currency ${currency}`,
        );
    }
    if (/^(0\d|\d{7,}$)/.test(text)) {
        throw new LedgerError('LINE_PHONE_OR_RATE', `text "${text}" may be part of a phone number`);
    }
    if (/^\d$/.test(text) && minorUnits > 0) {
        throw new LedgerError('LINE_NAME_OR_RATE', `text "${text}" may be part of the name`);
    }
    return validateInput(rateSchema, minorUnits);
}
