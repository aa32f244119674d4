// Reads a crew list pasted from a chat or a spreadsheet: one worker a line, with an optional rate.
import { MAX_IMPORTED_WORKER_COUNT, MAX_NOTE_LENGTH, PAY_BASES } from './constants';
import { readColumns, readFields } from './crewListFields';
import { isHeading, isTitle, parseHeader } from './crewListHeadings';
import { parseRate } from './crewListRates';
import {
    getLeadingNumber,
    removeListMarker,
    removeMessagePrefixes,
    splitCells,
    splitRows,
} from './crewListRows';
import { LedgerError } from './errors';
import { validateInput } from './schemas/fields';
import { workerDetailsSchema } from './schemas/worker';

// A chat can put a sender's line above every worker.
const MAX_ROW_COUNT = 2 * MAX_IMPORTED_WORKER_COUNT;
const MAX_ROW_LENGTH = MAX_NOTE_LENGTH;
const MAX_TITLE_ROW_COUNT = 5;

const textFieldsSchema = workerDetailsSchema.pick({ name: true, phone: true, notes: true });

function assertCountAllowed(count, maxCount) {
    if (count > maxCount) {
        throw new LedgerError('TOO_MANY_WORKERS', `row count exceeds ${maxCount}`, {
            field: 'text',
        });
    }
}

/** Returns the row's cells if they line up with `header`. In `Ali,1250,50` a comma is a decimal. */
function findColumnCells(text, header) {
    if (!header || !text.includes(header.delimiter)) {
        return null;
    }
    const cells = splitCells(text, header.delimiter);
    const hasExtraCells = cells.slice(header.labels.length).some(Boolean);
    return header.delimiter === ',' && hasExtraCells ? null : cells;
}

function parseWorker(text, { header, leadingNumbers, settings }) {
    const cells = findColumnCells(text, header);
    const { rateText, rateUnit, ...textFields } = cells
        ? readColumns(cells, header)
        : readFields(removeListMarker(text, leadingNumbers));
    if (rateUnit && !PAY_BASES.includes(rateUnit)) {
        throw new LedgerError('LINE_NOT_A_RATE', `text "${text}" gives a ${rateUnit} amount`);
    }
    return {
        ...validateInput(textFieldsSchema, textFields),
        rateMinorUnits: rateText === null ? null : parseRate(rateText, settings),
        payBasis: rateUnit,
    };
}

function parseLine(text, options) {
    try {
        return { status: 'worker', worker: parseWorker(text, options) };
    } catch (error) {
        if (!(error instanceof LedgerError)) {
            throw error;
        }
        return { status: 'unreadable', errorCode: error.code };
    }
}

/** Counts the rows above the first worker: titles, and whatever stands above a table's header. */
function countTitleRows(texts) {
    const firstTexts = texts.slice(0, MAX_TITLE_ROW_COUNT + 1);
    const headerIndex = firstTexts.findIndex((text) => parseHeader(text));
    const isAboveTable = (text, index) =>
        index < headerIndex && !/\p{L}[^]*[\t;|] ?"?\d[\d.,]*(\t|;|\||$)/u.test(text);
    const isTitleRow = (text, index) =>
        text === '' || isHeading(text) || isTitle(text) || isAboveTable(text, index);
    const firstWorkerIndex = firstTexts.findIndex((text, index) => !isTitleRow(text, index));
    return firstWorkerIndex === -1 ? firstTexts.length : firstWorkerIndex;
}

/**
 * Returns `{ lineNumber, text, status }` for each row that is not empty. `settings` is `{ locale,
 * currency }`. The status is `heading`, `unreadable` with an `errorCode`, or `worker` with
 * `worker: { name, phone, notes, rateMinorUnits, payBasis }`, where a field not given is null.
 */
export function parseCrewList(pastedText, settings) {
    const rows = splitRows(pastedText, MAX_ROW_COUNT + 1);
    assertCountAllowed(rows.length, MAX_ROW_COUNT);
    const texts = removeMessagePrefixes(rows.map(({ text }) => text.slice(0, MAX_ROW_LENGTH)));
    const leadingNumbers = new Set(texts.map(getLeadingNumber).filter(Number.isInteger));
    const titleRowCount = countTitleRows(texts);

    let header = null;
    const lines = rows.map((row, index) => {
        const text = texts[index];
        if (row.text.length > MAX_ROW_LENGTH) {
            return { ...row, text, status: 'unreadable', errorCode: 'LINE_UNCLEAR' };
        }
        const rowHeader = parseHeader(text);
        header = rowHeader ?? header;
        if (rowHeader || index < titleRowCount || text === '' || isHeading(text)) {
            return { ...row, status: 'heading' };
        }
        return { ...row, ...parseLine(text, { header, leadingNumbers, settings }) };
    });
    assertCountAllowed(
        lines.filter(({ status }) => status === 'worker').length,
        MAX_IMPORTED_WORKER_COUNT,
    );
    return lines;
}
