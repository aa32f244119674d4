// Writes a report's tables as A4 pages of HTML, for the PDF renderer.
import { layoutTable } from './layoutTable';
import {
    createStyleSheet,
    FOOTER_HEIGHT,
    getContentSize,
    HEADING_GAP,
    TEXT_FONT,
    TITLE_HEIGHT,
} from './pageStyle';
import { measureParagraph, paginateTables } from './paginateTables';

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
const DETAIL_SEPARATOR = ' · ';

/** The PDF renderer's WebView runs scripts, so every text passes through here. */
function escapeHtml(text) {
    return text.replace(/[&<>"]/g, (character) => ENTITIES[character]);
}

function renderEach(items, renderItem) {
    return items.map(renderItem).join('');
}

function getColumnClass({ type, isShaded }) {
    return isShaded ? `${type} shaded` : type;
}

function renderHeaderCell(column) {
    const caption = column.caption ? `<small>${escapeHtml(column.caption)}</small>` : '';
    return `<th class="${getColumnClass(column)}">${escapeHtml(column.label)}${caption}</th>`;
}

function renderRow(columns, { cells, longTexts }, attributes) {
    const renderCell = (text, index) =>
        `<td class="${getColumnClass(columns[index])}">${escapeHtml(text)}</td>`;
    const renderLongText = (text) =>
        `<tr><td colspan="${columns.length}">${escapeHtml(text)}</td></tr>`;
    return `<tr${attributes}>${renderEach(cells, renderCell)}</tr>${renderEach(longTexts, renderLongText)}`;
}

function renderNote(text) {
    return `<p class="note">${escapeHtml(text)}</p>`;
}

function renderEnding({ notes = [], signatureLabels = [] }) {
    const boxes = renderEach(signatureLabels, (label) => `<div>${escapeHtml(label)}</div>`);
    return renderEach(notes, renderNote) + (boxes && `<div class="signatures">${boxes}</div>`);
}

function renderFragment({ table, rows, isLast }, heading) {
    const { name, columns, widths, minRowHeight, legend } = table;
    const rowAttributes = minRowHeight > 0 ? ` style="height:${minRowHeight}px"` : '';
    const totalRows = isLast ? table.totalRows : [];
    return `${name === heading.title ? '' : `<h2>${escapeHtml(name)}</h2>`}
<table class="${table.densityName}">
<colgroup>${renderEach(widths, (width) => `<col style="width:${width.toFixed(2)}px">`)}</colgroup>
<thead><tr>${renderEach(columns, renderHeaderCell)}</tr></thead>
<tbody>${renderEach(rows, (row) => renderRow(columns, row, rowAttributes))}
${renderEach(totalRows, (row) => renderRow(columns, row, ' class="total"'))}</tbody>
</table>
${legend ? renderNote(legend) : ''}${isLast ? renderEnding(table) : ''}`;
}

function renderHeading({ title, details }) {
    const detailsHtml = details
        .map(({ label, value }) => `${escapeHtml(label)}: <bdi>${escapeHtml(value)}</bdi>`)
        .join(DETAIL_SEPARATOR);
    return `<h1>${escapeHtml(title)}</h1><p class="details">${detailsHtml}</p>`;
}

function measureHeading({ details }, width) {
    const text = details.map(({ label, value }) => `${label}: ${value}`).join(DETAIL_SEPARATOR);
    const detailsHeight = measureParagraph(text, width, { ...TEXT_FONT, isBold: true });
    return TITLE_HEIGHT + detailsHeight + HEADING_GAP;
}

export function renderHtml(locale, heading, tables) {
    const { width, height } = getContentSize(heading.orientation);
    const pages = paginateTables(
        tables.map((table) => layoutTable(locale, table, width)),
        { width, height: height - measureHeading(heading, width) - FOOTER_HEIGHT },
    );
    const renderPage = (fragments, index) => {
        const pageNumbers = { pageNumber: index + 1, pageCount: pages.length };
        return `<section class="page">${renderHeading(heading)}
${renderEach(fragments, (fragment) => renderFragment(fragment, heading))}
<footer><span>${escapeHtml(heading.createdText)}</span>
<span>${escapeHtml(locale.t('reports.print.page', pageNumbers))}</span></footer></section>`;
    };
    return `<!DOCTYPE html>
<html lang="${locale.languageTag}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escapeHtml(heading.baseName)}</title>
<style>${createStyleSheet(heading.orientation)}</style></head>
<body>${renderEach(pages, renderPage)}</body></html>`;
}
