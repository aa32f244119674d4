// Collects tables, and hands them on in files of at most `maxRowCount` rows.

/** What belongs below a table's last row, and so only in the last file that the table reaches. */
const WITHOUT_ENDING = { totalRows: [], notes: [], signatureLabels: [] };

/**
 * Returns `{ addTable, finish }`. A table with the name of the previous one continues it, and
 * replaces its totals. `writeFile(tables)` is awaited, so at most one file's rows are in memory.
 */
export function createFileSplitter(maxRowCount, writeFile) {
    let tables = [];
    let rowCount = 0;

    async function finish() {
        const fileTables = tables;
        tables = [];
        rowCount = 0;
        await writeFile(fileTables);
    }

    function appendRows(table, rows) {
        const earlierRows = tables.at(-1)?.name === table.name ? tables.pop().rows : [];
        tables.push({ ...table, rows: earlierRows.concat(rows) });
        rowCount += rows.length;
    }

    async function addTable(table) {
        let startIndex = 0;
        while (startIndex < table.rows.length) {
            if (rowCount === maxRowCount) {
                if (tables.at(-1).name === table.name) {
                    Object.assign(tables.at(-1), WITHOUT_ENDING);
                }
                await finish();
            }
            const rows = table.rows.slice(startIndex, startIndex + maxRowCount - rowCount);
            appendRows(table, rows);
            startIndex += rows.length;
        }
    }

    return { addTable, finish };
}
