// Writes the HTML itself where the PDF would be. `writeHtml(path, html)` replaces the Node write.

export function createFakePdfRenderer({
    fileStore,
    writeHtml = (path, html) => fileStore.writeBase64(path, Buffer.from(html).toString('base64')),
}) {
    const pdfRenderer = {
        modes: ['working', 'timeout'],
        mode: 'working',

        async writePdf(path, { html }) {
            if (pdfRenderer.mode === 'timeout') {
                const error = new Error('PDF conversion timed out');
                throw Object.assign(error, { code: 'PDF_CONVERSION_TIMEOUT' });
            }
            await writeHtml(path, html);
        },
    };
    return pdfRenderer;
}
