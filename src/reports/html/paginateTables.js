// Distributes rows over pages. iOS does not repeat a table's header and neither platform numbers
// pages, so the app decides where each page ends.
import { sumBy } from '../../domain/numbers';
import { countLines } from './measureText';
import { NOTE_GAP, SIGNATURES_HEIGHT, TABLE_TITLE_HEIGHT, TEXT_FONT } from './pageStyle';

export function measureParagraph(text, width, font = TEXT_FONT) {
    return countLines(text, width, font) * font.lineHeight;
}

function measureNotes(notes, width) {
    return sumBy(notes, (note) => NOTE_GAP + measureParagraph(note, width));
}

function measureEnding({ totalRows, notes = [], signatureLabels = [] }, width) {
    return (
        sumBy(totalRows, (row) => row.height) +
        measureNotes(notes, width) +
        (signatureLabels.length > 0 ? SIGNATURES_HEIGHT : 0)
    );
}

/**
 * Takes the results of layoutTable, and returns pages: arrays of `{ table, rows, isLast }`. A
 * table's last row stays with its totals and signatures, so that no page holds only those.
 */
export function paginateTables(tables, { width, height }) {
    const pages = [];
    let freeHeight = 0;
    for (const table of tables) {
        const legendHeight = measureNotes(table.legend ? [table.legend] : [], width);
        const repeatedHeight = TABLE_TITLE_HEIGHT + table.headerHeight + legendHeight;
        let fragment = null;
        if (table.startsPage) {
            freeHeight = 0;
        }
        for (const [index, row] of table.rows.entries()) {
            const isLastRow = index === table.rows.length - 1;
            const rowHeight = row.height + (isLastRow ? measureEnding(table, width) : 0);
            if (rowHeight + (fragment ? 0 : repeatedHeight) > freeHeight) {
                pages.push([]);
                freeHeight = height;
                fragment = null;
            }
            if (!fragment) {
                fragment = { table, rows: [] };
                pages.at(-1).push(fragment);
                freeHeight -= repeatedHeight;
            }
            fragment.rows.push(row);
            fragment.isLast = isLastRow;
            freeHeight -= rowHeight;
        }
    }
    return pages;
}
