// Search and sort keys for names. SQLite's LIKE and NOCASE fold neither Ş nor İ.

// `~` sorts after `z`, so `c~` falls between every `c…` and `d`.
const TURKISH_SORT_CODES = { ç: 'c~', ğ: 'g~', ı: 'h~', ö: 'o~', ş: 's~', ü: 'u~' };

function removeDiacritics(text) {
    return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

export function collapseWhitespace(text) {
    return text.replace(/\s+/g, ' ').trim();
}

/** Folds case, diacritics and spacing: `İsmail  IŞIK` becomes `ismail isik`. */
export function normalizeSearchText(text) {
    return removeDiacritics(collapseWhitespace(text)).toLowerCase().replace(/ı/g, 'i');
}

/** Returns true if `text` contains every word of `query`, in any order. */
export function matchesSearch(text, query) {
    const normalizedText = normalizeSearchText(text);
    return normalizeSearchText(query)
        .split(' ')
        .every((word) => normalizedText.includes(word));
}

/** Returns a key whose binary order is the Turkish alphabet's order. */
export function getSortKey(text) {
    const lowerCaseText = text.normalize('NFC').replace(/I/g, 'ı').replace(/İ/g, 'i').toLowerCase();
    return removeDiacritics(
        lowerCaseText.replace(/[çğıöşü]/g, (letter) => TURKISH_SORT_CODES[letter]),
    );
}
