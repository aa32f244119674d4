// Estimates of printed text, in CSS pixels. They exceed the widths of Arial, Helvetica and Roboto
// a little, so a page holds at least what was planned for it.

const BOLD_FACTOR = 1.06;
const DEFAULT_WIDTH_EM = 1.05;
const WIDTHS_EM = new Map(
    [
        [" .,:;'|!·iIıİjl", 0.29],
        ['ftr()-', 0.37],
        ['/*"', 0.44],
        ['cçksşvxyz', 0.53],
        ['0123456789abdegğhnoöpquü+−–=<>?#_₺$€£₼JL', 0.59],
        ['ABEFKPSŞTVXYZ&', 0.68],
        ['CÇDGĞHNOÖQRUÜw', 0.78],
        ['mM%', 0.9],
    ].flatMap(([characters, widthEm]) => Array.from(characters, (key) => [key, widthEm])),
);

/** `font` is `{ size, isBold }`. */
export function measureText(text, { size, isBold }) {
    let widthEm = 0;
    for (let index = 0; index < text.length; index += 1) {
        widthEm += WIDTHS_EM.get(text[index]) ?? DEFAULT_WIDTH_EM;
    }
    return widthEm * size * (isBold ? BOLD_FACTOR : 1);
}

/** Returns the lines that `text` takes in `width`. A word wider than that breaks anywhere. */
export function countLines(text, width, font) {
    if (measureText(text, font) <= width) {
        return 1;
    }
    const spaceWidth = measureText(' ', font);
    let lineCount = 0;
    let freeWidth = 0;
    for (const word of text.split(' ')) {
        const wordWidth = measureText(word, font);
        if (spaceWidth + wordWidth <= freeWidth) {
            freeWidth -= spaceWidth + wordWidth;
        } else if (wordWidth <= width) {
            lineCount += 1;
            freeWidth = width - wordWidth;
        } else {
            // Each line of a broken word can end up to one character short.
            lineCount += Math.ceil(wordWidth / (width - font.size));
            freeWidth = 0;
        }
    }
    return lineCount;
}
