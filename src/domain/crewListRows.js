// Splits pasted text into rows and cells, and removes what chat apps and lists put around them.

const INVISIBLE_MARKS = /[\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const WIDE_SPACES = /[\u00A0\u2000-\u200A\u202F]/g;
const LINE_BREAKS = /\r\n?|[\v\u2028\u2029]/g;

// A spreadsheet quotes a cell that holds a line break. The delimiter beside it tells such a cell
// from a whole list in quotation marks.
const QUOTED_TEXT = '"(?:[^"]|""){0,1000}"';
const ROW = new RegExp(
    `(?:${QUOTED_TEXT}(?=[\\t;,]))?(?:[\\t;,]${QUOTED_TEXT}|[^\\n\\t;,]+|[\\t;,])*\\n?`,
    'y',
);

const DATE = '\\d{1,4}[./-]\\d{1,2}(?:[./-]\\d{1,4})?';
const TIME = '(?:ÖÖ |ÖS )?\\d{1,2}[:.]\\d{2}(?::\\d{2})?(?: ?(?:[ap]\\.?m\\.?|ÖÖ|ÖS))?';
const TIMESTAMP = `(?:${DATE},? ${TIME}|${TIME},? ${DATE}|${TIME})`;
// `[06.04.2027 08:12] Hasan: ` when copied from WhatsApp, `06.04.2027 08:12 - Hasan: ` when
// exported, and `Hasan, [06.04.2027 08:12]` on a line of its own from Telegram.
const MESSAGE_PREFIX = new RegExp(
    `^(?:\\[${TIMESTAMP}\\]|${DATE},? ${TIME} -) ?(?:[^:]*:|.*)`,
    'i',
);
const MESSAGE_HEADER = new RegExp(`^[^\\t]*, \\[${TIMESTAMP}\\]:?$`, 'i');
const SENDER_PREFIX = /^([^\d:\t;,]+): *(?=(?:\d+[.)] ?)?\p{L})/u;

const BULLET =
    /^(?:[-–—•·*>+] +|[^\p{L}\d\t"₺$€£₼(=+<;,|]+|\(?#?\d{1,4} ?[.)][-)]?(?!\d) *|\d\uFE0F?\u20E3 *)+/u;
const LEADING_NUMBER = /^[\t;,|"]*(\d{1,6})(?=[-–:;,|"\s]+(?!(?:tl|try|lira)\b)\p{L})/iu;

/** Returns `{ lineNumber, text }` for each row that is not empty, up to `maxRowCount` rows. */
export function splitRows(pastedText, maxRowCount) {
    const text = pastedText
        .replace(INVISIBLE_MARKS, '')
        .replace(WIDE_SPACES, ' ')
        .replace(LINE_BREAKS, '\n');
    const rows = [];
    let lineNumber = 1;
    ROW.lastIndex = 0;
    while (ROW.lastIndex < text.length && rows.length < maxRowCount) {
        const lines = ROW.exec(text)[0].replace(/\n$/, '').split('\n');
        const rowText = lines.join(' ').replace(/ +/g, ' ').replace(/^ | $/g, '');
        if (/[\p{L}\d]/u.test(rowText)) {
            rows.push({ lineNumber, text: rowText.normalize('NFC') });
        }
        lineNumber += lines.length;
    }
    return rows;
}

/** `delimiter` is one character. A quoted cell may hold it, and `""` for a quotation mark. */
export function splitCells(text, delimiter) {
    const cell = new RegExp(
        `[${delimiter}](?: ?"((?:[^"]|"")*)" ?(?=[${delimiter}]|$)|([^${delimiter}]*))`,
        'g',
    );
    return [...(delimiter + text).matchAll(cell)].map(([, quotedText, plainText]) =>
        (quotedText?.replaceAll('""', '"') ?? plainText).trim(),
    );
}

/**
 * Removes timestamps and senders. Without a timestamp, `Hasan: Ali 1000` could as well be a name
 * and a trade, so a prefix counts as a sender only if it repeats.
 */
export function removeMessagePrefixes(texts) {
    const messages = texts.map((text) =>
        text.replace(MESSAGE_HEADER, '').replace(MESSAGE_PREFIX, '').replace(/^ /, ''),
    );
    const senders = messages.map((message) => message.match(SENDER_PREFIX)?.[1]);
    const isRepeated = (sender) =>
        sender && senders.indexOf(sender) !== senders.lastIndexOf(sender);
    return messages.map((message, index) =>
        isRepeated(senders[index]) ? message.replace(SENDER_PREFIX, '') : message,
    );
}

/** Returns the integer that stands before the name, or NaN. */
export function getLeadingNumber(text) {
    return Number(text.match(LEADING_NUMBER)?.[1]);
}

/**
 * Removes a bullet or a row number. A bare number counts rows if it is 1 or if `leadingNumbers`,
 * the Set for the whole list, holds a neighbour of it: `1000 Ali` keeps its number.
 */
export function removeListMarker(text, leadingNumbers) {
    const number = getLeadingNumber(text);
    const isRowNumber =
        number === 1 || leadingNumbers.has(number - 1) || leadingNumbers.has(number + 1);
    return isRowNumber
        ? text.replace(LEADING_NUMBER, '').replace(/^"?[-–:;,|\s]+/, '')
        : text.replace(BULLET, '');
}
