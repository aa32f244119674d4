import { createReportLocale } from '../reportLocale';
import { createTable, defineColumn, defineSummedColumn } from '../tableModel';
import { renderHtml } from './renderHtml';

const LOCALE = createReportLocale({ locale: 'en', currency: 'TRY' });
const HEADING = {
    title: 'Report',
    baseName: 'Report',
    createdText: '',
    details: [],
    orientation: 'landscape',
};

/** Returns the HTML of each page of a table with one row a note. */
function renderPages(notes) {
    const table = createTable(LOCALE, {
        name: 'Notes',
        columns: [
            defineColumn('note', 'text', (note) => note),
            defineSummedColumn('amount', 'money', () => 100),
        ],
        records: notes,
        signatureLabels: ['Approved by'],
    });
    return renderHtml(LOCALE, HEADING, [table]).split('<section').slice(1);
}

const createNotes = (rowCount) => Array.from({ length: rowCount }, (_, index) => `row ${index}.`);

it('starts every page with the header row', () => {
    expect(renderPages(createNotes(70)).map((page) => page.includes('>Amount</th>'))).toEqual([
        true,
        true,
        true,
    ]);
});

it('numbers the pages', () => {
    expect(renderPages(createNotes(70)).map((page) => page.match(/Page \d of \d/)[0])).toEqual([
        'Page 1 of 3',
        'Page 2 of 3',
        'Page 3 of 3',
    ]);
});

it('prints every row once, in order', () => {
    const notes = createNotes(70);

    expect(
        renderPages(notes)
            .join('')
            .match(/row \d+\./g),
    ).toEqual(notes);
});

it('keeps the total and the signatures on the page of the last row', () => {
    for (let rowCount = 20; rowCount <= 35; rowCount += 1) {
        const lastPage = renderPages(createNotes(rowCount)).at(-1);

        expect(lastPage).toMatch(new RegExp(`row ${rowCount - 1}\\..*Total.*Approved by`, 's'));
    }
});

it('prints a note of 1,000 characters whole, across the page', () => {
    const note = 'W'.repeat(1000);

    expect(renderPages([note])[0]).toContain(`<td colspan="2">Note: ${note}</td>`);
});
