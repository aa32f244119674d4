// Reads a report's source and writes its files, with progress and cancellation.
import { LedgerError } from '../../domain/errors';
import { createFileSplitter } from '../../reports/fileSplitter';
import { createFileHeading } from '../../reports/heading';
import { renderHtml } from '../../reports/html/renderHtml';
import { renderXlsx } from '../../reports/renderXlsx';

// A report of over `maxRowCount` rows is split into files of `partRowCount`. A workbook's part is
// smaller than the limit because each write leaves garbage in proportion to its cells, and that
// of several full-size writes in a row adds up before it is collected.
export const FILE_FORMATS = {
    pdf: {
        mimeType: 'application/pdf',
        maxRowCount: 2500,
        partRowCount: 2500,
        writeFile: ({ pdfRenderer }, path, locale, heading, tables) =>
            pdfRenderer.writePdf(path, {
                html: renderHtml(locale, heading, tables),
                orientation: heading.orientation,
            }),
    },
    xlsx: {
        mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
        maxRowCount: 20_000,
        partRowCount: 10_000,
        writeFile: async ({ fileStore }, path, locale, heading, tables) =>
            fileStore.writeBase64(path, await renderXlsx(locale, heading, tables)),
    },
};

function getRowsPerFile(format, rowCount) {
    const { maxRowCount, partRowCount } = FILE_FORMATS[format];
    return rowCount > maxRowCount ? partRowCount : maxRowCount;
}

export function getFileCount(format, rowCount) {
    return Math.ceil(rowCount / getRowsPerFile(format, rowCount));
}

/** A timer, unlike a resolved promise, lets the screen draw and take a tap on Cancel. */
function yieldToEventLoop() {
    return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Resolves with the files' paths. On a failure or on EXPORT_CANCELLED it leaves no file. */
export async function writeReportFiles(context, report, { onProgress, signal }) {
    const { locale, heading, source, format } = report;
    const { rowCount } = source;
    const fileCount = getFileCount(format, rowCount);
    const paths = [];
    let readRowCount = 0;

    async function reportProgress() {
        onProgress?.({ readRowCount, rowCount, writtenFileCount: paths.length, fileCount });
        await yieldToEventLoop();
        if (signal?.aborted) {
            throw new LedgerError('EXPORT_CANCELLED', `aborted at readRowCount=${readRowCount}`);
        }
    }

    const splitter = createFileSplitter(getRowsPerFile(format, rowCount), async (tables) => {
        const fileNumber = paths.length + 1;
        const fileHeading = createFileHeading(locale, heading, { format, fileNumber, fileCount });
        const path = await context.fileStore.createExportPath(fileHeading.fileName);
        paths.push(path);
        await FILE_FORMATS[format].writeFile(context, path, locale, fileHeading, tables);
        await reportProgress();
    });

    try {
        await reportProgress();
        await source.readTables(async (table) => {
            readRowCount += table.rows.length;
            await splitter.addTable(table);
            await reportProgress();
        });
        await splitter.finish();
        return paths;
    } catch (error) {
        await Promise.all(paths.map((path) => context.fileStore.removeFile(path)));
        throw error;
    }
}
