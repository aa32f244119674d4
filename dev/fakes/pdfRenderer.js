// Keeps the HTML in place of a PDF. The share sheet's fake opens it, for the browser to print.
import { createFakePdfRenderer as createHtmlWriter } from '../../test/support/fakes/pdfRenderer';

export function createFakePdfRenderer({ fileStore }) {
    return createHtmlWriter({
        writeHtml: (path, html) =>
            fileStore.writeBlob(path, new Blob([html], { type: 'text/html' })),
    });
}
