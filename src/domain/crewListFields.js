// Finds the name, rate, phone and notes of one worker in a row of a crew list.
import { AMOUNT, AMOUNT_CELL, findRateUnit, removeRateUnits } from './crewListRates';
import { splitCells } from './crewListRows';
import { LedgerError } from './errors';

const TURKISH_PHONE =
    '(?:(?:\\+|00)?90[ -]?)?\\(?0? ?\\(?[2-5]\\d{2}\\)?[ .-]?\\d{3}[ .-]?\\d{2}[ .-]?\\d{2}(?!\\d)';
const FOREIGN_PHONE = '(?:\\+\\d|0)(?:[ ()-]{0,2}\\d){8,12}(?! ?\\d)';
const PHONE_LABEL = '(?:\\b(?:tel|telefon|cep|gsm|phone)[.:]? ?)?';
const PHONE = new RegExp(
    `${PHONE_LABEL}(?<!\\d)((?=[+(\\d])(?:${TURKISH_PHONE}|${FOREIGN_PHONE}))`,
    'i',
);
// Neither is a rate: a Turkish identity number has 11 digits.
const IDENTITY_NUMBER_OR_DATE = /\b(?:[1-9]\d{10}|\d\d?[./-]\d\d?[./-]\d{4}|\d{4}-\d\d-\d\d)\b/g;

const SPACED_DASH = / [-–—]+ /g;
const TEXT_SEPARATOR = /[\t,;:|/]| [-–—]+ /;
const LETTER = /\p{L}/u;

/** Removes the punctuation, emphasis marks and emoji around a name. */
function trimName(text) {
    const name = text
        .replace(/\.{2,}/g, ' ')
        .replace(/\( *\)/g, ' ')
        .replace(/^[\s"“”*_~)\-–—.]+/, '')
        .replace(/[^\p{L}\p{M}\d).>]+$/u, '');
    return /^[^(]*\)$/.test(name) ? trimName(name.slice(0, -1)) : name;
}

function getSingleAmount(amounts) {
    if (amounts.length > 1) {
        throw new LedgerError('LINE_SEVERAL_NUMBERS', `amounts.length is ${amounts.length}`);
    }
    return amounts[0] ?? null;
}

function assertNameFirst(rateText, isNameFirst) {
    if (!isNameFirst && /^\d+$/.test(rateText)) {
        throw new LedgerError('LINE_NUMBER_BEFORE_NAME', `"${rateText}" is a row number or a rate`);
    }
}

/** Reads `Ali Yıldız 1000`, `Ali: 1.250,50 TL` and the like. */
function readSentence(text) {
    const parts = text.split(AMOUNT);
    const rateText = getSingleAmount(parts.filter((_, index) => index % 2 === 1));
    const names = parts
        .filter((_, index) => index % 2 === 0)
        .flatMap((part) => part.split(TEXT_SEPARATOR))
        .filter((part) => LETTER.test(part));
    if (names.length > 1 || /\d/.test(names)) {
        throw new LedgerError('LINE_UNCLEAR', `text "${text}" is not one name and one rate`);
    }
    assertNameFirst(rateText, names.length === 0 || LETTER.test(parts[0]));
    return { name: trimName(names[0] ?? ''), rateText };
}

/** Reads cells that have no header. Text after the name, such as a trade, becomes the notes. */
function readCells(cells, mayHaveSurnameCell) {
    const rateText = getSingleAmount(cells.filter((cell) => AMOUNT_CELL.test(cell)));
    const texts = cells.filter((cell) => !AMOUNT_CELL.test(cell) && /[\p{L}\d]/u.test(cell));
    if (texts.slice(1).some((cell) => /^\W?\d/.test(cell))) {
        throw new LedgerError('LINE_SEVERAL_NUMBERS', 'a cell after the name starts with a digit');
    }
    assertNameFirst(rateText, cells.indexOf(texts[0]) < cells.indexOf(rateText));
    const hasSurnameCell = mayHaveSurnameCell && !texts[0]?.includes(' ');
    const nameCellCount = hasSurnameCell ? 2 : 1;
    return {
        name: trimName(texts.slice(0, nameCellCount).join(' ')),
        rateText,
        notes: texts.slice(nameCellCount).join(', '),
    };
}

function readNameAndRate(text) {
    const delimiter =
        ['\t', ';', '|'].find((character) => text.includes(character)) ??
        (/",|, ?"/.test(text) ? ',' : null);
    const cells = delimiter
        ? splitCells(text, delimiter)
        : text.split(SPACED_DASH).map((cell) => cell.trim());
    const hasRateCell = cells.some((cell) => AMOUNT_CELL.test(cell));
    const isTableRow = hasRateCell || (delimiter === '\t' && !/\d/.test(text));
    return isTableRow ? readCells(cells, Boolean(delimiter)) : readSentence(text);
}

/** Returns `{ name, rateText, rateUnit, phone, notes }`. Throws a LedgerError if it is unclear. */
export function readFields(text) {
    const nameAndRate = removeRateUnits(text)
        .replace(new RegExp(PHONE, 'gi'), ' ')
        .replace(IDENTITY_NUMBER_OR_DATE, ' ')
        .replace(/(\d)[.,]-/, '$1');
    return {
        ...readNameAndRate(nameAndRate),
        rateUnit: findRateUnit(text),
        phone: text.match(PHONE)?.[1],
    };
}

/** Like readFields, for a row below a header from parseHeader. Other columns are left out. */
export function readColumns(cells, { labels, indexes }) {
    const getCell = (field) => cells[indexes[field]] ?? '';
    const rateCell = removeRateUnits(getCell('rate')).trim();
    return {
        name: trimName(`${getCell('name')} ${getCell('surname')}`),
        rateText: /^[-–—]?$/.test(rateCell) ? null : rateCell,
        rateUnit: findRateUnit(getCell('rate')) ?? findRateUnit(labels[indexes.rate] ?? ''),
        phone: getCell('phone'),
    };
}
