// Writes a report's tables as a workbook, one sheet a table.
import { MAX_NAME_LENGTH } from '../domain/constants';
import { CURRENCY_SYMBOLS } from '../domain/money';
import { memoize } from './memoize';

const MS_PER_DAY = 86_400_000;
const UNIX_EPOCH_SERIAL = 25_569;
const FIXED_WIDTHS = { date: 11, dateTime: 17, signature: 18 };
const RIGHT_ALIGNED_TYPES = ['money', 'number', 'date', 'dateTime'];
// Room for a filter button beside the header, and for glyphs wider than a digit.
const WIDTH_MARGIN = 3;
// A spreadsheet reads `_x0041_` as the escape of `A`, unless its underscore is itself escaped.
const ESCAPE_SEQUENCE = /_(?=x[\da-f]{4}_)/gi;

/** A string cell is never evaluated, so `=1+1` stays text. */
function createTextCell(text) {
    return { t: 's', v: text.replace(ESCAPE_SEQUENCE, '_x005F_') };
}

/** A serial number has no time zone, so the local date is read as UTC. */
function toSerial(dateTime) {
    return Date.parse(`${dateTime}:00Z`) / MS_PER_DAY + UNIX_EPOCH_SERIAL;
}

function createCellFactories({ currency, dateSeparator }) {
    const moneyFormat = `"${CURRENCY_SYMBOLS[currency] ?? `${currency} `}"#,##0.00`;
    const dateFormat = ['dd', 'mm', 'yyyy'].join(`\\${dateSeparator}`);
    const dateTimeFormat = `${dateFormat} hh:mm`;
    const createNumberCell = (value) => ({ t: 'n', v: value });
    return {
        text: createTextCell,
        code: (value) => (typeof value === 'number' ? createNumberCell : createTextCell)(value),
        number: createNumberCell,
        money: (minorUnits) => ({ t: 'n', v: minorUnits / 100, z: moneyFormat }),
        date: (date) => ({ t: 'n', v: toSerial(`${date}T00:00`), z: dateFormat }),
        dateTime: (dateTime) => ({ t: 'n', v: toSerial(dateTime), z: dateTimeFormat }),
    };
}

function getHeaderText({ label, caption }) {
    return caption ? `${label} ${caption}` : label;
}

/**
 * SheetJS writes no alignment, so a number format that fills the cell with spaces puts the header
 * of figures on the right. `_W` keeps it clear of a filter button.
 */
function createHeaderCell(column, isFilterable) {
    const cell = createTextCell(getHeaderText(column));
    const format = isFilterable ? '* @_W' : '* @';
    return RIGHT_ALIGNED_TYPES.includes(column.type) ? { ...cell, z: format } : cell;
}

/** Returns the width, in characters, that shows the column's header and values. */
function getColumnWidth({ formatters }, column, values) {
    const headerLength = getHeaderText(column).length;
    if (column.type in FIXED_WIDTHS) {
        return Math.max(FIXED_WIDTHS[column.type], headerLength + WIDTH_MARGIN);
    }
    const longestText = values.reduce((longest, value) => {
        const text = String(value ?? '');
        return text.length > longest.length ? text : longest;
    }, '');
    const { length } =
        column.type === 'money' ? formatters.formatMoney(Number(longestText)) : longestText;
    const margin = column.type === 'code' ? 1 : WIDTH_MARGIN;
    return Math.min(Math.max(length, headerLength), MAX_NAME_LENGTH) + margin;
}

function createSheet(utils, locale, heading, table) {
    const { columns, rows, totalRows, legend, notes = [], signatureLabels = [] } = table;
    const factories = createCellFactories(locale);
    // Most values repeat, and SheetJS only reads a cell, so equal values share one object.
    const cellGetters = columns.map(({ type }) => memoize(factories[type]));
    const createCells = (row) =>
        row.map((value, index) => (value === null ? undefined : cellGetters[index](value)));
    const createLine = (text) => [createTextCell(text)];
    const headingRows = [
        createLine(heading.title === table.name ? table.name : `${heading.title} · ${table.name}`),
        ...heading.details.map(({ label, value }) => createLine(`${label}: ${value}`)),
        createLine(heading.createdText),
        [],
    ];
    const cellRows = [
        ...headingRows,
        columns.map((column) => createHeaderCell(column, table.isFilterable)),
        ...rows.map(createCells),
        // The empty row keeps the totals out of a sort or a filter.
        [],
        ...totalRows.map(createCells),
        [],
        ...[legend, ...notes].filter(Boolean).map(createLine),
        ...signatureLabels.flatMap((label) => [[], createLine(`${label}:`)]),
    ];
    const sheet = utils.aoa_to_sheet(cellRows, { dense: true });
    const valueRows = rows.concat(totalRows);
    sheet['!cols'] = columns.map((column, index) => ({
        wch: getColumnWidth(
            locale,
            column,
            valueRows.map((row) => row[index]),
        ),
    }));
    if (table.isFilterable) {
        const start = { r: headingRows.length, c: 0 };
        const end = { r: start.r + rows.length, c: columns.length - 1 };
        sheet['!autofilter'] = { ref: utils.encode_range(start, end) };
    }
    return sheet;
}

/** Resolves with the workbook in base64. SheetJS loads here, so that the launch does not wait. */
export async function renderXlsx(locale, heading, tables) {
    const { utils, write } = await import('xlsx');
    const workbook = utils.book_new();
    for (const table of tables) {
        utils.book_append_sheet(workbook, createSheet(utils, locale, heading, table), table.name);
    }
    return write(workbook, { type: 'base64', bookType: 'xlsx', bookSST: true, compression: true });
}
