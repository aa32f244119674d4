// The measures of a printed page, in CSS pixels, and the style sheet that applies them.
//
// Margins are the page element's padding, because iOS and Android take paper margins in different
// ways. No font is below 8px, the minimum of Android's WebView.

const A4 = { short: 793, long: 1122 };
const PAGE_PADDING = 36;
// An element as tall as the paper can round over it, and add an empty page.
const UNUSED_PAGE_HEIGHT = 8;

export const BORDER_WIDTH = 1;
export const TEXT_FONT = { size: 11, lineHeight: 15 };
export const TITLE_HEIGHT = 28;
export const HEADING_GAP = 10;
export const FOOTER_HEIGHT = 22;
export const TABLE_TITLE_HEIGHT = 30;
export const NOTE_GAP = 6;
export const SIGNATURES_HEIGHT = 88;
export const CODE_FONT_SIZE = 8;
export const CODE_COLUMN_WIDTH = 20;

/** `dense` is for a table with many columns. */
export const DENSITIES = {
    regular: {
        size: 11,
        lineHeight: 14,
        paddingX: 6,
        paddingY: 3,
        signatureWidth: 120,
        signatureHeight: 32,
    },
    dense: {
        size: 9,
        lineHeight: 11,
        paddingX: 3,
        paddingY: 3,
        signatureWidth: 62,
        signatureHeight: 22,
    },
};

/** Returns the size of the area inside the margins. */
export function getContentSize(orientation) {
    const [width, height] = orientation === 'portrait' ? [A4.short, A4.long] : [A4.long, A4.short];
    return {
        width: width - 2 * PAGE_PADDING,
        height: height - 2 * PAGE_PADDING - UNUSED_PAGE_HEIGHT,
    };
}

function createDensityRules([name, { size, lineHeight, paddingX, paddingY }]) {
    return `.${name} { font-size: ${size}px; line-height: ${lineHeight}px; }
.${name} th, .${name} td { padding: ${paddingY}px ${paddingX}px; }`;
}

export function createStyleSheet(orientation) {
    const { width, height } = getContentSize(orientation);
    return `@page { size: A4 ${orientation}; margin: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { margin: 0; color: #101828; font: ${TEXT_FONT.size}px/${TEXT_FONT.lineHeight}px Arial, Helvetica, sans-serif; overflow-wrap: break-word; }
h1, h2, p { margin: 0; }
.page { position: relative; width: ${width}px; min-height: ${height}px; padding: ${PAGE_PADDING}px; }
.page + .page { page-break-before: always; }
h1 { font-size: 19px; line-height: ${TITLE_HEIGHT}px; }
.details { margin-bottom: ${HEADING_GAP}px; color: #475467; }
.details bdi { color: #101828; font-weight: bold; }
h2 { padding-top: 8px; font-size: 13px; line-height: ${TABLE_TITLE_HEIGHT - 8}px; }
table { width: ${width}px; table-layout: fixed; border-collapse: collapse; }
tr { page-break-inside: avoid; }
th, td { border: ${BORDER_WIDTH}px solid #B8BFCB; text-align: left; unicode-bidi: isolate; }
th, .total td { background: #F2F4F7; font-weight: bold; }
.total td { border-top-color: #101828; }
${Object.entries(DENSITIES).map(createDensityRules).join('\n')}
.money, .number { text-align: right; }
td.money, td.number, td.date, td.dateTime { white-space: nowrap; font-variant-numeric: tabular-nums; }
table th.code, table td.code { padding-left: 0; padding-right: 0; font-size: ${CODE_FONT_SIZE}px; text-align: center; }
table th.shaded, table td.shaded { background: #DDE1E8; }
small { display: block; font-size: inherit; font-weight: normal; }
.note { padding-top: ${NOTE_GAP}px; color: #475467; }
.signatures { display: flex; height: ${SIGNATURES_HEIGHT - 14}px; padding-top: 14px; }
.signatures div { flex: 1; padding: 6px; border: ${BORDER_WIDTH}px solid #B8BFCB; font-weight: bold; text-align: center; }
.signatures div + div { margin-left: 16px; }
footer { position: absolute; left: ${PAGE_PADDING}px; right: ${PAGE_PADDING}px; bottom: ${PAGE_PADDING}px; display: flex; justify-content: space-between; color: #475467; font-size: 10px; }`;
}
