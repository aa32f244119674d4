// Recognizes the rows of a crew list that name no worker: column headers, titles and totals.
import { splitCells } from './crewListRows';
import { normalizeSearchText } from './search';

const DELIMITERS = ['\t', ';', '|', ','];

// The patterns match the output of toWords.
const RATE_PREFIX = '(gunluk|saatlik|saat|net|birim|daily|hourly|day|pay)';
const RATE_WORD = '(yevmiye|yevmiyesi|ucret|ucreti|fiyat|gundelik|rate|wage|wages|pay)';
const RATE_UNIT = 'gun|gunluk|saat|saatlik|per|day|daily|hour|hourly|net|tutari';
const CURRENCY = 'tl|try|usd|eur|gbp|azn';
const COLUMN_PATTERNS = {
    name: /^((isci|iscinin|personel|personelin|calisan|worker|employee|full|first) ?)?(ad|adi|isim|ismi|isimler|name|names)( ?(ve )?(soyad|soyadi|soyisim|surname))?$|^(isci|personel|calisan|worker|employee)$/,
    surname: /^(soyad|soyadi|soyisim|surname|last ?name)$/,
    phone: /^(tel|telefon|telefonu|cep|gsm|phone|mobile)( |$)/,
    rate: new RegExp(
        `^(${RATE_PREFIX} ?)?${RATE_WORD}( (${CURRENCY}|${RATE_UNIT}))*$|^(gunluk|saatlik)( (${CURRENCY}))?$`,
    ),
};
const WORKER_WORD = /^(isci|personel|calisan|worker|employee)$/;
const TITLE_WORDS =
    /\b(liste|listesi|ekip|ekibi|santiye|santiyesi|isciler|puantaj|puantaji|yevmiyeler|yevmiyeleri|list|crew|site|team|workers|rates)\b/;
const MONTH_AND_YEAR =
    /^(ocak|subat|mart|nisan|mayis|haziran|temmuz|agustos|eylul|ekim|kasim|aralik|january|february|march|april|may|june|july|august|september|october|november|december) 20[2-4]\d$/;
const TOTAL = /^((genel|ara|grand) )?(toplam|total|subtotal)\b/;
const HEADER_WORD =
    /^(no|sira|ad|adi|soyad|soyadi|isim|isimler|yevmiye|ucret|gunluk|telefon|tl|name|names|daily|rate|phone)$/;

function toWords(text) {
    return normalizeSearchText(text)
        .replace(/[^a-z\d]+/g, ' ')
        .trim();
}

/**
 * Returns `{ delimiter, labels, indexes }` if `text` is a table's header row, or null. `indexes`
 * maps name, surname, phone and rate to a column index, which is -1 for a missing column.
 */
export function parseHeader(text) {
    const delimiter = DELIMITERS.find((character) => text.includes(character));
    if (!delimiter) {
        return null;
    }
    const labels = splitCells(text, delimiter);
    const indexes = Object.fromEntries(
        Object.entries(COLUMN_PATTERNS).map(([field, pattern]) => [
            field,
            labels.findIndex((label) => pattern.test(toWords(label))),
        ]),
    );
    // In `Ali;İşçi;1000`, İşçi is a worker type and not the label of the name column.
    const mayBeWorkerRow =
        WORKER_WORD.test(toWords(labels[indexes.name] ?? '')) &&
        (indexes.rate < 0 || /\d/.test(text));
    return indexes.name >= 0 && !mayBeWorkerRow ? { delimiter, labels, indexes } : null;
}

/** Returns true for `Kalıpçılar:`, `Toplam 5400` and `Ad Soyad - Yevmiye`, wherever they stand. */
export function isHeading(text) {
    const words = toWords(text);
    return (
        /^\D*:\W*$/.test(text) ||
        TOTAL.test(words) ||
        words.split(' ').every((word) => HEADER_WORD.test(word))
    );
}

/** For the rows above the first worker. `Demirci ekibi 15000` has a rate, so it is a subcontractor. */
export function isTitle(text) {
    const words = toWords(text);
    const hasRate = /\d{3}/.test(words.replace(/\b20[2-4]\d\b/g, ''));
    return MONTH_AND_YEAR.test(words) || (TITLE_WORDS.test(words) && !hasRate);
}
