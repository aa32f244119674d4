// Reads exported files back. Workbooks go through ExcelJS, not the library that wrote them.
import fs from 'node:fs';

import ExcelJS from 'exceljs';

export async function readWorkbook(filePath) {
    const workbook = new ExcelJS.Workbook();
    await workbook.xlsx.load(fs.readFileSync(filePath));
    return workbook;
}

/**
 * Returns `{ heading, headers, rows, totals }` of a sheet, whose blocks are separated by empty
 * rows. `rows` and `totals` hold objects with the headers as keys.
 */
function readTable(sheet) {
    const blocks = [[]];
    sheet.eachRow({ includeEmpty: true }, (row) => {
        if (row.hasValues) {
            blocks.at(-1).push(Array.from(row.values).slice(1));
        } else {
            blocks.push([]);
        }
    });
    const [heading, [headers, ...rows], totals = []] = blocks;
    const toRecord = (values) =>
        Object.fromEntries(headers.map((key, index) => [key, values[index]]));
    return {
        heading: heading.flat(),
        headers,
        rows: rows.map(toRecord),
        totals: totals.map(toRecord),
    };
}

/** Returns the workbook's tables by sheet name. */
export async function readTables(filePath) {
    const { worksheets } = await readWorkbook(filePath);
    return Object.fromEntries(worksheets.map((sheet) => [sheet.name, readTable(sheet)]));
}

export async function exportTables(services, request) {
    const { paths } = await services.reports.exportReport({ ...request, format: 'xlsx' });
    return readTables(paths[0]);
}

/** The PDF renderer's fake writes the HTML that it is given. */
export async function exportHtml(services, request) {
    const { paths } = await services.reports.exportReport({ ...request, format: 'pdf' });
    return fs.readFileSync(paths[0], 'utf8');
}
