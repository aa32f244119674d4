export const pdfRenderer = {};
