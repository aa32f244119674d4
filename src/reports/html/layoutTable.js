// Turns a table's values into text, and gives each column a width and each row a height.
import { sumBy } from '../../domain/numbers';
import { collapseWhitespace } from '../../domain/search';
import { countLines, measureText } from './measureText';
import { BORDER_WIDTH, CODE_COLUMN_WIDTH, CODE_FONT_SIZE, DENSITIES } from './pageStyle';

// Longer text goes on a line of its own below the row, so that no row outgrows a page.
const MAX_CELL_TEXT_LENGTH = 170;
const CODE_WIDTH = CODE_COLUMN_WIDTH - BORDER_WIDTH;

/** Puts a space where a code or a day's total may wrap, if it is too wide: `N +2,5`. */
function formatCode({ formatDecimal }, value) {
    const isTotal = typeof value === 'number';
    const text = isTotal ? formatDecimal(value) : value;
    return measureText(text, { size: CODE_FONT_SIZE, isBold: isTotal }) > CODE_WIDTH
        ? text.replace(isTotal ? /[.,]5$/ : /[+/]/g, ' $&')
        : text;
}

function createCellFormatters({ formatters, formatNumericDate }) {
    return {
        text: collapseWhitespace,
        code: (value) => formatCode(formatters, value),
        number: formatters.formatDecimal,
        money: formatters.formatMoney,
        date: formatNumericDate,
        dateTime: (dateTime) => `${formatNumericDate(dateTime)} ${dateTime.slice(11)}`,
    };
}

function formatRow(cellFormatters, columns, values, isBold) {
    const longTexts = [];
    const cells = columns.map(({ type, label }, index) => {
        const text = values[index] === null ? '' : cellFormatters[type](values[index]);
        if (text.length <= MAX_CELL_TEXT_LENGTH) {
            return text;
        }
        longTexts.push(`${label}: ${text}`);
        return '↓';
    });
    return { cells, longTexts, isBold };
}

/** Returns the width in which no value of the column wraps, and its header only between words. */
function getNaturalWidth({ type, label }, columnIndex, rows, density) {
    if (type === 'code' || type === 'signature') {
        return type === 'code' ? CODE_COLUMN_WIDTH : density.signatureWidth;
    }
    const { size, paddingX } = density;
    const textWidth = Math.max(
        ...label.split(' ').map((word) => measureText(word, { size, isBold: true })),
        ...rows.map(({ cells, isBold }) => measureText(cells[columnIndex], { size, isBold })),
    );
    return Math.ceil(textWidth) + 2 * paddingX + BORDER_WIDTH;
}

/**
 * Returns widths that sum to `tableWidth`. With room to spare, every column but a day's grows.
 * Otherwise only text wraps: the widest text columns share what the others leave.
 */
function fitColumnWidths(columns, naturalWidths, tableWidth) {
    const indexes = columns.map((_, index) => index);
    const sumWidths = (someIndexes) => sumBy(someIndexes, (index) => naturalWidths[index]);
    const spareWidth = tableWidth - sumWidths(indexes);
    if (spareWidth >= 0) {
        const growing = indexes.filter((index) => columns[index].type !== 'code');
        const scale = 1 + spareWidth / sumWidths(growing);
        return naturalWidths.map((width, index) => width * (growing.includes(index) ? scale : 1));
    }
    const textIndexes = indexes
        .filter((index) => columns[index].type === 'text')
        .sort((first, second) => naturalWidths[first] - naturalWidths[second]);
    const widths = [...naturalWidths];
    let freeWidth = spareWidth + sumWidths(textIndexes);
    textIndexes.forEach((index, position) => {
        widths[index] = Math.min(widths[index], freeWidth / (textIndexes.length - position));
        freeWidth -= widths[index];
    });
    return widths;
}

function measureRow({ cells, longTexts, isBold }, { columns, widths, tableWidth, density }) {
    const { size, lineHeight, paddingX, paddingY } = density;
    const countCellLines = (text, width) =>
        countLines(text, width - 2 * paddingX - BORDER_WIDTH, { size, isBold });
    const lineCounts = cells.map((text, index) =>
        columns[index].type === 'code'
            ? countLines(text, CODE_WIDTH, { size: CODE_FONT_SIZE, isBold })
            : countCellLines(text, widths[index]),
    );
    const getHeight = (lineCount) => lineCount * lineHeight + 2 * paddingY + BORDER_WIDTH;
    return (
        getHeight(Math.max(...lineCounts)) +
        sumBy(longTexts, (text) => getHeight(countCellLines(text, tableWidth)))
    );
}

/** Returns `table` with `widths`, `headerHeight`, and rows of `{ cells, longTexts, height }`. */
export function layoutTable(locale, table, tableWidth) {
    const { columns } = table;
    const hasColumn = (type) => columns.some((column) => column.type === type);
    const densityName = table.isDense ? 'dense' : 'regular';
    const density = DENSITIES[densityName];
    const cellFormatters = createCellFormatters(locale);
    const rows = table.rows.map((values) => formatRow(cellFormatters, columns, values, false));
    const totalRows = table.totalRows.map((row) => formatRow(cellFormatters, columns, row, true));
    const naturalWidths = columns.map((column, index) =>
        getNaturalWidth(column, index, rows.concat(totalRows), density),
    );
    const widths = fitColumnWidths(columns, naturalWidths, tableWidth - BORDER_WIDTH);
    const layout = { columns, widths, tableWidth, density };
    const minRowHeight = hasColumn('signature') ? density.signatureHeight : 0;
    const addHeight = (row, minHeight) => ({
        ...row,
        height: Math.max(measureRow(row, layout), minHeight),
    });
    const header = { cells: columns.map(({ label }) => label), longTexts: [], isBold: true };
    const captionHeight = columns.some((column) => column.caption) ? density.lineHeight : 0;
    return {
        ...table,
        densityName,
        widths,
        minRowHeight,
        headerHeight: measureRow(header, layout) + captionHeight + BORDER_WIDTH,
        rows: rows.map((row) => addHeight(row, minRowHeight)),
        totalRows: totalRows.map((row) => addHeight(row, 0)),
    };
}
