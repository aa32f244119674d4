// Reads and writes money. Amounts are integer minor units: 1,250.50 is 125050.
import { MAX_AMOUNT_MINOR_UNITS } from './constants';
import { LedgerError } from './errors';
import { groupDigits, SEPARATORS } from './numbers';

export const CURRENCY_SYMBOLS = { TRY: '₺', USD: '$', EUR: '€', GBP: '£', AZN: '₼' };

const CURRENCY_MARK = '(?:[₺$€£₼]|tl\\.?|try|l[iİı]ra|usd|eur|gbp|azn)';
const OUTER_CURRENCY_MARKS = new RegExp(`^${CURRENCY_MARK}|${CURRENCY_MARK}$`, 'gi');
const GROUPED_DIGITS = /^[1-9]\d{0,2}([.,' ])\d{3}(\1\d{3})*$/;
const MINUS_SIGN = '−';

export function assertMinorUnits(minorUnits) {
    if (!Number.isSafeInteger(minorUnits)) {
        throw new TypeError(`minorUnits must be a safe integer, received ${minorUnits}`);
    }
}

function createParseError(code, text) {
    return new LedgerError(code, `cannot parse text "${text}" as an amount`);
}

/** Returns the digits before and after the decimal separator, without group separators. */
function splitDigits(text, locale) {
    if (/^\d+$/.test(text)) {
        return [text, ''];
    }
    // `1,500` in Turkish is either 1.5 with three decimals or 1500 with an English separator.
    if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text) && text.includes(SEPARATORS[locale].decimal)) {
        throw createParseError('AMOUNT_AMBIGUOUS', text);
    }
    if (GROUPED_DIGITS.test(text)) {
        return [text.replace(/\D/g, ''), ''];
    }
    const [, integerText, separator, fractionDigits] = text.match(/^(.*)([.,])(\d*)$/) ?? [];
    const hasValidIntegerPart =
        separator !== undefined &&
        !integerText.includes(separator) &&
        (/^\d*$/.test(integerText) || GROUPED_DIGITS.test(integerText));
    if (!hasValidIntegerPart) {
        throw createParseError('AMOUNT_BAD_SEPARATORS', text);
    }
    if (fractionDigits.length > 2) {
        throw createParseError('TOO_MANY_DECIMALS', text);
    }
    return [integerText.replace(/\D/g, ''), fractionDigits];
}

/** Parses an amount typed in either language. Throws a LedgerError whose code names the cause. */
export function parseMoney(text, locale) {
    const numberText = text.trim().replace(OUTER_CURRENCY_MARKS, '').replace(/\s+/g, ' ').trim();
    if (numberText === '') {
        throw createParseError('AMOUNT_REQUIRED', text);
    }
    if (/^[-−–]/.test(numberText)) {
        throw createParseError('AMOUNT_NEGATIVE', text);
    }
    if (!/^[\d.,' ]+$/.test(numberText) || !/\d/.test(numberText)) {
        throw createParseError('NOT_A_NUMBER', text);
    }
    const [integerDigits, fractionDigits] = splitDigits(numberText, locale);
    const minorUnits = Number(integerDigits + fractionDigits.padEnd(2, '0'));
    if (minorUnits > MAX_AMOUNT_MINOR_UNITS) {
        throw createParseError('AMOUNT_TOO_LARGE', text);
    }
    return minorUnits;
}

/** Returns `{ whole: '−₺1.250', fraction: ',50' }`. Without `currency` there is no symbol. */
export function formatMoneyParts(minorUnits, { locale, currency }) {
    assertMinorUnits(minorUnits);
    const digits = String(Math.abs(minorUnits)).padStart(3, '0');
    const sign = minorUnits < 0 ? MINUS_SIGN : '';
    const symbol = currency ? (CURRENCY_SYMBOLS[currency] ?? `${currency} `) : '';
    return {
        whole: sign + symbol + groupDigits(digits.slice(0, -2), locale),
        fraction: SEPARATORS[locale].decimal + digits.slice(-2),
    };
}

export function formatMoney(minorUnits, options) {
    const { whole, fraction } = formatMoneyParts(minorUnits, options);
    return whole + fraction;
}

/** Like formatMoney, without a zero fraction. It never rounds. */
export function formatShortMoney(minorUnits, options) {
    const { whole, fraction } = formatMoneyParts(minorUnits, options);
    return minorUnits % 100 === 0 ? whole : whole + fraction;
}

/** Returns editable text with no group separator, which parseMoney reads in either language. */
export function formatMoneyInput(minorUnits, locale) {
    return formatShortMoney(minorUnits, { locale }).replaceAll(SEPARATORS[locale].group, '');
}
