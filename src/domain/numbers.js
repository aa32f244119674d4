// Reads and writes hours, days and multipliers: decimals with at most two fraction digits.
import { LedgerError } from './errors';

export const SEPARATORS = {
    tr: { decimal: ',', group: '.' },
    en: { decimal: '.', group: ',' },
};

export function toHundredths(value) {
    return Math.round(value * 100);
}

/** Adds two-decimal values exactly: 0.1 + 0.2 is 0.3, not 0.30000000000000004. */
export function sumDecimals(values) {
    return values.reduce((total, value) => total + toHundredths(value), 0) / 100;
}

export function sumBy(items, getValue) {
    let total = 0;
    for (let index = 0; index < items.length; index += 1) {
        total += getValue(items[index]);
    }
    return total;
}

/** Parses `7,5` or `7.5`. Throws a LedgerError whose code names the cause. */
export function parseDecimal(text) {
    const normalizedText = text.trim().replace(',', '.');
    if (normalizedText === '') {
        throw new LedgerError('NUMBER_REQUIRED', 'text is empty');
    }
    if (!/^(\d+\.?\d*|\.\d+)$/.test(normalizedText)) {
        throw new LedgerError('NOT_A_NUMBER', `text "${text}" is not an unsigned decimal`);
    }
    if (/\.\d{3}/.test(normalizedText)) {
        throw new LedgerError('TOO_MANY_DECIMALS', `text "${text}" has over 2 fraction digits`);
    }
    return Number(normalizedText);
}

export function groupDigits(digits, locale) {
    return digits.replace(/\B(?=(\d{3})+$)/g, SEPARATORS[locale].group);
}

/** Formats without trailing zeros: 24.5 is `24,5` in Turkish. */
export function formatDecimal(value, locale) {
    const [integerDigits, fractionDigits] = String(toHundredths(value) / 100).split('.');
    const integerText = groupDigits(integerDigits, locale);
    return fractionDigits ? integerText + SEPARATORS[locale].decimal + fractionDigits : integerText;
}
